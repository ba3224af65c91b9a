import { fireEvent, render, screen } from '@testing-library/react-native';

import { MetricRow } from './metric-row';

async function renderMetricRow(value: string) {
  await render(
    <MetricRow metrics={['Low', 'Average', 'High'].map((label) => ({ label, value }))} />,
  );
  await fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 320, height: 40 } } });
}

it('puts short values side by side', async () => {
  await renderMetricRow('$4.00');

  expect(screen.root).toHaveStyle({ flexDirection: 'row' });
});

it('stacks values that are wider than their column', async () => {
  await renderMetricRow('¥123,456,789');

  expect(screen.root).not.toHaveStyle({ flexDirection: 'row' });
});
