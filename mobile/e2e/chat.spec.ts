import { createThread, sendQuestion } from './support/chat';
import { listItems } from './support/collection';
import { expect, test } from './support/fixtures';

const QUESTION = 'How should I store my stamps?';
const REPLY_EXCERPT = 'acid-free stockbook';

test('a chat exchange is stored in its thread', async ({ page }) => {
  await page.goto('/chat');
  await page.getByRole('button', { name: 'Ask a question' }).click();

  await sendQuestion(page, 'Which album should I use?');

  await expect(page.getByTestId('assistant-reply')).toContainText(REPLY_EXCERPT);
  await page.getByRole('button', { name: 'Back to Chat' }).click();
  await page.getByRole('button', { name: 'Which album should I use?' }).click();
  await page.reload();
  await expect(page.getByTestId('assistant-reply')).toContainText(REPLY_EXCERPT);
});

test('a question about a stamp attaches it', async ({ page, user }) => {
  await user.addItems({ count: 1 });
  const [item] = await listItems(user);
  await page.goto(`/stamps/${item.id}`);
  await page.getByRole('button', { name: 'Ask about this stamp' }).click();

  await page.getByRole('button', { name: 'What affects its value?' }).click();

  await expect(page.getByTestId('assistant-reply')).toContainText('estimates only');
  expect(await user.callApi('GET', '/chat/threads')).toMatchObject([{ item_id: item.id }]);
});

test('a failed reply is retried with the same draft', async ({ page, setScenario }) => {
  await setScenario({ assistant: 'error' });
  await page.goto('/threads/new');
  await sendQuestion(page, QUESTION);
  await expect(page.getByText('The assistant couldn’t answer')).toBeVisible();
  await setScenario({});

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByTestId('assistant-reply')).toContainText(REPLY_EXCERPT);
});

test('the daily limit shows its reset time', async ({ page, user }) => {
  await user.callApi('POST', '/dev/chat-limit');
  await page.goto('/threads/new');

  await sendQuestion(page, QUESTION);

  await expect(page.getByText(/You can ask again on .* at 12:00\sAM/)).toBeVisible();
});

test('a long thread scrolls to its latest exchange', async ({ page }) => {
  await page.goto('/threads/new');

  for (const replyCount of [1, 2, 3]) {
    await sendQuestion(
      page,
      `How do I store, value and sell album ${replyCount}? And its history?`,
    );
    await expect(page.getByTestId('assistant-reply')).toHaveCount(replyCount);
  }

  await expect(page.getByText('album 3')).toBeInViewport();
});

test('a thread is deleted after confirmation', async ({ page, user }) => {
  await createThread(user, 'Which album should I use?');
  await page.goto('/chat');
  await page.getByRole('button', { name: 'Which album should I use?' }).click();

  await page.getByRole('button', { name: 'Delete conversation' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Ask the stamp assistant')).toBeVisible();
  expect(await user.callApi('GET', '/chat/threads')).toEqual([]);
});

test.describe('without a subscription or consent', () => {
  test.use({ subscriptionStatus: null, hasConsent: false });

  test('a purchase and consent resume a starter question', async ({ page }) => {
    await page.goto('/chat');
    await page.getByRole('button', { name: QUESTION }).click();

    await page.getByRole('button', { name: 'Subscribe' }).click();
    await page.getByRole('button', { name: 'Allow and continue' }).click();

    await expect(page.getByTestId('assistant-reply')).toContainText(REPLY_EXCERPT);
  });
});
