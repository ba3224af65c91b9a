import { renderHook } from '@testing-library/react-native';

import { useDiscardGuard } from './use-discard-guard';

const mockNavigation = { setOptions: jest.fn() };
jest.mock('expo-router', () => ({ useNavigation: () => mockNavigation }));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));

it('disables the back swipe only while there are unsaved changes', async () => {
  const { rerender } = await renderHook(useDiscardGuard, { initialProps: true });

  await rerender(false);

  expect(mockNavigation.setOptions.mock.calls).toEqual([
    [{ gestureEnabled: false }],
    [{ gestureEnabled: true }],
  ]);
});
