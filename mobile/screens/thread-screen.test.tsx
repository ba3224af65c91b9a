import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { apiMock, buildErrorBody, getRequestBodies } from '@/test/api-mock';
import { buildReply, buildThread } from '@/test/builders/chat';
import { buildItem } from '@/test/builders/item';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl } from '@/test/render';
import { MESSAGES_URL, renderThread, typeQuestion } from '@/test/render-conversation';

jest.mock('expo-web-browser');

const THREAD_URL = '/chat/threads/thread-1';
const REPORT_URL = '/chat/messages/reply-1/report';

it('shows the attached stamp', async () => {
  const item = buildItem();
  await renderThread({ items: [item], thread: buildThread({ item_id: item.id }) });

  expect(await screen.findByText('2½c Numeral · 1876')).toBeOnTheScreen();
});

it('loads the messages again after a failed request', async () => {
  apiMock.onGet(MESSAGES_URL).timeoutOnce();
  await renderThread();

  await pressButton('Try again');

  expect(await screen.findByText('Keep them dry.')).toBeOnTheScreen();
});

describe('a reply', () => {
  it('is rendered as Markdown', async () => {
    await renderThread({ reply: buildReply({ text: '## Storage\n\nUse **tongs**.' }) });

    expect(await screen.findByTestId('assistant-reply')).toHaveTextContent(/^StorageUse tongs\./);
  });

  it('loads no image', async () => {
    await renderThread({ reply: buildReply({ text: '![Stamp](https://example.com/stamp.png)' }) });
    await screen.findByText('Stamp');

    expect(screen.root.queryAll(({ type }) => type === 'Image')).toEqual([]);
  });

  it('opens an HTTPS link', async () => {
    await renderThread({ reply: buildReply({ text: '[Guide](https://example.com/guide)' }) });

    await fireEvent.press(await screen.findByText('Guide'));

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/guide');
  });

  it('opens no link of another scheme', async () => {
    await renderThread({ reply: buildReply({ text: '[Call](tel:5550100)' }) });

    await fireEvent.press(await screen.findByText('Call'));

    expect(openBrowserAsync).not.toHaveBeenCalled();
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});

describe('reporting', () => {
  async function reportReply() {
    await renderThread();
    await pressButton('Report this reply');
    await pressButton('It’s wrong or misleading');
  }

  it('sends the reason and marks the reply', async () => {
    apiMock.onPost(REPORT_URL).reply(204);

    await reportReply();

    expect(await screen.findByText('Reported')).toBeOnTheScreen();
    expect(getRequestBodies('post', REPORT_URL)).toEqual([{ reason: 'inaccurate' }]);
  });

  it('shows a failure', async () => {
    apiMock.onPost(REPORT_URL).reply(500, buildErrorBody('internal_error'));

    await reportReply();

    expect(await screen.findByText(/Perfora is having trouble/)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function confirmDeletion() {
    await pressButton('Delete conversation');
    await pressButton('Delete');
  }

  it('needs confirmation', async () => {
    await renderThread();

    await pressButton('Delete conversation');
    await pressButton('Cancel');

    expect(apiMock.history.delete).toEqual([]);
  });

  it('needs no subscription', async () => {
    apiMock.onDelete(THREAD_URL).reply(204);
    await renderThread({ subscription: null });

    await confirmDeletion();

    await waitFor(() => expect(getCurrentUrl()).toBe('/'));
  });

  it('closes a thread with a draft without a second confirmation', async () => {
    apiMock.onDelete(THREAD_URL).reply(204);
    await renderThread();
    await typeQuestion('Is it rare?');

    await confirmDeletion();

    await waitFor(() => expect(getCurrentUrl()).toBe('/'));
  });

  it('succeeds for a thread that is deleted already', async () => {
    apiMock.onDelete(THREAD_URL).reply(404, buildErrorBody('not_found'));
    await renderThread();

    await confirmDeletion();

    await waitFor(() => expect(getCurrentUrl()).toBe('/'));
  });

  it('shows a failure', async () => {
    apiMock.onDelete(THREAD_URL).reply(500, buildErrorBody('internal_error'));
    await renderThread();

    await confirmDeletion();

    expect(await screen.findByText(/Perfora is having trouble/)).toBeOnTheScreen();
  });
});
