import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ManageSubscriptionRow } from '@/components/settings/manage-subscription-row';
import { Badge } from '@/components/ui/badge';
import { BrandMark } from '@/components/ui/brand-mark';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useAccount, useSubscription } from '@/contexts/session-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { summarizeSubscription } from '@/lib/subscription-summary';

export function MembershipGroup(): ReactElement {
  const router = useRouter();
  const hasLargeText = useHasLargeText();
  const { email } = useAccount();
  const { subscription, isSubscribed } = useSubscription();
  const summary = subscription && summarizeSubscription(subscription);

  return (
    <ListGroup>
      <View accessible style={styles.account}>
        {!hasLargeText && <BrandMark size={sizes.touchTarget} />}
        <View style={styles.details}>
          <Text variant="rowTitle">{email ?? 'Signed in with Apple'}</Text>
          <View style={styles.status}>
            <Text variant="caption" style={styles.text}>
              {summary?.detail ?? 'No subscription'}
            </Text>
            {summary && <Badge {...summary.badge} />}
          </View>
        </View>
      </View>
      {!isSubscribed && (
        <ListRow
          icon="sparkles-outline"
          title="See plans"
          subtitle="Identify stamps, refresh values and chat"
          onPress={() => router.navigate('/paywall')}
        />
      )}
      {subscription && <ManageSubscriptionRow />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  details: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
  text: { flexShrink: 1 },
});
