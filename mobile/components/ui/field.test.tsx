import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Field } from './field';

it('announces a new error to screen readers', async () => {
  await render(<Field hint="Required" />);

  await screen.rerender(<Field hint="Required" error="Enter a title." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter a title.']]);
});
