import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { TestUser } from './test-user';

/** Creates a thread with one exchange through the API and returns its id. */
export async function createThread(user: TestUser, text: string, itemId?: string) {
  const id = randomUUID();
  await user.callApi('POST', '/chat/threads', { data: { id, item_id: itemId } });
  await user.callApi('POST', `/chat/threads/${id}/messages`, { data: { id: randomUUID(), text } });
  return id;
}

export async function sendQuestion(page: Page, text: string) {
  await page.getByLabel('Your question').fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}
