import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities, sizes } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Ignores presses without the disabled opacity. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: button role, minimum target size, pressed and disabled opacity. */
export function Touchable({
  disabled,
  isLoading = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
