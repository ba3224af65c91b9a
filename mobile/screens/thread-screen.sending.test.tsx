import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatDateTimePhrase } from '@/lib/dates';
import { apiMock, buildErrorBody, getRequestBodies } from '@/test/api-mock';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl, setIsOnline } from '@/test/render';
import {
  MESSAGES_URL,
  NEW_REPLY_TEXT,
  renderThread,
  sendQuestion,
  typeQuestion,
} from '@/test/render-conversation';

const ASSISTANT_FAILURE = [503, buildErrorBody('assistant_unavailable')];

function getInput() {
  return screen.getByLabelText('Your question');
}

it('clears the draft when the reply arrives', async () => {
  await renderThread();

  await sendQuestion();

  await screen.findByText(NEW_REPLY_TEXT);
  await waitFor(() => expect(getInput()).toBeEnabled());
  expect(getInput()).toHaveDisplayValue('');
});

it('shows the question and a waiting state until the reply arrives', async () => {
  apiMock.onPost(MESSAGES_URL).reply(() => new Promise(() => {}));
  await renderThread();

  await sendQuestion('Is it rare?');

  expect(await screen.findByLabelText('The assistant is writing')).toBeOnTheScreen();
  expect(screen.getByText('Is it rare?')).toBeOnTheScreen();
});

it('sends one request for a double tap', async () => {
  apiMock.onPost(MESSAGES_URL).reply(() => new Promise(() => {}));
  await renderThread();
  await typeQuestion('Is it rare?');
  const sendButton = screen.getByRole('button', { name: 'Send' });

  await act(async () => {
    await fireEvent.press(sendButton);
    await fireEvent.press(sendButton);
  });

  await screen.findByLabelText('The assistant is writing');
  expect(getRequestBodies('post', MESSAGES_URL)).toHaveLength(1);
});

it('shows a question as plain text', async () => {
  await renderThread();

  await sendQuestion('Is **this** rare?');

  expect(await screen.findByText('Is **this** rare?')).toBeOnTheScreen();
});

it('disables Send for a blank draft', async () => {
  await renderThread();

  await typeQuestion(' \n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('rejects a draft above 4,000 characters', async () => {
  await renderThread();

  await typeQuestion('a'.repeat(4001));

  expect(screen.getByText('Use 4,000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('disables the input offline', async () => {
  await renderThread();
  await typeQuestion('Is it rare?');

  await setIsOnline(false);

  expect(getInput()).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('asks before leaving discards the draft', async () => {
  await renderThread();
  await typeQuestion('Is it rare?');

  await pressButton(/^Back/);
  await pressButton('Keep editing');

  expect(getInput()).toHaveDisplayValue('Is it rare?');
});

describe('after a failed reply', () => {
  beforeEach(async () => {
    apiMock.onPost(MESSAGES_URL).replyOnce(...ASSISTANT_FAILURE);
    await renderThread();
    await sendQuestion('Is it rare?');
    await screen.findByText(/The assistant couldn’t answer/);
  });

  it('keeps the draft', () => {
    expect(getInput()).toHaveDisplayValue('Is it rare?');
  });

  it('retries with the same message id', async () => {
    await pressButton('Retry');

    await screen.findByText(NEW_REPLY_TEXT);
    const [firstBody, secondBody] = getRequestBodies('post', MESSAGES_URL);
    expect(secondBody).toEqual(firstBody);
  });

  it('sends an edited question with a new message id', async () => {
    await sendQuestion('Is it common?');

    await screen.findByText(NEW_REPLY_TEXT);
    const [firstBody, secondBody] = getRequestBodies('post', MESSAGES_URL);
    expect(secondBody.id).not.toBe(firstBody.id);
  });
});

it('offers a retry when the reply fails after the screen has closed', async () => {
  let sendResponse;
  apiMock.onPost(MESSAGES_URL).replyOnce(() => new Promise((resolve) => (sendResponse = resolve)));
  await renderThread();
  await sendQuestion();
  await screen.findByLabelText('The assistant is writing');
  await pressButton(/^Back/);

  await act(async () => sendResponse(ASSISTANT_FAILURE));
  await pressButton('Try again');

  await waitFor(() => expect(getRequestBodies('post', MESSAGES_URL)).toHaveLength(2));
});

it('shows the next UTC midnight when the daily limit is reached', async () => {
  apiMock.onPost(MESSAGES_URL).reply(429, buildErrorBody('chat_limit_reached'));
  await renderThread();

  await sendQuestion();

  const resetPhrase = formatDateTimePhrase(new Date().setUTCHours(24, 0, 0, 0));
  expect(await screen.findByText(`You can ask again ${resetPhrase}.`)).toBeOnTheScreen();
});

it('opens the Paywall after status 402', async () => {
  apiMock.onPost(MESSAGES_URL).reply(402, buildErrorBody('subscription_required'));
  await renderThread();

  await sendQuestion();

  await waitFor(() => expect(getCurrentUrl()).toBe('/paywall'));
});
