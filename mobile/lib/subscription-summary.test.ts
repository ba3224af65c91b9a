import { summarizeSubscription } from '@/lib/subscription-summary';
import { buildSubscription } from '@/test/builders/account';

const PERIOD_END = new Date(2027, 2, 4, 12);

function summarizeAt(status, now: number) {
  return summarizeSubscription(
    buildSubscription({ status, current_period_end: PERIOD_END.toISOString() }),
    now,
  );
}

it.each([
  ['active', 'Active', 'Annual · renews Mar 4, 2027'],
  ['trialing', 'Trial', 'Annual · trial ends Mar 4, 2027'],
  ['past_due', 'Past due', 'Annual · the last payment failed'],
  ['canceled', 'Cancelled', 'Annual'],
])('describes the status %s', (status, label, detail) => {
  expect(summarizeAt(status, PERIOD_END.getTime() - 1)).toMatchObject({ badge: { label }, detail });
});

it('shows a cached active status as expired once its period has ended', () => {
  expect(summarizeAt('active', PERIOD_END.getTime())).toMatchObject({
    badge: { label: 'Expired' },
    detail: 'Annual · ended Mar 4, 2027',
  });
});
