import { act, renderHook } from '@testing-library/react-native';

import { durations } from '@/constants/theme';
import { useAnimatedRectangle } from '@/hooks/use-animated-rectangle';

jest.useFakeTimers();

const initialProps = { x: 0, y: 0, width: 100, height: 100 };
const target = { x: -50, y: -80, width: 300, height: 300 };

async function animateFor(durationMs: number) {
  const { result, rerender } = await renderHook(useAnimatedRectangle, { initialProps });
  await rerender(target);
  await act(() => jest.advanceTimersByTime(durationMs));
  return result.current;
}

it('is between the start and the target during the animation', async () => {
  const { width } = await animateFor(durations.fade / 2);

  expect(width).toBeGreaterThan(initialProps.width);
  expect(width).toBeLessThan(target.width);
});

it('ends at the target', async () => {
  expect(await animateFor(2 * durations.fade)).toEqual(target);
});
