import type { ReactElement } from 'react';

import { radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'accent',
  destructive: 'background',
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
}

/** A button described as data, for components that lay it out themselves. */
export type Action = Pick<ButtonProps, 'label' | 'icon' | 'disabled' | 'isLoading'> & {
  onPress: () => void;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      {touchableProps.isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: sizes.border, borderColor: colors.borderStrong },
  destructive: { backgroundColor: colors.error },
  label: { flexShrink: 1 },
}));
