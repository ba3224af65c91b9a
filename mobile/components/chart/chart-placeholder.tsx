import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { sizes, spacing, type ColorName } from '@/constants/theme';

interface ChartPlaceholderProps {
  icon: IconName;
  iconColor?: ColorName;
  message: string;
  height: number;
  action?: Action;
}

/** Fills a chart's space with the reason that there is nothing to plot. */
export function ChartPlaceholder({
  icon,
  iconColor,
  message,
  height,
  action,
}: ChartPlaceholderProps): ReactElement {
  return (
    <View style={[styles.placeholder, { minHeight: height }]}>
      <Icon name={icon} color={iconColor} size={sizes.iconLarge} />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
