import { calculateSavingPercent, describeOffer, describeRenewalTerms } from '@/lib/plans';
import { PLAN_OFFERS } from '@/test/fake-services';

const [weeklyOffer, monthlyOffer, annualOffer] = PLAN_OFFERS;

it('compares the annual plan with twelve monthly payments', () => {
  expect(calculateSavingPercent(annualOffer, PLAN_OFFERS)).toBe(58);
});

it('claims no saving for a plan that costs more than the monthly one', () => {
  expect(calculateSavingPercent(weeklyOffer, PLAN_OFFERS)).toBe(0);
});

it('claims no saving when the store offers no monthly plan', () => {
  expect(calculateSavingPercent(annualOffer, [annualOffer])).toBe(0);
});

it.each([
  [annualOffer, '$0.58 a week'],
  [monthlyOffer, '$1.38 a week'],
  [{ ...annualOffer, price: '4500', currency: 'JPY' }, '¥87 a week'],
  [{ ...annualOffer, trialDays: 7 }, '7 days free'],
])('describes %j as %s', (offer, expected) => {
  expect(describeOffer(offer)).toBe(expected);
});

it('states the length of a trial and the price after it', () => {
  expect(describeRenewalTerms({ ...annualOffer, trialDays: 7 })).toBe(
    'Free for 7 days, then renews at $29.99 a year until you cancel.',
  );
});
