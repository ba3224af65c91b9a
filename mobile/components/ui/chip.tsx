import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-selected={isSelected} style={[styles.target, style]} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={sizes.iconSmall} />}
        <Text
          variant="captionStrong"
          color={isSelected ? 'text' : 'textSecondary'}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.full,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1, paddingHorizontal: spacing.xxs / 2 },
}));
