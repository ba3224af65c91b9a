import { expect, type Page } from '@playwright/test';

import type { Item } from '@/services/api/generated';

import { getItemRow, openCollection } from './collection';

export async function openStampDetail(page: Page, item: Item) {
  await openCollection(page);
  await getItemRow(page, item).click();
  await expect(page.getByTestId('item-value')).toBeVisible();
}

export async function openValueHistory(page: Page) {
  await openCollection(page);
  await page.getByTestId('collection-total').click();
  await expect(page.getByTestId('live-total')).toBeVisible();
}

export function getChart(page: Page) {
  return page.getByRole('slider', { name: /^(Price history|Total value)\./ });
}

/** Drags across the chart to `fraction` of the plot's width, and leaves the pointer down. */
export async function scrubChart(page: Page, fraction: number) {
  const plot = page.getByTestId('chart-plot');
  await plot.hover();
  const { x, y, width, height } = await plot.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 8 });
}
