import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useToast, type ToastOptions } from '@/contexts/toast-context';

import { ToastProvider } from './toast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function showToast(message: string, options?: ToastOptions) {
  const { result } = await renderHook(useToast, { wrapper: ToastProvider });
  await act(() => result.current(message, options));
  return screen.getByRole('alert', { name: message });
}

it('hides a toast after 4 seconds', async () => {
  const toast = await showToast('Saved');

  await act(() => jest.advanceTimersByTime(4000));

  expect(toast).not.toBeOnTheScreen();
});

it('keeps an error for longer than 4 seconds', async () => {
  const toast = await showToast('Not saved', { tone: 'error' });

  await act(() => jest.advanceTimersByTime(4000));

  expect(toast).toBeOnTheScreen();
});

it('runs the action on press', async () => {
  const onPress = jest.fn();
  await showToast('Saved', { action: { label: 'View', onPress } });

  await fireEvent.press(screen.getByRole('button', { name: 'View' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('announces its message to screen readers once', async () => {
  await showToast('Saved');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Saved']]);
});
