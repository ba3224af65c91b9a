import { SECURE_STORE_PREFIX } from '@/dev/storage-keys';

import { createThread } from './support/chat';
import { editNotes, listItems, openCollection } from './support/collection';
import { expect, test } from './support/fixtures';
import { stallRequests } from './support/network';
import { getIdentifyButton, importPhotos } from './support/scanning';
import { enterCode, getMailedCode, requestCode, signInWithCode } from './support/sign-in';
import { callApi, createEmail } from './support/test-user';

test.describe('signed out', () => {
  test.use({ isSignedIn: false });

  test('a new user gets from Welcome through the Paywall to a saved stamp and a total', async ({
    page,
  }) => {
    await page.goto('/');

    await signInWithCode(page, createEmail());
    await importPhotos(page);
    await getIdentifyButton(page).click();
    await page.getByRole('button', { name: 'Subscribe' }).click();
    await page.getByRole('button', { name: 'Allow and continue' }).click();
    await expect(page.getByTestId('median-price')).toHaveText('$4.00');
    await page.getByRole('button', { name: 'Save to collection' }).click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page).toHaveURL(/\/stamps\//);
    await page.getByRole('button', { name: /^Back/ }).click();
    await page.getByRole('tab', { name: 'Collection' }).click();

    await expect(page.getByTestId('collection-total')).toHaveText('$4.00');
  });

  test("the right code after a wrong one opens a returning user's collection", async ({
    page,
    user,
  }) => {
    await user.addItems({ count: 1 });
    await page.goto('/');
    const code = await requestCode(page, user.email);
    await enterCode(page, '00000000');
    await expect(page.getByText(/That code isn’t right/)).toBeVisible();

    await page.keyboard.type(code);

    await expect(page.getByRole('tab', { name: 'Collection', selected: true })).toBeVisible();
  });

  test('the mailed link signs in on a cold start', async ({ page, request }) => {
    const email = createEmail().replace('@', '+stamps@');
    await callApi(request, 'POST', '/auth/magic/request', { data: { email } });
    const code = await getMailedCode(page, email);

    await page.goto(`/sign-in?${new URLSearchParams({ email, code })}`);

    await expect(page).toHaveURL('/scan');
  });

  test('a signed-in route leads to Welcome', async ({ page }) => {
    await page.goto('/history');

    await expect(page).toHaveURL('/welcome');
  });
});

test('an edit queued before the session was revoked is sent after the next sign-in', async ({
  page,
  request,
  user,
  device,
}) => {
  await user.addItems({ count: 1 });
  const [item] = await listItems(user);
  await openCollection(page);
  await device.goOffline();
  await editNotes(page, item, 'Blue album');
  const credentials = await page.evaluate(
    (key) => localStorage.getItem(key),
    `${SECURE_STORE_PREFIX}credentials`,
  );
  const headers = { Authorization: `Bearer ${JSON.parse(credentials).token}` };
  await callApi(request, 'DELETE', '/auth/session', { headers });
  await device.goOnline();
  await expect(page.getByText('You’ve been signed out', { exact: true })).toBeVisible();

  await signInWithCode(page, user.email);

  await expect.poll(() => listItems(user)).toMatchObject([{ notes: 'Blue album' }]);
});

test("the next account sees none of the previous account's cached data", async ({ page, user }) => {
  await user.addItems({ count: 1 });
  await createThread(user, 'Which album should I use?');
  await openCollection(page);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByText('Which album should I use?')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await stallRequests(page, '/chat/threads');

  await signInWithCode(page, createEmail());

  await expect(page).toHaveURL('/scan');
  await page.getByRole('tab', { name: 'Collection' }).click();
  await expect(page.getByText('No stamps yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByLabel('Loading your conversations')).toBeVisible();
});

test('an unknown link leads back into the app', async ({ page }) => {
  await page.goto('/unknown/route');

  await page.getByRole('button', { name: 'Back to Perfora' }).click();

  await expect(page).toHaveURL('/scan');
});

test('a sign-in link does not replace the current session', async ({ page }) => {
  await page.goto('/sign-in?email=other%40example.com&code=01234567');

  await expect(page).toHaveURL(/\/scan/);
});
