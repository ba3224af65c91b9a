import { expect, type Page } from '@playwright/test';

import type { TestUser } from './test-user';

/** Identifies the default sample through the API and opens its Result. */
export async function openResult(page: Page, user: TestUser) {
  const scan = await user.uploadSample();
  await page.goto(`/result/${scan.id}`);
  await expect(page.getByRole('button', { name: 'Save to collection' })).toBeVisible();
  return scan;
}

export async function openPricedResult(page: Page, user: TestUser) {
  const scan = await openResult(page, user);
  await expect(page.getByTestId('median-price')).toBeVisible();
  return scan;
}

export async function openSaveForm(page: Page) {
  await page.getByRole('button', { name: 'Save to collection' }).click();
  await expect(page.getByLabel('Notes')).toBeVisible();
}

/** Starts on the save form and ends on Stamp Detail. */
export async function submitSaveForm(page: Page) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page).toHaveURL(/\/stamps\//);
}
