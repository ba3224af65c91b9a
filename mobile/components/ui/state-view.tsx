import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Button, type Action, type ButtonProps } from './button';
import { FadeIn } from './fade-in';
import { Icon, type IconName } from './icon';
import { PerforatedPanel } from './perforated-panel';
import { Rosette } from './rosette';
import { Text } from './text';

const MAX_ROSETTE_SIZE = 280;
const COMPACT_ROSETTE_SIZE = 104;
const MAX_TEXT_WIDTH = 304;

interface StateViewProps {
  icon: IconName;
  title: string;
  message?: string;
  /** `error` colors the icon and announces the text. */
  tone?: 'empty' | 'error';
  /** A smaller layout, for a state that shares the screen with other content. */
  isCompact?: boolean;
  /** A primary button by default, or a secondary one if `isCompact`. */
  action?: Action & Pick<ButtonProps, 'variant'>;
  style?: StyleProp<ViewStyle>;
}

/** An empty or error state, centered in the available space. */
export function StateView({
  icon,
  title,
  message,
  tone = 'empty',
  isCompact = false,
  action,
  style,
}: StateViewProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const size = Math.min(MAX_ROSETTE_SIZE, Math.round(windowHeight * 0.32));
  const iconColor = tone === 'error' ? 'error' : 'accent';
  useAnnouncement(tone === 'error' ? title : undefined);

  return (
    <FadeIn style={[styles.container, style]}>
      {isCompact ? (
        <Rosette size={COMPACT_ROSETTE_SIZE}>
          <Icon name={icon} size={COMPACT_ROSETTE_SIZE * 0.28} color={iconColor} />
        </Rosette>
      ) : (
        <Rosette size={size}>
          <PerforatedPanel style={[styles.stamp, { width: size * 0.4, height: size * 0.5 }]}>
            <Icon name={icon} size={size * 0.15} color={iconColor} />
          </PerforatedPanel>
        </Rosette>
      )}
      <View style={styles.text}>
        <Text
          variant={isCompact ? 'cardTitle' : 'stampTitle'}
          align="center"
          accessibilityRole="header"
        >
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center" style={styles.column}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <View style={styles.column}>
          <Button variant={isCompact ? 'secondary' : 'primary'} {...action} />
        </View>
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  stamp: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  text: { alignSelf: 'stretch', gap: spacing.xs },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_TEXT_WIDTH, gap: spacing.xs },
});
