import { screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';

import { useCollectionActions } from '@/contexts/collection-context';
import { SettingsScreen } from '@/screens/settings-screen';
import { buildItem } from '@/test/builders/item';
import { pressButton } from '@/test/press-button';
import { getCurrentSession, getCurrentUrl } from '@/test/render';
import { renderWithScans, type ScanRenderOptions } from '@/test/render-scans';
import { selectOption } from '@/test/select-option';

const item = buildItem();

function renderSettings(options: ScanRenderOptions = {}) {
  return renderWithScans(<SettingsScreen />, options);
}

function SettingsAfterEdit() {
  const { editItem } = useCollectionActions();
  useEffect(() => editItem(item.id, { notes: 'Written offline' }), [editItem]);
  return <SettingsScreen />;
}

function renderWithOfflineEdit(options: ScanRenderOptions = {}) {
  return renderWithScans(<SettingsAfterEdit />, { items: [item], isOnline: false, ...options });
}

describe('subscription', () => {
  it('shows the plan and its status', async () => {
    await renderSettings();

    expect(await screen.findByText(/^Annual · renews/)).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('is managed in the store of the platform', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await renderSettings();

    await pressButton('Manage subscription');

    const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
  });

  it('can be started from the Paywall', async () => {
    await renderSettings({ subscription: null });

    await pressButton(/See plans/);

    expect(getCurrentUrl()).toBe('/paywall');
  });
});

it('applies a theme at once, also offline', async () => {
  const { services } = await renderSettings({ isOnline: false });

  await selectOption('Dark');

  expect(services.system.setColorScheme).toHaveBeenLastCalledWith('dark');
});

describe('export', () => {
  it('shares the collection with its unsynced edits while offline', async () => {
    const { services } = await renderWithOfflineEdit();

    await pressButton(/Export as CSV/);

    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
    const [path] = services.sharing.shareFile.mock.lastCall;
    expect(services.fileStore.files.get(path)).toMatch(/2½c Numeral,.*,Written offline$/);
  });

  it('explains that an empty collection has nothing to export', async () => {
    await renderSettings();

    await pressButton(/Export as CSV/);

    expect(screen.getByText('There are no stamps to export yet.')).toBeOnTheScreen();
  });

  it('refuses before the collection has been downloaded', async () => {
    await renderSettings({ items: [item], isCached: false, isOnline: false });

    await pressButton(/Export as CSV/);

    expect(screen.getByText(/hasn’t finished downloading/)).toBeOnTheScreen();
  });

  it('reports a file that cannot be written', async () => {
    const { services } = await renderSettings({ items: [item] });
    services.fileStore.writeText.mockRejectedValueOnce(new Error('disk full'));

    await pressButton(/Export as CSV/);

    expect(await screen.findByText(/export couldn’t be created/)).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('warns about unsynced edits and unsent scans', async () => {
    await renderWithOfflineEdit({ draftCount: 2 });

    await pressButton('Sign out');

    expect(screen.getByText(/You’ll lose 1 unsynced edit and 2 unsent scans/)).toBeOnTheScreen();
  });

  it('deletes the photos on the device after confirmation', async () => {
    const { services } = await renderSettings({ draftCount: 1 });
    await pressButton('Sign out');

    await pressButton('Sign out anyway');

    await waitFor(() => expect(services.fileStore.files.size).toBe(0));
    expect(getCurrentSession()).toBeNull();
  });
});
