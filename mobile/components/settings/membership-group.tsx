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
import { summarizeSubscription } from '@/lib/subscription-summary';

export function MembershipGroup(): ReactElement {
  const router = useRouter();
  const { email } = useAccount();
  const { subscription, isSubscribed } = useSubscription();
  const summary = subscription && summarizeSubscription(subscription);

  return (
    <ListGroup>
      <View accessible style={styles.account}>
        <BrandMark size={sizes.touchTarget} />
        <View style={styles.details}>
          <View style={styles.text}>
            <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
              {email ?? 'Signed in with Apple'}
            </Text>
            <Text variant="caption">{summary?.detail ?? 'No subscription'}</Text>
          </View>
          {summary && <Badge {...summary.badge} />}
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
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
  text: { flexShrink: 1 },
});
