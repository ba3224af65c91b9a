import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, buildErrorBody, getRequestBodies } from '@/test/api-mock';
import { buildItem } from '@/test/builders/item';
import { buildCandidate } from '@/test/builders/scan';
import { buildEstimate, buildValuation } from '@/test/builders/valuation';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl } from '@/test/render';
import { renderResult, VALUATION_URL } from '@/test/render-result';
import { selectOption } from '@/test/select-option';

jest.mock('expo-haptics');

const secondValuation = buildValuation({
  estimates: [buildEstimate({ id: 'estimate-2', median: '9.00' })],
});

/** Like the server, creates one item for the scan and returns it for every repeated request. */
function mockItemCreation(server, { isFirstResponseLost = false } = {}) {
  let item;
  apiMock.onPost(/^\/items$/).reply(({ data }) => {
    if (item) return [200, item];
    item = buildItem({ id: 'item-1', ...JSON.parse(data) });
    server.putItem(item);
    return isFirstResponseLost ? [504] : [200, item];
  });
}

async function openSaveForm({ isFirstResponseLost = false, ...options } = {}) {
  const { server } = await renderResult(options);
  mockItemCreation(server, { isFirstResponseLost });
  await screen.findByText(/eBay listings ·|No current market data/);
  await pressButton('Save to collection');
  return server;
}

async function saveAndGetRequestBody() {
  await pressButton('Save');
  await waitFor(() => expect(getCurrentUrl()).toBe('/stamps/item-1'));
  return getRequestBodies('post', '/items').at(-1);
}

function typeText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

it('saves the fields with the estimate on screen', async () => {
  await openSaveForm();
  await typeText('Quantity', '3');
  await typeText('Notes', 'Album 2 ');

  expect(await saveAndGetRequestBody()).toEqual({
    scan_id: 'scan-1',
    estimate_id: 'estimate-1',
    title: '2½c Numeral',
    condition: 'used',
    quantity: 3,
    notes: 'Album 2',
  });
});

it('previews the median times the quantity', async () => {
  await openSaveForm();

  await typeText('Quantity', '3');

  expect(screen.getByTestId('value-preview')).toHaveTextContent('3 × $4.00$12.00');
});

it.each(['0', '1200'])('does not save the quantity %s', async (text) => {
  await openSaveForm();
  await typeText('Quantity', text);

  await pressButton('Save');

  expect(await screen.findByText('Enter a quantity from 1 to 999.')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/items')).toEqual([]);
});

it('saves the estimate of the condition selected in the form', async () => {
  const estimates = [buildEstimate(), buildEstimate({ id: 'estimate-mint', condition: 'mint' })];
  await openSaveForm({ valuations: [buildValuation({ estimates })] });

  await selectOption('Mint');

  expect(await saveAndGetRequestBody()).toMatchObject({
    condition: 'mint',
    estimate_id: 'estimate-mint',
  });
});

it('saves the title and estimate of a selected alternative', async () => {
  const candidates = [buildCandidate(), buildCandidate({ issue_name: 'Reprint', confidence: 50 })];
  const { server } = await renderResult({
    candidates,
    valuations: [buildValuation(), secondValuation],
  });
  mockItemCreation(server);
  await screen.findByText('$4.00');
  await pressButton(/Reprint instead of Numeral/);
  await screen.findByText('$9.00');

  await pressButton('Save to collection');

  expect(await saveAndGetRequestBody()).toMatchObject({
    title: '2½c Reprint',
    estimate_id: 'estimate-2',
  });
});

it('saves without an estimate', async () => {
  await openSaveForm({ valuations: [buildValuation({ estimates: [] })] });

  expect(await saveAndGetRequestBody()).not.toHaveProperty('estimate_id');
});

it('saves the stored estimate without a subscription', async () => {
  apiMock.onGet(VALUATION_URL).reply(200, secondValuation);
  await openSaveForm({ subscription: { status: 'expired' } });

  expect(await saveAndGetRequestBody()).toMatchObject({ estimate_id: 'estimate-2' });
});

it('disables Save while the valuation is loading', async () => {
  apiMock.onPost(VALUATION_URL).reply(() => new Promise(() => {}));
  await renderResult();

  await pressButton('Save to collection');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('returns to the camera after "Save and scan next"', async () => {
  await openSaveForm();

  await pressButton('Save and scan next');

  expect(await screen.findByText('Saved “2½c Numeral”')).toBeOnTheScreen();
  expect(getCurrentUrl()).toBe('/scan');
});

it('requires a title', async () => {
  await openSaveForm();
  await typeText('Title', ' ');

  await pressButton('Save');

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/items')).toEqual([]);
});

it('keeps the notes when saving fails', async () => {
  apiMock.onPost('/items').replyOnce(500, buildErrorBody('internal_error'));
  await openSaveForm();
  await typeText('Notes', 'Album 2');

  await pressButton('Save');

  await screen.findByText('Couldn’t save this stamp');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Album 2');
});

it('applies notes that were typed after a lost response', async () => {
  const server = await openSaveForm({ isFirstResponseLost: true });
  await pressButton('Save');
  await screen.findByText('Couldn’t save this stamp');
  await typeText('Notes', 'Album 2');

  await pressButton('Save');

  await waitFor(() => expect(server.getItem('item-1').notes).toBe('Album 2'));
});

it('keeps the notes with which another device has saved the scan', async () => {
  const server = await openSaveForm();
  server.putItem(buildItem({ id: 'item-1', notes: 'From the tablet' }));
  apiMock.onPost(/^\/items$/).reply(200, server.getItem('item-1'));
  await typeText('Quantity', '3');

  await pressButton('Save');

  await waitFor(() =>
    expect(server.getItem('item-1')).toMatchObject({ quantity: 3, notes: 'From the tablet' }),
  );
});

it('prices again when the server rejects the estimate', async () => {
  apiMock.onPost('/items').replyOnce(409, buildErrorBody('estimate_mismatch'));
  await openSaveForm({ valuations: [buildValuation(), secondValuation] });

  await pressButton('Save');
  await screen.findByText('1 × $9.00');

  expect(await saveAndGetRequestBody()).toMatchObject({ estimate_id: 'estimate-2' });
});

it('asks before closing the form discards the notes', async () => {
  await openSaveForm();
  await typeText('Notes', 'Album 2');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Album 2');
});

it('keeps the condition selected in the form after it closes', async () => {
  await openSaveForm();
  await selectOption('Damaged');

  await pressButton('Close');

  expect(screen.queryByLabelText('Notes')).toBeNull();
  expect(screen.getByRole('radio', { name: 'Damaged' })).toBeChecked();
});

it('counts the copies that the collection already has', async () => {
  const items = [buildItem({ quantity: 2 }), buildItem(), buildItem({ country: 'Belgium' })];
  await openSaveForm({ items });

  expect(screen.getByText(/You have 3 copies/)).toBeOnTheScreen();
});

it('shows no duplicate notice for a new stamp', async () => {
  await openSaveForm({ items: [buildItem({ catalogue_hint: 'Scott 36' })] });

  expect(screen.queryByText('Already in your collection')).toBeNull();
});
