import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { IdentifiedResult } from '@/components/result/identified-result';
import { ResultSkeleton } from '@/components/result/result-skeleton';
import { BackHeader } from '@/components/ui/headers';
import { RequestErrorView } from '@/components/ui/request-error-view';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { useScan } from '@/hooks/use-scan';

export function ResultScreen(): ReactElement {
  const router = useRouter();
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  const { data: scan, error, refetch } = useScan(scanId);
  const identification = scan?.identification;
  const candidate = identification?.candidates[identification.selected_index];

  if (scan?.status === 'identified' && identification && candidate) {
    return (
      <IdentifiedResult
        key={scan.id}
        scan={scan}
        identification={identification}
        candidate={candidate}
      />
    );
  }

  function renderState(): ReactElement {
    if (!scan) {
      return error ? (
        <RequestErrorView title="Couldn’t load this scan" error={error} onRetry={refetch} />
      ) : (
        <ResultSkeleton />
      );
    }
    return scan.status === 'saved' ? (
      <StateView
        icon="checkmark"
        title="Saved"
        message="This stamp is in your collection."
        action={{ label: 'Open Collection', onPress: () => router.dismissTo('/collection') }}
      />
    ) : (
      <StateView
        icon="time-outline"
        title="Not identified yet"
        message="You can follow this scan, or retry it, under Recent."
        action={{ label: 'Open Recent', onPress: () => router.dismissTo('/recent') }}
      />
    );
  }

  return <Screen header={<BackHeader />}>{renderState()}</Screen>;
}
