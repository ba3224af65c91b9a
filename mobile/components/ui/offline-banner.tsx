import type { ReactElement } from 'react';

import { Banner, type BannerProps } from './banner';

/** Being offline is not a fault, so every screen reports it in the `info` tone. */
export function OfflineBanner(props: Pick<BannerProps, 'message' | 'detail'>): ReactElement {
  return <Banner icon="cloud-offline-outline" {...props} />;
}
