import type { ReactElement } from 'react';

import { PhotoFrame, type PhotoFrameProps } from '@/components/ui/photo-frame';
import { usePhotoUri } from '@/hooks/use-photo-uri';

interface StampPhotoProps extends Omit<PhotoFrameProps, 'uri'> {
  imageKey: string;
}

/** A photo from the device's photo store. The `large` variant shows the thumbnail while it loads. */
export function StampPhoto({ imageKey, ...frameProps }: StampPhotoProps): ReactElement {
  const fullUri = usePhotoUri(frameProps.variant === 'large' ? imageKey : null, 'full');
  const thumbnailUri = usePhotoUri(imageKey, 'thumbnail');
  // A disk cache would keep a second copy that signing out does not delete.
  return <PhotoFrame uri={fullUri ?? thumbnailUri} cachePolicy="memory" {...frameProps} />;
}
