import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the radio button with the accessible name `name`, then presses it. */
export async function selectOption(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}
