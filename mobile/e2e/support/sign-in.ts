import { expect, type Page } from '@playwright/test';

import { callApi } from './test-user';

export async function submitEmail(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
}

export async function getMailedCode(page: Page, email: string): Promise<string> {
  return (await callApi(page.request, 'GET', '/dev/sign-in-code', { params: { email } })).code;
}

/** Starts on Welcome, ends on code entry, and returns the mailed code. */
export async function requestCode(page: Page, email: string) {
  await submitEmail(page, email);
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  return getMailedCode(page, email);
}

export function enterCode(page: Page, code: string) {
  return page.getByLabel('Sign-in code').fill(code);
}

/** Starts on Welcome. */
export async function signInWithCode(page: Page, email: string) {
  await enterCode(page, await requestCode(page, email));
}
