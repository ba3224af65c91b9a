import type { ItemChanges } from '@/lib/item-edits';
import { CONDITION_LABELS, STAMP_FIELD_LABELS } from '@/lib/stamp-text';
import type { FailedEdit } from '@/services/collection/edit-queue';

const FIELD_LABELS: [Exclude<keyof ItemChanges, 'deleted'>, string][] = [
  ['title', 'Title'],
  ...STAMP_FIELD_LABELS,
  ['condition', 'Condition'],
  ['quantity', 'Quantity'],
  ['notes', 'Notes'],
];

const FAILURE_REASONS: Record<FailedEdit['failure'], string> = {
  superseded: 'This stamp was changed more recently on another device.',
  rejected: 'Perfora couldn’t accept it.',
  purged: 'This stamp was deleted more than 30 days ago.',
};

function describeChanges(changes: ItemChanges): string[] {
  const values = {
    ...changes,
    condition: changes.condition && CONDITION_LABELS[changes.condition],
  };
  return FIELD_LABELS.filter(([field]) => field in changes).map(
    ([field, label]) => `${label}: ${values[field] || 'none'}`,
  );
}

/** The detail repeats what the user entered, because the edit is its only copy. */
export function describeFailedEdit(edit: FailedEdit): { message: string; detail: string } {
  return {
    message: edit.changes.deleted
      ? `“${edit.itemTitle}” wasn’t deleted`
      : `Your change to “${edit.itemTitle}” wasn’t saved`,
    detail: [FAILURE_REASONS[edit.failure], ...describeChanges(edit.changes)].join('\n'),
  };
}
