import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CropHandleView } from '@/components/crop/crop-handle-view';
import { CornerBrackets } from '@/components/scan/corner-brackets';
import { PhotoSurface } from '@/components/scan/photo-surface';
import { SelectionMask } from '@/components/scan/selection-mask';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { useAnimatedRectangle } from '@/hooks/use-animated-rectangle';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { CROP_HANDLES, describeCrop, dragCrop, type Crop, type CropDrag } from '@/lib/crop';
import {
  calculateFitScale,
  calculateHandleBounds,
  calculatePhotoBounds,
  calculateSelection,
} from '@/lib/crop-layout';
import {
  centerRectangle,
  rotateSize,
  scaleSize,
  toAbsoluteLayout,
  type Size,
} from '@/lib/geometry';

/** The image view's size relative to the editor; it stays sharp up to this magnification. */
const IMAGE_OVERSAMPLING = 2;

interface CropEditorProps {
  originalUri: string | null;
  originalSize: Size;
  crop: Crop;
  onChange: (crop: Crop) => void;
}

export function CropEditor(props: CropEditorProps): ReactElement {
  const { onLayout, ...editorSize } = useLayoutSize();
  return (
    <PhotoSurface testID="crop-editor" onLayout={onLayout}>
      {/* The key prevents an animation between bounds of different orientations. */}
      {editorSize.width > 0 && (
        <CropCanvas key={props.crop.rotation} editorSize={editorSize} {...props} />
      )}
    </PhotoSurface>
  );
}

function CropCanvas({
  originalUri,
  originalSize,
  crop,
  onChange,
  editorSize,
}: CropEditorProps & { editorSize: Size }): ReactElement {
  const styles = useStyles();
  const [activeDrag, setActiveDrag] = useState<CropDrag | null>(null);
  const bounds = useAnimatedRectangle(calculatePhotoBounds(crop, originalSize, editorSize));
  const scale = bounds.width / rotateSize(originalSize, crop.rotation).width;
  const visibleCrop = activeDrag ? dragCrop(crop, originalSize, activeDrag, scale) : crop;
  const selection = calculateSelection(visibleCrop, originalSize, bounds, scale);

  // expo-image decodes again whenever its view is resized, so a transform does the magnifying.
  const imageScale = IMAGE_OVERSAMPLING * calculateFitScale(originalSize, editorSize);
  const imageBounds = centerRectangle(scaleSize(originalSize, imageScale), {
    x: bounds.x + bounds.width / 2,
    y: bounds.y + bounds.height / 2,
  });
  const transform = [{ rotate: `${crop.rotation}deg` }, { scale: scale / imageScale }];

  function commitDrag(drag: CropDrag): void {
    setActiveDrag(null);
    onChange(dragCrop(crop, originalSize, drag, scale));
  }

  return (
    <>
      <Image
        source={originalUri}
        contentFit="contain"
        cachePolicy="none"
        style={[toAbsoluteLayout(imageBounds), { transform }]}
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
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: { borderWidth: sizes.border, borderColor: colors.onPhotoAccent },
}));
