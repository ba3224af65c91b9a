import { expect, type Page } from '@playwright/test';

import type { Item } from '@/services/api/generated';

import type { TestUser } from './test-user';

export async function listItems(user: TestUser): Promise<Item[]> {
  return (await user.callApi('GET', '/items')).items;
}

/** Edits an item as another device would. */
export function updateItem(user: TestUser, item: Item, changes: Partial<Item>) {
  const data = { updated_at: new Date().toISOString(), ...changes };
  return user.callApi('PUT', `/items/${item.id}`, { data });
}

export async function openCollection(page: Page) {
  await page.goto('/collection');
  await expect(page.getByTestId('collection-total')).toBeVisible();
}

export function getItemRow(page: Page, item: Item) {
  return page.getByTestId('collection-list').getByRole('button', { name: item.title });
}

/** Starts on Collection and ends on Stamp Detail. */
export async function editNotes(page: Page, item: Item, notes: string) {
  await getItemRow(page, item).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByLabel('Notes').fill(notes);
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page).toHaveURL(`/stamps/${item.id}`);
}

export async function waitForPhotos(page: Page, minimumCount: number) {
  const photos = page.getByTestId('collection-list').locator('img');
  await expect
    .poll(() => photos.evaluateAll((images) => images.filter((image) => image.naturalWidth).length))
    .toBeGreaterThanOrEqual(minimumCount);
}
