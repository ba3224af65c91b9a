import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import { getConfidenceLevel, type ConfidenceLevel } from '@/lib/candidates';
import type { Candidate } from '@/services/api/generated';

const APPEARANCES: Record<ConfidenceLevel, { tone: Tone; icon: IconName }> = {
  high: { tone: 'success', icon: 'checkmark-circle' },
  medium: { tone: 'accent', icon: 'help-circle' },
  low: { tone: 'warning', icon: 'alert-circle' },
  corrected: { tone: 'accentSecondary', icon: 'create' },
};

export function ConfidenceBadge({ candidate }: { candidate: Candidate }): ReactElement {
  const level = getConfidenceLevel(candidate);
  const label = level === 'corrected' ? 'Corrected by you' : `${candidate.confidence}% confidence`;
  return <Badge label={label} {...APPEARANCES[level]} />;
}
