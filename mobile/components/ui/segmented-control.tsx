import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { Text } from './text';
import { Touchable } from './touchable';

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A radio group. Segments wrap onto further lines when their labels do not fit on one. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const hasTwoColumns = useHasLargeText() && options.length % 2 === 0;
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label} style={[styles.group, style]}>
      <View style={styles.outline} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.accessibilityLabel}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => {
              if (!isSelected) onChange(option.value);
            }}
            style={[styles.target, hasTwoColumns && styles.halfWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="captionStrong" color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.sheet,
  },
  target: { flexGrow: 1, padding: spacing.xxs },
  halfWidth: { minWidth: '50%' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.sheet - spacing.xxs,
    // Clipping keeps the radius on Android when the background color is set after mounting.
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.selection },
}));
