import { screen } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@/test/api-mock';
import { buildAccount, buildSubscription } from '@/test/builders/account';
import { buildItem } from '@/test/builders/item';
import { pressButton } from '@/test/press-button';
import { NEW_REPLY_TEXT, renderNewThread, sendQuestion } from '@/test/render-conversation';

it('creates no thread before the first question', async () => {
  await renderNewThread();
  await screen.findByText('Try asking');

  expect(getRequestBodies('post', '/chat/threads')).toEqual([]);
});

it('sends two questions to one thread', async () => {
  await renderNewThread();
  await sendQuestion('First?');
  await screen.findByText(NEW_REPLY_TEXT);

  await sendQuestion('Second?');
  await screen.findByText('Second?');

  const [thread] = getRequestBodies('post', '/chat/threads');
  expect(getRequestBodies('post', `/chat/threads/${thread.id}/messages`)).toMatchObject([
    { text: 'First?' },
    { text: 'Second?' },
  ]);
});

it('sends the starter question of the route', async () => {
  await renderNewThread({ query: '?questionId=storage' });

  expect(await screen.findByText(NEW_REPLY_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('How should I store my stamps?')).toBeOnTheScreen();
});

it('attaches the stamp of the route', async () => {
  const item = buildItem();
  await renderNewThread({ items: [item], query: `?itemId=${item.id}` });

  await pressButton('What affects its value?');

  await screen.findByText(NEW_REPLY_TEXT);
  expect(getRequestBodies('post', '/chat/threads')).toMatchObject([{ item_id: item.id }]);
});

it('resumes sending after a purchase and consent', async () => {
  apiMock.onPut('/subscription').reply(200, { subscription: buildSubscription() });
  apiMock.onPatch('/account').reply(200, buildAccount());
  await renderNewThread({ subscription: null, account: { has_ai_consent: false } });
  await sendQuestion();

  await screen.findByText('Annual');
  await pressButton('Subscribe');
  await pressButton('Allow and continue');

  expect(await screen.findByText(NEW_REPLY_TEXT)).toBeOnTheScreen();
});

it('keeps the draft when the Paywall is closed', async () => {
  await renderNewThread({ subscription: null });
  await sendQuestion('Is it rare?');

  await pressButton('Close');

  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('Is it rare?');
});

it('sends nothing when consent is declined', async () => {
  await renderNewThread({ account: { has_ai_consent: false } });
  await sendQuestion();

  await pressButton('Not now');

  expect(apiMock.history.post).toEqual([]);
});
