import type { ReactElement } from 'react';

import { StateView } from '@/components/ui/state-view';
import { hasErrorCode } from '@/services/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';

interface RequestErrorViewProps {
  title: string;
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

/** The error state of a failed query. A missing resource offers no retry. */
export function RequestErrorView({
  title,
  error,
  onRetry,
  isCompact,
}: RequestErrorViewProps): ReactElement {
  const isRetryable = !hasErrorCode(error, 'not_found');
  return (
    <StateView
      tone="error"
      icon={hasErrorCode(error, 'offline') ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={title}
      message={getErrorMessage(error)}
      isCompact={isCompact}
      action={isRetryable ? { label: 'Try again', onPress: () => onRetry() } : undefined}
    />
  );
}
