import { render } from '@testing-library/react-native';

import { ErrorScreen } from '@/screens/error-screen';
import { pressButton } from '@/test/press-button';

it("offers a retry without any of the app's providers", async () => {
  const retry = jest.fn();
  await render(<ErrorScreen error={new Error('render failed')} retry={retry} />);

  await pressButton('Try again');

  expect(retry).toHaveBeenCalledTimes(1);
});
