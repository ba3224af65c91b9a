import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

import { Diamond, DIAMOND_SIZE } from './diamond';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Four labels share one line; iOS offers its large content viewer on a long press instead. */
const MAX_LABEL_FONT_SCALE = 1.25;

/** Keyed by route name. */
const TABS: Record<string, { label: string; icon: IconName; selectedIcon: IconName } | undefined> =
  {
    scan: { label: 'Scan', icon: 'scan-outline', selectedIcon: 'scan' },
    collection: { label: 'Collection', icon: 'albums-outline', selectedIcon: 'albums' },
    chat: {
      label: 'Chat',
      icon: 'chatbubble-ellipses-outline',
      selectedIcon: 'chatbubble-ellipses',
    },
    settings: { label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
  };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {state.routes.map((route, index) => {
        const tab = TABS[route.name];
        if (!tab) return null;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';

        function handlePress(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            // VoiceOver has no tab trait: it announces the buttons of a tab bar as tabs.
            accessibilityRole={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={tab.label}
            onPress={handlePress}
            style={styles.tab}
          >
            {isSelected && <Diamond style={styles.diamond} />}
            <Icon
              name={isSelected ? tab.selectedIcon : tab.icon}
              size={sizes.iconLarge}
              color={color}
            />
            <Text
              variant="smallStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs / 2, paddingTop: spacing.sm },
  diamond: { position: 'absolute', top: -(DIAMOND_SIZE + sizes.border) / 2 },
}));
