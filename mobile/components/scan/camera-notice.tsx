import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabeledProgress } from '@/components/scan/labeled-progress';
import type { Action } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { StateView } from '@/components/ui/state-view';
import { TextButton } from '@/components/ui/text-button';
import { spacing } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import type { PhotoInput } from '@/hooks/use-photo-input';

interface CameraNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: 'error';
  action: Action;
  secondaryAction?: Action;
  photoInput: PhotoInput;
}

/** Replaces the camera when it cannot run, and offers import instead. */
export function CameraNotice({
  photoInput,
  action,
  secondaryAction,
  ...stateProps
}: CameraNoticeProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.container}>
      <StateView
        {...stateProps}
        action={{ ...action, variant: 'primary' }}
        isCompact={isShortScreen}
        style={styles.state}
      />
      <View style={styles.alternatives}>
        {secondaryAction && <TextButton {...secondaryAction} />}
        <TextButton
          label="Import photos"
          icon="images-outline"
          isLoading={photoInput.activeSource === 'library'}
          onPress={photoInput.importPhotos}
        />
      </View>
      {photoInput.importProgress && (
        <LabeledProgress label="Preparing photos" {...photoInput.importProgress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  state: { flexGrow: 0, paddingVertical: 0 },
  alternatives: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
