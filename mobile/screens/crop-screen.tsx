import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CropEditor } from '@/components/crop/crop-editor';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/headers';
import { COLUMN_STYLE, ScreenFrame } from '@/components/ui/screen-frame';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { spacing } from '@/constants/theme';
import {
  useReviewedScan,
  useScanPhotoUri,
  useScanQueueActions,
} from '@/contexts/scan-queue-context';
import { useGoBack } from '@/hooks/use-go-back';
import { createFullCrop, rotateCrop } from '@/lib/crop';
import { describePhotoError } from '@/services/scans/scan-messages';
import type { LocalPhoto } from '@/services/scans/scan-record';

/** Crops the original photo of the scan under review. */
export function CropScreen(): ReactElement {
  const scan = useReviewedScan();
  return scan?.photo ? <CropForm scanId={scan.id} photo={scan.photo} /> : <Redirect href="/scan" />;
}

function CropForm({ scanId, photo }: { scanId: string; photo: LocalPhoto }): ReactElement {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const { recropScan } = useScanQueueActions();
  const originalUri = useScanPhotoUri(scanId, 'original');
  const [crop, setCrop] = useState(photo.crop);
  const recrop = useMutation({ mutationFn: () => recropScan(scanId, crop) });

  function applyCrop(): void {
    if (crop === photo.crop) goBack();
    else recrop.mutate(undefined, { onSuccess: goBack });
  }

  return (
    <ScreenFrame>
      <View style={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}>
        <SectionHeader
          title="Crop photo"
          trailing={<TextButton label="Cancel" disabled={recrop.isPending} onPress={goBack} />}
        />
        <CropEditor
          originalUri={originalUri}
          originalSize={photo.originalSize}
          crop={crop}
          onChange={setCrop}
        />
        {recrop.error ? (
          <Banner tone="error" message={describePhotoError(recrop.error)} />
        ) : (
          <Text variant="caption" align="center">
            Crop to just outside the perforations.
          </Text>
        )}
        <View style={styles.tools}>
          <TextButton label="Rotate" icon="reload-outline" onPress={() => setCrop(rotateCrop)} />
          <TextButton
            label="Whole photo"
            icon="expand-outline"
            onPress={() =>
              setCrop({ ...createFullCrop(photo.originalSize), rotation: crop.rotation })
            }
          />
        </View>
        <Button label="Done" isLoading={recrop.isPending} onPress={applyCrop} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, flex: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.md,
  },
});
