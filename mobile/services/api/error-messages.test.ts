import { ApiError } from '@/services/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';

it("describes a known code instead of showing the server's message", () => {
  const error = new ApiError('item_purged', 410, 'item 1 was purged');

  expect(getErrorMessage(error)).toBe('This stamp was deleted.');
});

it.each([new ApiError('code_of_a_newer_server', 400), new TypeError('x is undefined')])(
  'gives a general message for %p',
  (error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  },
);
