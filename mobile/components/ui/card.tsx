import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  /** `row` has the tighter padding and radius of a list item. */
  variant?: 'card' | 'row';
  isSelected?: boolean;
  /** Makes the whole card a button. */
  onPress?: () => void;
  disabled?: boolean;
}

export function Card({
  variant = 'card',
  isSelected = false,
  onPress,
  disabled,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.surface, styles[variant], isSelected && styles.selected, style];
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    borderWidth: sizes.border,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surface,
  },
  card: { padding: spacing.md, borderRadius: radii.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.row,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
