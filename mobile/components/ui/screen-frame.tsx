import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

/** Centers content and limits its width on a wide window. */
export const COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
};

export interface ScreenLayoutProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and kept above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
}

interface ScreenFrameProps extends Omit<ScreenLayoutProps, 'footer'> {
  /** Draws a divider below the header. */
  isScrolled?: boolean;
  children: ReactNode;
}

/** A screen's background, header, and top and side safe areas. It does not scroll. */
export function ScreenFrame({
  header,
  hasTabBar,
  isScrolled,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: Math.max(top, spacing.xs), paddingLeft: left, paddingRight: right };

  return (
    <View style={[styles.frame, padding]}>
      {header ? (
        <View style={[styles.header, hasTabBar && styles.tabHeader, isScrolled && styles.divider]}>
          {header}
        </View>
      ) : null}
      {children}
    </View>
  );
}

interface ScreenFooterProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  bottomInset: number;
}

/** `onLayout` reports the size without `bottomInset`. */
export function ScreenFooter({ bottomInset, ...contentProps }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View style={styles.footerContent} {...contentProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  header: {
    ...COLUMN_STYLE,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: sizes.border,
    borderBottomColor: 'transparent',
  },
  tabHeader: { paddingBottom: spacing.sm },
  divider: { borderBottomColor: colors.borderSubtle },
  footer: {
    borderTopWidth: sizes.border,
    borderTopColor: colors.borderSubtle,
    backgroundColor: colors.background,
  },
  footerContent: {
    ...COLUMN_STYLE,
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
}));
