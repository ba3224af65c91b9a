import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/test/api-mock';
import { buildItem } from '@/test/builders/item';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl, returnToForeground, setIsOnline } from '@/test/render';
import { renderWithCollection } from '@/test/render-collection';
import { selectOption } from '@/test/select-option';

import { EditStampScreen } from './edit-stamp-screen';

const item = buildItem();

function renderEditScreen(options = {}) {
  return renderWithCollection(<EditStampScreen />, {
    items: [item],
    route: 'stamps/[itemId]/edit',
    url: `/stamps/${item.id}/edit`,
    ...options,
  });
}

async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await fireEvent.changeText(input, text);
  await fireEvent(input, 'blur');
}

async function waitForSentChanges() {
  await waitFor(() => expect(apiMock.history.put).toHaveLength(1));
  const { updated_at, ...changes } = JSON.parse(apiMock.history.put[0].data);
  return changes;
}

it.each([
  { label: 'Title', text: ' Violet numeral ', expected: { title: 'Violet numeral' } },
  { label: 'Quantity', text: '12', expected: { quantity: 12 } },
  { label: 'Notes', text: 'Album 2', expected: { notes: 'Album 2' } },
  { label: 'Country', text: 'Suriname', expected: { country: 'Suriname' } },
  { label: 'Year', text: '', expected: { year: null } },
  { label: 'Denomination', text: '1c', expected: { denomination: '1c' } },
  { label: 'Issue name', text: 'Cijfer', expected: { issue_name: 'Cijfer' } },
  { label: 'Colour', text: 'green', expected: { colour: 'green' } },
  { label: 'Catalogue hint', text: '', expected: { catalogue_hint: null } },
])('sends only the edited field $label', async ({ label, text, expected }) => {
  await renderEditScreen();
  await enterText(label, text);

  await pressButton('Save changes');

  expect(await waitForSentChanges()).toEqual(expected);
});

it('sends a changed condition', async () => {
  await renderEditScreen();
  await selectOption('Mint');

  await pressButton('Save changes');

  expect(await waitForSentChanges()).toEqual({ condition: 'mint' });
});

it('previews the value of the new quantity', async () => {
  await renderEditScreen();

  await enterText('Quantity', '3');

  expect(screen.getByText('$12.00')).toBeOnTheScreen();
});

it('previews no value for another condition', async () => {
  await renderEditScreen();

  await selectOption('Mint');

  expect(screen.queryByTestId('value-preview')).not.toBeOnTheScreen();
});

it('closes after saving', async () => {
  await renderEditScreen();
  await enterText('Notes', 'Album 2');

  await pressButton('Save changes');

  await waitFor(() => expect(getCurrentUrl()).toBe('/'));
});

it.each([
  { label: 'Title', text: '  ', expectedError: 'Enter a title.' },
  { label: 'Year', text: '1839', expectedError: /^Enter a year from 1840/ },
])('shows the error of an invalid $label on blur', async ({ label, text, expectedError }) => {
  await renderEditScreen();

  await enterText(label, text);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('sends nothing while a field is invalid', async () => {
  await renderEditScreen();
  await enterText('Title', '');

  await pressButton('Save changes');

  expect(apiMock.history.put).toEqual([]);
});

it('keeps notes that another device edited while the form was open', async () => {
  const { server } = await renderEditScreen();
  await enterText('Quantity', '2');
  server.putItem({ ...item, notes: 'From the tablet' });
  await returnToForeground();

  await pressButton('Save changes');

  await waitFor(() =>
    expect(server.getItem(item.id)).toMatchObject({ quantity: 2, notes: 'From the tablet' }),
  );
});

it('sends an offline edit after reconnecting', async () => {
  const { server } = await renderEditScreen({ isOnline: false });
  await enterText('Notes', 'Album 2');
  await pressButton('Save changes');

  await setIsOnline(true);

  await waitFor(() => expect(server.getItem(item.id).notes).toBe('Album 2'));
});

it('keeps typed text when the user cancels going back', async () => {
  await renderEditScreen();
  await enterText('Notes', 'Album 2');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Album 2');
});

it('closes when the user discards typed text', async () => {
  await renderEditScreen();
  await enterText('Notes', 'Album 2');
  await pressButton('Back');

  await pressButton('Discard');

  expect(getCurrentUrl()).toBe('/');
});

it('restores an item that another device deleted while the form was open', async () => {
  const { server } = await renderEditScreen();
  await enterText('Notes', 'Album 2');
  server.putItem({ ...item, deleted: true });
  await returnToForeground();

  await pressButton('Restore and save');

  await waitFor(() =>
    expect(server.getItem(item.id)).toMatchObject({ deleted: false, notes: 'Album 2' }),
  );
});
