import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from './text';

it('sets no line height on text that shrinks to fit', async () => {
  await render(<Text variant="amount">$4.00</Text>);

  const { adjustsFontSizeToFit, style } = screen.getByText('$4.00').props;

  expect(adjustsFontSizeToFit).toBe(true);
  expect(StyleSheet.flatten(style)).not.toHaveProperty('lineHeight');
});
