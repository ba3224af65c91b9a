import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { ChartPoint } from '@/lib/chart-scale';
import { buildDailyPoints } from '@/test/builders/chart';

import { ValueChart } from './value-chart';

jest.mock('expo-haptics');

const PLOT_WIDTH = 300;

async function renderChart(points: ChartPoint[] = buildDailyPoints([410, 520, 630])) {
  await render(
    <ValueChart
      label="Price history"
      points={points}
      currency="USD"
      height={120}
      emptyMessage="No prices yet"
      hasAreaFill
    />,
  );
}

async function layOutPlot() {
  await fireEvent(screen.getByTestId('chart-plot'), 'layout', {
    nativeEvent: { layout: { width: PLOT_WIDTH, height: 120 } },
  });
}

// fireGestureHandler always ends the gesture, so it cannot leave a drag in progress.
async function dragTo(x: number) {
  await act(() => getByGestureTestId('chart-drag').handlers.onUpdate({ x }));
}

it('shows the empty message without points', async () => {
  await renderChart([]);

  expect(screen.getByText('No prices yet')).toBeOnTheScreen();
});

it('has a spoken summary', async () => {
  await renderChart();

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    /^Price history\. From \$4\.10 .* to \$6\.30/,
  );
});

it('steps to the previous point for a screen reader', async () => {
  await renderChart();
  const chart = screen.getByRole('adjustable');

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Jan 2, 2026: $5.20. 2 of 3' });
});

describe('scrubbing', () => {
  beforeEach(async () => {
    await renderChart();
    await layOutPlot();
  });

  it('shows the value of the nearest point', async () => {
    await dragTo(PLOT_WIDTH / 2);

    expect(screen.getByText('$5.20')).toBeOnTheScreen();
  });

  it('gives haptic feedback once per point', async () => {
    await dragTo(0);
    await dragTo(10);
    await dragTo(PLOT_WIDTH / 2);

    expect(selectionAsync).toHaveBeenCalledTimes(2);
  });

  it('hides the value on release', async () => {
    await dragTo(PLOT_WIDTH / 2);

    await act(() => getByGestureTestId('chart-drag').handlers.onEnd());

    expect(screen.queryByText('$5.20')).not.toBeOnTheScreen();
  });
});
