import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CropHandleView } from '@/components/crop/crop-handle-view';
import { CornerBrackets } from '@/components/scan/corner-brackets';
import { PhotoSurface } from '@/components/scan/photo-surface';
import { SelectionMask } from '@/components/scan/selection-mask';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { useLayoutSize } from '@/hooks/use-layout-size';
import {
  calculateCropLayout,
  calculateHandleBounds,
  CROP_HANDLES,
  describeCrop,
  dragCrop,
  type Crop,
  type CropDrag,
} from '@/lib/crop';
import { toAbsoluteLayout, type Size } from '@/lib/geometry';

const EDITOR_PADDING = spacing.xl;

interface CropEditorProps {
  originalUri: string | null;
  originalSize: Size;
  crop: Crop;
  onChange: (crop: Crop) => void;
}

export function CropEditor({
  originalUri,
  originalSize,
  crop,
  onChange,
}: CropEditorProps): ReactElement {
  const styles = useStyles();
  const { onLayout, ...editorSize } = useLayoutSize();
  const [activeDrag, setActiveDrag] = useState<CropDrag | null>(null);

  const { scale, photo } = calculateCropLayout(crop, originalSize, editorSize, EDITOR_PADDING);
  const visibleCrop = activeDrag ? dragCrop(crop, originalSize, activeDrag, scale) : crop;
  const { selection } = calculateCropLayout(visibleCrop, originalSize, editorSize, EDITOR_PADDING);

  function commitDrag(drag: CropDrag): void {
    setActiveDrag(null);
    onChange(dragCrop(crop, originalSize, drag, scale));
  }

  return (
    <PhotoSurface testID="crop-editor" onLayout={onLayout}>
      {scale > 0 && (
        <>
          <Image
            source={originalUri}
            contentFit="contain"
            cachePolicy="none"
            style={[toAbsoluteLayout(photo), { transform: [{ rotate: `${crop.rotation}deg` }] }]}
          />
          <SelectionMask selection={selection} />
          <View style={[styles.outline, toAbsoluteLayout(selection)]} />
          <CornerBrackets bounds={selection} armLength={spacing.lg} />
          {CROP_HANDLES.map((handle) => (
            <CropHandleView
              key={handle}
              handle={handle}
              bounds={calculateHandleBounds(handle, selection)}
              valueText={describeCrop(crop, originalSize)}
              onDragUpdate={setActiveDrag}
              onDragEnd={commitDrag}
            />
          ))}
        </>
      )}
    </PhotoSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: { borderWidth: sizes.border, borderColor: colors.onPhotoAccent },
}));
