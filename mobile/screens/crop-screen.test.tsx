import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CropScreen } from '@/screens/crop-screen';
import { onImageSaved } from '@/test/fake-image-manipulator';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl } from '@/test/render';
import { renderWithScans, setLayout } from '@/test/render-scans';

jest.mock('@/hooks/use-animated-rectangle', () => ({ useAnimatedRectangle: (target) => target }));

/** Shows the 3000 × 4000 original at 10 pixels per point. */
async function renderCropScreen() {
  const result = await renderWithScans(<CropScreen />, {
    isReviewing: true,
    route: 'crop',
    url: '/crop',
  });
  await setLayout('crop-editor', { width: 348, height: 448 });
  onImageSaved.mockClear();
  return result;
}

function dragHandle(handle: string, translationX: number, translationY: number) {
  return act(() =>
    fireGestureHandler(getByGestureTestId(`crop-${handle}`), [{ translationX, translationY }]),
  );
}

async function closeWith(buttonName: string) {
  await pressButton(buttonName);
  await waitFor(() => expect(getCurrentUrl()).toBe('/'));
  return onImageSaved.mock.lastCall?.[0];
}

it('crops to a dragged corner', async () => {
  await renderCropScreen();

  await dragHandle('topLeft', 50, 100);

  expect((await closeWith('Done')).crop).toEqual({
    originX: 500,
    originY: 1000,
    width: 2500,
    height: 3000,
  });
});

it('moves the crop area', async () => {
  await renderCropScreen();
  await dragHandle('bottomRight', -100, -100);

  await dragHandle('area', 30, 40);

  expect((await closeWith('Done')).crop).toMatchObject({ originX: 300, originY: 400 });
});

it('rotates by 90 degrees', async () => {
  await renderCropScreen();

  await pressButton('Rotate');

  expect((await closeWith('Done')).rotate).toBe(90);
});

it('restores the whole photo', async () => {
  await renderCropScreen();
  await dragHandle('topLeft', 50, 100);

  await pressButton('Whole photo');

  expect((await closeWith('Done')).crop).toMatchObject({ width: 3000, height: 4000 });
});

it('lets a screen reader move a corner and hear the result', async () => {
  await renderCropScreen();
  const corner = screen.getByRole('adjustable', { name: 'Top left corner' });

  await fireEvent(corner, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(corner).toHaveAccessibilityValue({
    text: '96% wide, 97% high, 4% from the left, 3% from the top',
  });
});

it('saves nothing on Cancel', async () => {
  await renderCropScreen();

  await pressButton('Rotate');

  expect(await closeWith('Cancel')).toBeUndefined();
});

it('saves nothing when the crop is unchanged', async () => {
  await renderCropScreen();

  expect(await closeWith('Done')).toBeUndefined();
});

it('stays open when the crop cannot be stored', async () => {
  const { services } = await renderCropScreen();
  services.fileStore.copyFile.mockRejectedValueOnce(new Error('disk full'));
  await pressButton('Rotate');

  await pressButton('Done');

  expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
});
