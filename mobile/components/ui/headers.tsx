import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useGoBack } from '@/hooks/use-go-back';
import { usePreviousScreenName } from '@/hooks/use-previous-screen-name';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface BackHeaderProps {
  /** Replaces the default back navigation. */
  onBack?: () => void;
  trailing?: ReactNode;
}

/** The navigation bar of a pushed screen. Its back button names the previous screen. */
export function BackHeader({ onBack, trailing }: BackHeaderProps): ReactElement {
  const goBack = useGoBack();
  const destination = usePreviousScreenName();
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={destination ? `Back to ${destination}` : 'Back'}
        onPress={onBack ?? goBack}
        style={styles.backButton}
      >
        <Icon name="chevron-back" size={sizes.iconLarge} />
        <Text color="textSecondary">{destination ?? 'Back'}</Text>
      </Touchable>
      {trailing}
    </View>
  );
}

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="sectionTitle" accessibilityRole="header" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

interface TitleHeaderProps extends SectionHeaderProps {
  overline?: string;
  subtitle?: string;
}

/** A screen's large serif title. */
export function TitleHeader({
  title,
  overline,
  subtitle,
  trailing,
}: TitleHeaderProps): ReactElement {
  return (
    <View style={styles.titleHeader}>
      <View style={styles.row}>
        <View style={styles.title}>
          {overline ? <Text variant="overline">{overline}</Text> : null}
          <Text variant="screenTitle" accessibilityRole="header">
            {title}
          </Text>
        </View>
        {trailing ? <View style={styles.titleTrailing}>{trailing}</View> : null}
      </View>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
  // The negative margin aligns the chevron glyph, not its box, with the gutter.
  backButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginLeft: -spacing.xs,
  },
  titleHeader: { gap: spacing.xxs, paddingTop: spacing.xxs },
  title: { flexGrow: 1, flexShrink: 1 },
  titleTrailing: { alignSelf: 'flex-end' },
});
