import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '@/components/ui/banner';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { useIsOnline } from '@/contexts/connectivity-context';
import type { CheckoutOutcome } from '@/hooks/use-checkout';

const BANNERS: Record<CheckoutOutcome, BannerProps | null> = {
  subscribed: null,
  cancelled: { message: 'Purchase cancelled', detail: 'You haven’t been charged.' },
  failed: {
    tone: 'error',
    message: 'The purchase didn’t go through',
    detail: 'Check your payment method and try again.',
  },
  unavailable: {
    tone: 'error',
    message: 'The store isn’t available right now',
    detail: 'You haven’t been charged. Try again later.',
  },
  unconfirmed: {
    tone: 'warning',
    message: 'We couldn’t confirm your purchase yet',
    detail: 'Tap Restore to retry. You won’t pay twice.',
  },
  nothing_to_restore: {
    message: 'Nothing to restore',
    detail: 'This store account has no subscription.',
  },
  restore_failed: {
    tone: 'error',
    message: 'Couldn’t check your purchases',
    detail: 'The store didn’t respond. Try again later.',
  },
};

export function CheckoutBanner({ outcome }: { outcome?: CheckoutOutcome }): ReactElement | null {
  const isOnline = useIsOnline();
  if (!outcome) {
    return isOnline ? null : <OfflineBanner message="Subscribing needs a connection" />;
  }
  const bannerProps = BANNERS[outcome];
  return bannerProps ? <Banner {...bannerProps} /> : null;
}
