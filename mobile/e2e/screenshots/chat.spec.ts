import { buildQuestion, buildReply } from '@/test/builders/chat';

import { createThread, sendQuestion } from '../support/chat';
import { listItems } from '../support/collection';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';

const QUESTION = 'How should I store it, and is it worth getting certified?';
const FOLLOW_UP = 'Where could I sell it?';
const MARKDOWN_REPLY = `## Reading a listing

> Condition matters more than age.

| Term | Meaning |
|---|---|
| MNH | Mint, never hinged |
| VF | Very fine centring |

1. Search for \`Scott C3\` with *used* or **mint**.
2. Read the [grading guide](https://example.com/grading).

\`\`\`
Perforation 11 × 11
\`\`\``;

test('no threads', async ({ page }) => {
  await page.goto('/chat');
  await expect(page.getByText('Ask the stamp assistant')).toBeVisible();
  await captureScreen(page, 'chat-empty', { isMainScreen: true });
  await page.getByRole('button', { name: 'Ask a question' }).click();
  await captureScreen(page, 'thread-new');
});

test.describe('with threads', () => {
  let itemId;
  let threadId;

  test.beforeEach(async ({ user }) => {
    await user.addItems({ count: 2 });
    itemId = (await listItems(user)).find(({ year }) => year === 1918).id;
    await createThread(user, 'How do I sell an inherited collection?');
    threadId = await createThread(user, QUESTION, itemId);
  });

  async function openThread(page) {
    await page.goto('/chat');
    await page.getByRole('button', { name: QUESTION }).click();
    await expect(page.getByTestId('assistant-reply')).toBeVisible();
  }

  test('list', async ({ page, device }) => {
    await page.goto('/chat');
    await expect(page.getByText('Curtiss Jenny')).toBeVisible();
    await captureScreen(page, 'chat', { isMainScreen: true });
    await device.goOffline();
    await page.reload();
    await expect(page.getByText('Chat needs a connection')).toBeVisible();
    await captureScreen(page, 'chat-offline');
  });

  test('new thread about a stamp', async ({ page }) => {
    await page.goto(`/threads/new?itemId=${itemId}`);
    await expect(page.getByText('Curtiss Jenny')).toBeVisible();
    await captureScreen(page, 'thread-new-stamp');
  });

  test('thread, report and delete', async ({ page }) => {
    await openThread(page);
    await captureScreen(page, 'thread', { isMainScreen: true });
    await page.getByRole('button', { name: 'Report this reply' }).click();
    await captureScreen(page, 'thread-report');
    await page.getByRole('button', { name: 'Something else' }).click();
    await captureScreen(page, 'thread-reported');
    await page.getByRole('button', { name: 'Delete conversation' }).click();
    await captureScreen(page, 'thread-delete');
  });

  test('failed reply, limit and waiting', async ({ page, user, setScenario }) => {
    await setScenario({ assistant: 'error' });
    await openThread(page);
    await sendQuestion(page, FOLLOW_UP);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, 'thread-reply-failed');
    await user.callApi('POST', '/dev/chat-limit');
    await sendQuestion(page, FOLLOW_UP);
    await expect(page.getByText('You can ask again')).toBeVisible();
    await captureScreen(page, 'thread-limit');
    await stallRequests(page, '/chat/**');
    await sendQuestion(page, FOLLOW_UP);
    await captureScreen(page, 'thread-waiting');
  });

  test('offline thread', async ({ page, device }) => {
    await openThread(page);
    await device.goOffline();
    await captureScreen(page, 'thread-offline');
  });

  test('Markdown elements', async ({ page }) => {
    await page.route(`${API_URL}/chat/threads/*/messages`, (route) =>
      route.fulfill({ json: [buildQuestion(), buildReply({ text: MARKDOWN_REPLY })] }),
    );
    await openThread(page);
    await captureScreen(page, 'thread-markdown');
  });

  test('loading', async ({ page }) => {
    await stallRequests(page, '/chat/**');
    await page.goto('/chat');
    await expect(page.getByLabel('Loading your conversations')).toBeVisible();
    await captureScreen(page, 'chat-loading');
    await page.goto(`/threads/${threadId}`);
    await expect(page.getByLabel('Loading the conversation')).toBeVisible();
    await captureScreen(page, 'thread-loading');
  });

  test('error', async ({ page }) => {
    await failRequests(page, '/chat/**');
    await page.goto('/chat');
    await expect(page.getByText('Couldn’t load conversations')).toBeVisible();
    await captureScreen(page, 'chat-error');
    await page.goto(`/threads/${threadId}`);
    await expect(page.getByText('Couldn’t load this conversation')).toBeVisible();
    await captureScreen(page, 'thread-error');
  });
});
