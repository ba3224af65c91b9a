import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { BackHeader, TitleHeader } from '@/components/ui/headers';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useScanQueueActions } from '@/contexts/scan-queue-context';
import { useServices } from '@/contexts/services-context';
import { useSession, useSessionToken, useSubscription } from '@/contexts/session-context';
import { listSamplePhotos } from '@/dev/dev-api';
import {
  getBillingScenario,
  recordPurchase,
  setBillingScenario,
  type BillingScenario,
} from '@/dev/fake-billing';
import { useStandIns } from '@/dev/use-stand-ins';
import type { SubscriptionStatus } from '@/services/api/generated';

const SAMPLE_PHOTO_PATH = 'dev/sample.jpg';
const SUBSCRIPTION_STATUSES: SubscriptionStatus[] = ['active', 'trialing', 'expired'];
const BILLING_SCENARIOS: BillingScenario[] = [
  'success',
  'free_trial',
  'cancelled',
  'failed',
  'unavailable',
  'unresponsive',
];

export function DevMenuScreen(): ReactElement {
  const standIns = useStandIns();

  return (
    <Screen header={<BackHeader />}>
      <TitleHeader overline="Not in release builds" title="Dev menu" />
      {standIns.length > 0 && (
        <Banner
          message="Results are sample data"
          detail={`Stand-ins in use: ${standIns.join(', ')}.`}
        />
      )}
      <SubscriptionOptions />
      <BillingScenarioOptions />
      <SamplePhotoList />
    </Screen>
  );
}

function SubscriptionOptions(): ReactElement {
  const { accountService } = useSession();
  const { subscription } = useSubscription();
  const { mutate, error } = useMutation({
    mutationFn: async (status: SubscriptionStatus) =>
      accountService.submitPurchase(await recordPurchase(subscription?.plan ?? 'annual', status)),
  });
  return (
    <OptionChips
      label="Subscription"
      options={SUBSCRIPTION_STATUSES}
      value={subscription?.status}
      onChange={mutate}
      error={error}
    />
  );
}

function BillingScenarioOptions(): ReactElement {
  const { data, refetch } = useQuery({
    queryKey: ['billing-scenario'],
    queryFn: getBillingScenario,
  });
  const { mutate, error } = useMutation({
    mutationFn: setBillingScenario,
    onSuccess: () => refetch(),
  });
  return (
    <OptionChips
      label="Store response"
      options={BILLING_SCENARIOS}
      value={data}
      onChange={mutate}
      error={error}
    />
  );
}

function SamplePhotoList(): ReactElement {
  const { apiUrl, fileStore } = useServices();
  const token = useSessionToken();
  const { reviewPhoto } = useScanQueueActions();
  const samples = useQuery({ queryKey: ['dev-samples'], queryFn: listSamplePhotos });
  const review = useMutation({
    mutationFn: async (file: string) => {
      // On a phone, the scan queue can copy only a local file.
      await fileStore.downloadFile(`${apiUrl}/dev/samples/${file}`, SAMPLE_PHOTO_PATH, { token });
      const uri = await fileStore.resolveUri(SAMPLE_PHOTO_PATH);
      if (uri) await reviewPhoto(uri);
    },
    onSuccess: () => router.dismissTo('/scan'),
  });

  return (
    <ListGroup title="Scan a sample photo" footnote={(samples.error ?? review.error)?.message}>
      {samples.data?.map(({ file, title }) => (
        <ListRow
          key={file}
          icon="image-outline"
          title={title}
          onPress={() => review.mutate(file)}
        />
      ))}
    </ListGroup>
  );
}

interface OptionChipsProps<Option> {
  label: string;
  options: Option[];
  value: Option | undefined;
  onChange: (option: Option) => void;
  error: Error | null;
}

function OptionChips<Option extends string>({
  label,
  options,
  value,
  onChange,
  error,
}: OptionChipsProps<Option>): ReactElement {
  return (
    <Field label={label} error={error?.message}>
      <View style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option}
            label={option.replace('_', ' ')}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
