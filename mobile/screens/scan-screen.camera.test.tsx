import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ScanScreen } from '@/screens/scan-screen';
import { cameraDevice } from '@/test/fake-camera';
import { onImageSaved, UNREADABLE_URI } from '@/test/fake-image-manipulator';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl, returnToForeground, setAppState } from '@/test/render';
import { renderWithScans, setLayout } from '@/test/render-scans';
import { PHOTO_URI } from '@/test/start-scan-queue';

jest.mock('expo-haptics');
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

async function renderScanScreen(permissionStatus = 'granted') {
  cameraDevice.permissionStatus = permissionStatus;
  const result = await renderWithScans(<ScanScreen />);
  if (permissionStatus === 'granted') {
    await setLayout('viewfinder', { width: 400, height: 540 });
  }
  return result;
}

async function importPhotos(uris: string[] | null) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: uris?.map((uri) => ({ uri })) });
  await pressButton('Import photos');
}

const getCamera = () => screen.getByTestId('camera');
const findIdentifyButton = () => screen.findByRole('button', { name: 'Identify' });

describe('permission', () => {
  it('starts the camera once the user grants it', async () => {
    await renderScanScreen('undetermined');

    await pressButton('Continue');

    expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
  });

  it('links to the system settings when denied', async () => {
    const { services } = await renderScanScreen('denied');

    await pressButton('Open Settings');

    expect(services.system.openSettings).toHaveBeenCalled();
  });

  it('can be requested again while the system allows it', async () => {
    await renderScanScreen('denied');

    await pressButton('Ask again');

    expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
  });

  it('is read again after a return from the system settings', async () => {
    await renderScanScreen('denied');
    await screen.findByText('Camera access is off');
    cameraDevice.permissionStatus = 'granted';

    await returnToForeground();

    expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
  });

  it.each(['undetermined', 'denied'])('is not needed for import when %s', async (status) => {
    await renderScanScreen(status);

    await importPhotos([PHOTO_URI]);

    expect(await findIdentifyButton()).toBeEnabled();
  });
});

describe('camera', () => {
  it('stops when another screen is focused', async () => {
    await renderScanScreen();

    await act(() => router.push('/recent'));

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  it('stops in the background', async () => {
    await renderScanScreen();

    await setAppState('background');

    expect(screen.queryByTestId('camera')).toBeNull();
  });

  it('explains a failure to start', async () => {
    await renderScanScreen();

    await fireEvent(getCamera(), 'mountError');

    expect(screen.getByText('Camera unavailable')).toBeOnTheScreen();
  });

  it('has the flash off until it is toggled', async () => {
    await renderScanScreen();
    expect(getCamera()).toHaveProp('flash', 'off');

    await fireEvent.press(screen.getByRole('switch', { name: 'Flash' }));

    expect(getCamera()).toHaveProp('flash', 'on');
  });

  it('zooms in on a pinch', async () => {
    await renderScanScreen();

    await act(() =>
      fireGestureHandler(getByGestureTestId('camera-pinch'), [{ scale: 1 }, { scale: 2 }]),
    );

    expect(getCamera().props.zoom).toBeGreaterThan(0);
  });

  it('keeps the zoom for the next stamp', async () => {
    await renderScanScreen();
    await fireEvent(screen.getByLabelText('Zoom'), 'valueChange', 0.5);
    const { zoom } = getCamera().props;

    await pressButton('Take photo');
    await pressButton('Later');
    await setLayout('viewfinder', { width: 400, height: 540 });

    expect(zoom).toBeGreaterThan(0);
    expect(getCamera()).toHaveProp('zoom', zoom);
  });
});

describe('shutter', () => {
  it('crops the photo to the framing guide', async () => {
    await renderScanScreen();

    await pressButton('Take photo');
    await findIdentifyButton();

    // The guide is 308 points of a 600-point preview, which shows the photo's 3000 px short edge.
    expect(onImageSaved.mock.lastCall[0].crop).toEqual({
      originX: 730,
      originY: 1230,
      width: 1540,
      height: 1540,
    });
  });

  it('gives haptic feedback', async () => {
    await renderScanScreen();

    await pressButton('Take photo');
    await findIdentifyButton();

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('takes one photo after a double tap', async () => {
    await renderScanScreen();
    cameraDevice.takePictureAsync.mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Take photo');
    await pressButton('Take photo');

    expect(cameraDevice.takePictureAsync).toHaveBeenCalledTimes(1);
  });

  it('reports a failed capture', async () => {
    await renderScanScreen();
    cameraDevice.takePictureAsync.mockRejectedValueOnce(new Error('capture failed'));

    await pressButton('Take photo');

    expect(await screen.findByText(/couldn’t take the photo/)).toBeOnTheScreen();
  });

  it('reports a photo that cannot be stored', async () => {
    const { services } = await renderScanScreen();
    services.fileStore.copyFile.mockRejectedValueOnce(new Error('disk full'));

    await pressButton('Take photo');

    expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('allows up to 20 photos', async () => {
    await renderScanScreen();

    await importPhotos(null);

    expect(jest.mocked(launchImageLibraryAsync).mock.lastCall[0].selectionLimit).toBe(20);
  });

  it('identifies several photos in Recent', async () => {
    const { scanServer } = await renderScanScreen();

    await importPhotos(Array(4).fill(PHOTO_URI));

    await waitFor(() => expect(scanServer.identificationCount).toBe(4));
    expect(getCurrentUrl()).toBe('/recent');
  });

  it('skips and reports an unreadable file', async () => {
    const { scanServer } = await renderScanScreen();

    await importPhotos([PHOTO_URI, UNREADABLE_URI, PHOTO_URI]);

    expect(await screen.findByText(/Skipped 1 of 3 photos/)).toBeOnTheScreen();
    await waitFor(() => expect(scanServer.identificationCount).toBe(2));
  });
});
