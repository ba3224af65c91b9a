import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { CONDITIONS } from '@/lib/stamp-schema';
import { CONDITION_LABELS } from '@/lib/stamp-text';
import type { Condition } from '@/services/api/generated';

const OPTIONS = CONDITIONS.map((value) => ({ value, label: CONDITION_LABELS[value] }));

interface ConditionSelectorProps {
  value: Condition;
  onChange: (condition: Condition) => void;
}

export function ConditionSelector({ value, onChange }: ConditionSelectorProps): ReactElement {
  return <SegmentedControl label="Condition" options={OPTIONS} value={value} onChange={onChange} />;
}
