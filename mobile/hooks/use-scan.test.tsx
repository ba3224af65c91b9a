import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Text } from '@/components/ui/text';
import { useScan } from '@/hooks/use-scan';
import { apiMock } from '@/test/api-mock';
import { buildIdentification, buildScan } from '@/test/builders/scan';
import { renderWithScans } from '@/test/render-scans';

const scan = buildScan();

function SelectedIndex() {
  return <Text>Index {useScan(scan.id).data?.identification.selected_index}</Text>;
}

function renderWithSyncedScan() {
  return renderWithScans(<SelectedIndex />, { serverScans: [scan], route: 'result' });
}

it("returns the scan queue's copy before the server responds", async () => {
  apiMock.onGet(`/scans/${scan.id}`).reply(() => new Promise(() => {}));
  await renderWithSyncedScan();

  await act(() => router.push('/result'));

  expect(screen.getByText('Index 0')).toBeOnTheScreen();
});

it('loads the candidate that another device has selected since the last sync', async () => {
  const { scanServer } = await renderWithSyncedScan();
  const identification = buildIdentification({ selected_index: 1 });
  scanServer.scans.set(scan.id, { ...scan, identification });

  await act(() => router.push('/result'));

  expect(await screen.findByText('Index 1')).toBeOnTheScreen();
});
