import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useAnnouncement } from '@/hooks/use-announcement';

import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { TextButton } from './text-button';

type BannerTone = 'info' | 'success' | 'warning' | 'error';

const APPEARANCES: Record<BannerTone, { color: Tone; defaultIcon: IconName }> = {
  info: { color: 'accent', defaultIcon: 'information-circle-outline' },
  success: { color: 'success', defaultIcon: 'checkmark-circle-outline' },
  warning: { color: 'warning', defaultIcon: 'warning-outline' },
  error: { color: 'error', defaultIcon: 'alert-circle-outline' },
};

export interface BannerProps {
  message: string;
  /** A second, quieter line. */
  detail?: string;
  tone?: BannerTone;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  detail,
  tone = 'info',
  icon,
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { color, defaultIcon } = APPEARANCES[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${color}Tint`] }, style]}>
      <Icon name={icon ?? defaultIcon} color={color} />
      <View style={styles.content}>
        <View accessible accessibilityRole="alert" style={styles.message}>
          <Text variant="captionStrong">{message}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        {action && <TextButton {...action} style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          color="textSecondary"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

// Negative margins let the 44-point targets overlap the padding instead of enlarging the banner.
const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.row,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  message: { flexShrink: 1, minHeight: sizes.icon, justifyContent: 'center' },
  action: { justifyContent: 'flex-start', maxWidth: '100%', marginVertical: -spacing.sm },
  dismissButton: { margin: -spacing.sm, marginLeft: -spacing.xs },
});
