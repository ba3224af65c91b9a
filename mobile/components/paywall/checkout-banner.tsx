import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import type { CheckoutOutcome } from '@/hooks/use-checkout';

type CheckoutStatus = CheckoutOutcome | 'offline';

const BANNERS: Record<CheckoutStatus, ComponentProps<typeof Banner> | null> = {
  subscribed: null,
  offline: { icon: 'cloud-offline-outline', message: 'Subscribing needs a connection' },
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
    detail: 'This store account has no active Perfora subscription.',
  },
  restore_failed: {
    tone: 'error',
    message: 'Couldn’t check your purchases',
    detail: 'The store didn’t respond. Try again later.',
  },
};

export function CheckoutBanner({ status }: { status?: CheckoutStatus }): ReactElement | null {
  const bannerProps = status && BANNERS[status];
  return bannerProps ? <Banner {...bannerProps} /> : null;
}
