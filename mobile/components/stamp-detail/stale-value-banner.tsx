import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/contexts/connectivity-context';
import { hasStaleValue } from '@/lib/collection-value';
import { formatAge } from '@/lib/dates';
import type { Item } from '@/services/api/generated';

interface StaleValueBannerProps {
  item: Item;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Explains why a priced item needs a refresh; renders nothing for a current value. */
export function StaleValueBanner({
  item,
  isRefreshing,
  onRefresh,
}: StaleValueBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const [now] = useState(Date.now);
  if (item.last_priced_at === null || !hasStaleValue(item, now)) return null;

  const action = isOnline
    ? { label: 'Refresh now', isLoading: isRefreshing, onPress: onRefresh }
    : undefined;
  return item.is_value_outdated ? (
    <Banner
      tone="warning"
      message="Out of date"
      detail="Priced before you changed the details."
      action={action}
    />
  ) : (
    <Banner
      icon="time-outline"
      message={`Last priced ${formatAge(item.last_priced_at, now)}`}
      action={action}
    />
  );
}
