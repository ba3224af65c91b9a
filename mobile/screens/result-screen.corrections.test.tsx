import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, buildErrorBody, getRequestBodies } from '@/test/api-mock';
import { buildCandidate, buildIdentification, buildScan } from '@/test/builders/scan';
import { buildEstimate, buildValuation } from '@/test/builders/valuation';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl } from '@/test/render';
import { renderResult, SCAN_URL, VALUATION_URL } from '@/test/render-result';

const ALTERNATIVE_NAME = /1894 instead of 1876/;
const candidates = [buildCandidate(), buildCandidate({ year: 1894, confidence: 55 })];
const valuations = ['4.00', '9.00', '5.00'].map((median) =>
  buildValuation({ estimates: [buildEstimate({ median })] }),
);

async function renderPricedResult() {
  await renderResult({ candidates, valuations });
  await screen.findByText('$4.00');
}

async function typeYear(year) {
  await pressButton('Correct details');
  await fireEvent.changeText(screen.getByLabelText('Year'), year);
}

describe('selecting an alternative', () => {
  it('stores its index and prices it', async () => {
    await renderPricedResult();

    await pressButton(ALTERNATIVE_NAME);

    expect(await screen.findByText('$9.00')).toBeOnTheScreen();
    expect(getRequestBodies('patch', SCAN_URL)).toEqual([{ selected_index: 1 }]);
  });

  it('removes the previous price before the server responds', async () => {
    apiMock.onPatch(SCAN_URL).reply(() => new Promise(() => {}));
    await renderPricedResult();

    await pressButton(ALTERNATIVE_NAME);

    await screen.findByLabelText('Checking eBay prices');
    expect(screen.queryByText('$4.00')).toBeNull();
  });

  it('does not restore the previous price when pricing fails', async () => {
    apiMock.onPost(VALUATION_URL).replyOnce(200, valuations[0]);
    apiMock.onPost(VALUATION_URL).timeoutOnce();
    await renderPricedResult();

    await pressButton(ALTERNATIVE_NAME);

    await screen.findByText('No current market data');
    expect(screen.queryByText('$4.00')).toBeNull();
  });

  it('prices the best match again when it is reselected', async () => {
    await renderPricedResult();
    await pressButton(ALTERNATIVE_NAME);
    await screen.findByText('$9.00');

    await pressButton(/1876 instead of 1894/);

    expect(await screen.findByText('$5.00')).toBeOnTheScreen();
  });

  it('shows the selection of the server after a lost response', async () => {
    for (const selected_index of [0, 1]) {
      const identification = buildIdentification({ candidates, selected_index });
      apiMock.onGet(SCAN_URL).replyOnce(200, buildScan({ identification }));
    }
    apiMock.onPatch(SCAN_URL).timeoutOnce();
    await renderPricedResult();

    await pressButton(ALTERNATIVE_NAME);

    expect(await screen.findByText(/^Netherlands · 1894/)).toBeOnTheScreen();
  });
});

describe('correcting a field', () => {
  it('stores the correction and prices it', async () => {
    await renderPricedResult();
    await typeYear('1880');

    await pressButton('Apply corrections');

    expect(await screen.findByText('$9.00')).toBeOnTheScreen();
    expect(getRequestBodies('patch', SCAN_URL)).toEqual([
      { correction: expect.objectContaining({ country: 'Netherlands', year: 1880 }) },
    ]);
  });

  it('blocks saving until the correction is applied', async () => {
    await renderPricedResult();

    await typeYear('1880');

    expect(screen.queryByText('Save to collection')).toBeNull();
  });

  it('rejects a year out of range', async () => {
    await renderPricedResult();
    await typeYear('1700');

    await pressButton('Apply corrections');

    expect(await screen.findByText(/Enter a year from 1840/)).toBeOnTheScreen();
    expect(getRequestBodies('patch', SCAN_URL)).toEqual([]);
  });

  it('keeps the text when the request fails', async () => {
    apiMock.onPatch(SCAN_URL).reply(500, buildErrorBody('internal_error'));
    await renderPricedResult();
    await typeYear('1880');

    await pressButton('Apply corrections');

    await screen.findByText(/Perfora is having trouble/);
    expect(screen.getByLabelText('Year')).toHaveDisplayValue('1880');
  });

  it.each([/^Back/, 'Cancel', ALTERNATIVE_NAME])(
    'asks before %s discards the text',
    async (name) => {
      await renderPricedResult();
      await typeYear('1880');

      await pressButton(name);
      await pressButton('Keep editing');

      expect(screen.getByLabelText('Year')).toHaveDisplayValue('1880');
    },
  );

  it('closes the screen when discarding is confirmed', async () => {
    await renderPricedResult();
    await typeYear('1880');

    await pressButton(/^Back/);
    await pressButton('Discard');

    expect(getCurrentUrl()).toBe('/');
  });
});

it('applies the catalogue number that sellers use', async () => {
  const suggestion = buildValuation({ estimates: [], suggested_catalogue_hint: 'Scott 233' });
  await renderResult({ valuations: [suggestion, buildValuation()] });
  await screen.findByText('Sellers list this as Scott 233');

  await pressButton('Use it');

  expect(await screen.findByText('$4.00')).toBeOnTheScreen();
  expect(screen.getByText('Catalogue hint: Scott 233')).toBeOnTheScreen();
});
