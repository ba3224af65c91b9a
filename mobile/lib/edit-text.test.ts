import { describeFailedEdit } from '@/lib/edit-text';

const edit = { itemTitle: 'Posthorn', failure: 'superseded' };

it('lists every entered value of an edit whose item was purged', () => {
  const changes = { year: null, condition: 'mint', notes: 'Album 2' };

  expect(describeFailedEdit({ ...edit, failure: 'purged', changes }).detail.split('\n')).toEqual([
    'This stamp was deleted more than 30 days ago.',
    'Year: none',
    'Condition: Mint',
    'Notes: Album 2',
  ]);
});

it('says that a failed delete did not happen', () => {
  expect(describeFailedEdit({ ...edit, changes: { deleted: true } }).message).toBe(
    '“Posthorn” wasn’t deleted',
  );
});
