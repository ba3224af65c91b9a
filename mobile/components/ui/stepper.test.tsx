import { fireEvent, render, screen } from '@testing-library/react-native';

import { Stepper } from './stepper';

async function renderStepper(value: number) {
  const onChange = jest.fn();
  await render(<Stepper label="Quantity" value={value} min={1} max={999} onChange={onChange} />);
  return { onChange, input: screen.getByLabelText('Quantity') };
}

it('increases the value by one', async () => {
  const { onChange } = await renderStepper(2);

  await fireEvent.press(screen.getByRole('button', { name: 'Increase quantity' }));

  expect(onChange).toHaveBeenCalledWith(3);
});

it.each([
  { value: 1, name: 'Decrease quantity' },
  { value: 999, name: 'Increase quantity' },
])('disables $name at $value', async ({ value, name }) => {
  await renderStepper(value);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it.each([
  { text: '250', expected: 250 },
  { text: '0', expected: 0 },
  { text: '1200', expected: 1200 },
  { text: '１２', expected: 12 },
])('reads the typed text $text as $expected', async ({ text, expected }) => {
  const { onChange, input } = await renderStepper(2);

  await fireEvent.changeText(input, text);

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('steps from above the maximum to the maximum', async () => {
  const { onChange } = await renderStepper(1200);

  await fireEvent.press(screen.getByRole('button', { name: 'Decrease quantity' }));

  expect(onChange).toHaveBeenCalledWith(999);
});

it('rejects text that is not an integer', async () => {
  const { input } = await renderStepper(2);

  await fireEvent.changeText(input, '1.5');

  expect(input).toHaveDisplayValue('2');
});

it('restores the value when the empty input loses focus', async () => {
  const { input } = await renderStepper(2);
  await fireEvent.changeText(input, '');

  await fireEvent(input, 'blur');

  expect(input).toHaveDisplayValue('2');
});
