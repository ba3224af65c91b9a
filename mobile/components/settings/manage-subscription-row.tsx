import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { useToast } from '@/contexts/toast-context';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function ManageSubscriptionRow(): ReactElement {
  const showToast = useToast();

  // The system hands this URL to the store's app; the in-app browser would not.
  function openStore(): void {
    Linking.openURL(SUBSCRIPTIONS_URL).catch(() =>
      showToast('The store can’t be opened. Look for Subscriptions in its app.', { tone: 'error' }),
    );
  }

  return <ListRow icon="card-outline" title="Manage subscription" onPress={openStore} />;
}
