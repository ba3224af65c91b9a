import type { ReactElement } from 'react';

import { radii, sizes, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Touchable, type TouchableProps } from './touchable';

/** `overlay` is for a button on top of a photo. */
type IconButtonVariant = 'plain' | 'outlined' | 'filled' | 'overlay';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'accent',
  outlined: 'accent',
  filled: 'onPrimary',
  overlay: 'onPhoto',
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: IconButtonVariant;
  color?: ColorName;
  /** The button's diameter. */
  size?: number;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  size = sizes.touchTarget,
  iconSize = size / 2,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
      {...touchableProps}
    >
      {touchableProps.isLoading ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={iconSize} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  plain: {},
  outlined: { borderWidth: sizes.border, borderColor: colors.border },
  filled: { backgroundColor: colors.primary },
  overlay: { backgroundColor: colors.photoOverlay },
}));
