import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';

import type { ButtonProps } from './button';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

interface TextButtonProps extends Omit<ButtonProps, 'variant'> {
  color?: ColorName;
}

export function TextButton({
  label,
  icon,
  color = 'accent',
  style,
  ...touchableProps
}: TextButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      {touchableProps.isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A small underlined link to a page outside the app. */
export function TextLink({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return (
    <Touchable accessibilityRole="link" onPress={onPress} style={styles.button}>
      <Text variant="caption" style={styles.link}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
