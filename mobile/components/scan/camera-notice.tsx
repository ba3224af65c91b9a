import type { ReactElement } from 'react';

import { LabeledProgress } from '@/components/scan/labeled-progress';
import type { Action } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { StateView } from '@/components/ui/state-view';
import type { PhotoIntake } from '@/hooks/use-photo-intake';

interface CameraNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  action: Action;
  intake: PhotoIntake;
}

/** Replaces the camera when it cannot run, and offers import instead. */
export function CameraNotice({ intake, ...stateProps }: CameraNoticeProps): ReactElement {
  return (
    <>
      <StateView
        {...stateProps}
        secondaryAction={{
          label: 'Import photos',
          icon: 'images-outline',
          isLoading: intake.activeSource === 'library',
          onPress: intake.importPhotos,
        }}
      />
      {intake.importProgress && (
        <LabeledProgress label="Preparing photos" {...intake.importProgress} />
      )}
    </>
  );
}
