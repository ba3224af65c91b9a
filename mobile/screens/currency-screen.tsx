import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CurrencyList } from '@/components/settings/currency-list';
import { BackHeader, TitleHeader } from '@/components/ui/headers';
import { ListGroup } from '@/components/ui/list-group';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { RequestErrorView } from '@/components/ui/request-error-view';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { StateView } from '@/components/ui/state-view';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useAccount } from '@/contexts/session-context';
import { searchCurrencies } from '@/lib/currencies';
import { listCurrencies } from '@/services/api/generated';

const SKELETON_ROW_COUNT = 8;

function CurrencyResults({ searchText }: { searchText: string }): ReactElement {
  const isOnline = useIsOnline();
  const { currency } = useAccount();
  const {
    data: codes,
    error,
    refetch,
  } = useQuery({
    queryKey: ['currencies'],
    queryFn: ({ signal }) => listCurrencies({ signal }),
    enabled: isOnline,
  });

  if (isOnline && !codes) {
    return error ? (
      <RequestErrorView
        isCompact
        title="Couldn’t load the currencies"
        error={error}
        onRetry={refetch}
      />
    ) : (
      <SkeletonGroup label="Loading currencies">
        <ListGroup>
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
            <Skeleton
              key={index}
              width={index % 2 === 0 ? '45%' : '60%'}
              style={styles.skeletonRow}
            />
          ))}
        </ListGroup>
      </SkeletonGroup>
    );
  }

  const matchingCodes = searchCurrencies(codes ?? [currency], searchText);
  return matchingCodes.length > 0 ? (
    <CurrencyList codes={matchingCodes} />
  ) : (
    <StateView
      isCompact
      icon="search-outline"
      title="No matching currency"
      message="Search by name or by code, such as euro or EUR. Only currencies with a daily exchange rate are offered."
      style={styles.aboveKeyboard}
    />
  );
}

export function CurrencyScreen(): ReactElement {
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen header={<BackHeader />}>
      <TitleHeader
        title="Currency"
        subtitle="Each value is converted at the rate of the day it was priced."
      />
      {isOnline ? (
        <SearchField label="Search currencies" value={searchText} onChangeText={setSearchText} />
      ) : (
        <OfflineBanner message="Changing currency needs a connection" />
      )}
      <CurrencyResults searchText={isOnline ? searchText : ''} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { marginHorizontal: spacing.sm, marginVertical: spacing.lg },
  aboveKeyboard: { flexGrow: 0 },
});
