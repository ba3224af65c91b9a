import { screen } from '@testing-library/react-native';

import { apiMock, buildErrorBody, getRequestBodies } from '@/test/api-mock';
import { buildSubscription } from '@/test/builders/account';
import { buildEstimate, buildValuation } from '@/test/builders/valuation';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl, setIsOnline } from '@/test/render';
import { renderResult, VALUATION_URL } from '@/test/render-result';
import { selectOption } from '@/test/select-option';

const mintEstimate = buildEstimate({ condition: 'mint', median: '89.00' });

it('shows every figure of the estimate', async () => {
  await renderResult();
  await screen.findByText('$4.00');

  expect(screen.getByTestId('value-card')).toHaveTextContent(
    'Median asking price$4.00Low$2.10Average$4.38High$7.4514 eBay listings · USD · just now',
  );
});

it('shows the match while the valuation is loading', async () => {
  apiMock.onPost(VALUATION_URL).reply(() => new Promise(() => {}));
  await renderResult();

  expect(await screen.findByText('2½c Numeral')).toBeOnTheScreen();
  expect(screen.getByLabelText('Checking eBay prices')).toBeOnTheScreen();
});

it('prices another condition without a request', async () => {
  await renderResult({
    valuations: [buildValuation({ estimates: [buildEstimate(), mintEstimate] })],
  });
  await screen.findByText('$4.00');

  await selectOption('Mint');

  expect(screen.getByTestId('median-price')).toHaveTextContent('$89.00');
  expect(getRequestBodies('post', VALUATION_URL)).toEqual([{ condition: 'used' }]);
});

it('shows the warnings of the estimate', async () => {
  const estimates = [buildEstimate({ listing_count: 3, is_condition_fallback: true })];
  await renderResult({ valuations: [buildValuation({ estimates })] });

  expect(await screen.findByText(/Only 3 listings/)).toBeOnTheScreen();
  expect(screen.getByText(/no stated condition/)).toBeOnTheScreen();
});

describe('with too few listings', () => {
  beforeEach(async () => {
    await renderResult({ valuations: [buildValuation({ estimates: [], found_listing_count: 2 })] });
    await screen.findByText('No current market data');
  });

  it('names the cause and offers no retry', () => {
    expect(screen.getByText(/Fewer than 3 comparable copies/)).toBeOnTheScreen();
    expect(screen.queryByText('Try again')).toBeNull();
  });

  it('opens the listings that were found', async () => {
    await pressButton('See similar listings');

    expect(getCurrentUrl()).toBe('/listings/scan-1?condition=used');
  });
});

it.each(['unavailable', 'quota_exceeded'])('retries the market status %s', async (status) => {
  const failedValuation = buildValuation({ market_status: status, estimates: [] });
  await renderResult({ valuations: [failedValuation, buildValuation()] });

  await pressButton('Try again');

  expect(await screen.findByText('$4.00')).toBeOnTheScreen();
});

it('retries a request that timed out', async () => {
  apiMock.onPost(VALUATION_URL).timeoutOnce();
  await renderResult();

  await pressButton('Try again');

  expect(await screen.findByText('$4.00')).toBeOnTheScreen();
});

it('prices the stamp when the connection returns', async () => {
  await renderResult({ isOnline: false });
  await screen.findByText('Checking prices needs a connection.');

  await setIsOnline(true);

  expect(await screen.findByText('$4.00')).toBeOnTheScreen();
});

it('shows the stored valuation without a subscription', async () => {
  apiMock.onGet(VALUATION_URL).reply(200, buildValuation());
  await renderResult({ subscription: { status: 'expired' } });

  expect(await screen.findByText('$4.00')).toBeOnTheScreen();
  expect(getRequestBodies('post', VALUATION_URL)).toEqual([]);
});

it('falls back to the stored valuation after status 402', async () => {
  apiMock.onPost(VALUATION_URL).reply(402, buildErrorBody('subscription_required'));
  apiMock.onGet(VALUATION_URL).reply(200, buildValuation());
  await renderResult();

  expect(await screen.findByText('$4.00')).toBeOnTheScreen();
});

it('prices the stamp after a purchase', async () => {
  apiMock.onGet(VALUATION_URL).reply(404, buildErrorBody('not_found'));
  apiMock.onPut('/subscription').reply(200, { subscription: buildSubscription() });
  await renderResult({ subscription: null });

  await pressButton('See plans');
  await screen.findByText('Annual');
  await pressButton('Subscribe');

  expect(await screen.findByText('$4.00')).toBeOnTheScreen();
});
