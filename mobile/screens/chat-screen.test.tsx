import { screen } from '@testing-library/react-native';

import { ChatScreen } from '@/screens/chat-screen';
import { apiMock } from '@/test/api-mock';
import { buildThread } from '@/test/builders/chat';
import { buildItem } from '@/test/builders/item';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl } from '@/test/render';
import { renderWithCollection } from '@/test/render-collection';

const STARTER_QUESTION = 'How should I store my stamps?';

function renderChat({ threads = [buildThread()], ...options } = {}) {
  apiMock.onGet(/^\/chat\/threads$/).reply(200, threads);
  return renderWithCollection(<ChatScreen />, options);
}

it('introduces the assistant when there is no thread', async () => {
  await renderChat({ threads: [] });

  expect(await screen.findByText('Ask the stamp assistant')).toBeOnTheScreen();
});

it('opens a thread without a subscription', async () => {
  await renderChat({ subscription: null });

  await pressButton(/Where do I keep my albums/);

  expect(getCurrentUrl()).toBe('/threads/thread-1');
});

it('names the stamp that is attached to a thread', async () => {
  const item = buildItem();
  await renderChat({ items: [item], threads: [buildThread({ item_id: item.id })] });

  expect(await screen.findByText('Just now · 2½c Numeral')).toBeOnTheScreen();
});

it('opens a new thread with a starter question', async () => {
  await renderChat();

  await pressButton(STARTER_QUESTION);

  expect(getCurrentUrl()).toBe('/threads/new?questionId=storage');
});

it.each(['Ask a question', STARTER_QUESTION])('disables "%s" offline', async (name) => {
  await renderChat({ isOnline: false });

  expect(await screen.findByRole('button', { name })).toBeDisabled();
});

it('loads the threads again after a failed request', async () => {
  apiMock.onGet('/chat/threads').timeoutOnce();
  await renderChat();

  await pressButton('Try again');

  expect(await screen.findByText('Where do I keep my albums?')).toBeOnTheScreen();
});
