import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

import { Icon } from './icon';
import { Touchable } from './touchable';

export interface PhotoFrameProps {
  /** A placeholder icon shows while this is missing or fails to load. */
  uri: string | null | undefined;
  /** The accessible name; without it the photo is decorative. */
  label?: string;
  /** `thumbnail` is `sizes.thumbnail` square; `large` takes its size from `style`. */
  variant?: 'thumbnail' | 'large';
  /** Makes the frame a button. */
  onPress?: () => void;
  cachePolicy?: ImageProps['cachePolicy'];
  style?: StyleProp<ViewStyle>;
  /** Overlays, positioned absolutely by the caller. */
  children?: ReactNode;
}

/** Shows a whole photo, uncropped, on black. */
export function PhotoFrame({
  uri,
  label,
  variant = 'thumbnail',
  onPress,
  cachePolicy,
  style,
  children,
}: PhotoFrameProps): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const frameStyle = [styles.frame, styles[variant], style];
  const imageLabel = onPress ? undefined : label;

  const content = (
    <>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          recyclingKey={variant === 'thumbnail' ? uri : undefined}
          contentFit="contain"
          cachePolicy={cachePolicy}
          accessible={imageLabel !== undefined}
          accessibilityLabel={imageLabel}
          onError={() => setFailedUri(uri)}
          style={styles.image}
        />
      ) : (
        <View style={styles.placeholder}>
          <Icon name="image-outline" size={sizes.iconLarge} color="onPhotoAccent" />
        </View>
      )}
      {children}
    </>
  );

  return onPress ? (
    <Touchable
      accessibilityLabel={label}
      accessibilityIgnoresInvertColors
      onPress={onPress}
      style={frameStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View accessibilityIgnoresInvertColors style={frameStyle}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.photoBackground,
  },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    padding: spacing.xxs,
    borderRadius: radii.small,
  },
  large: { padding: spacing.xs, borderRadius: radii.card },
  image: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: opacities.disabled,
  },
}));
