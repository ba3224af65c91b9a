import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { useLayoutSize } from '@/hooks/use-layout-size';

/** Space kept between a focused field and the keyboard, for the field's error and its button. */
const KEYBOARD_CLEARANCE = sizes.button + spacing.xxl + spacing.xs;

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and kept above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list or fills the screen. */
  isScrollable?: boolean;
  /** Pass false when the content applies `spacing.gutter` itself, as a list does. */
  hasGutter?: boolean;
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  hasGutter = true,
  hasTabBar = false,
  refreshControl,
  scrollRef,
  contentStyle,
  testID,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const footerLayout = useLayoutSize();
  const [isScrolled, setIsScrolled] = useState(false);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;
  const columnStyle = [styles.column, hasGutter && styles.gutter];

  const footerBar = footer ? (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View
        onLayout={footerLayout.onLayout}
        style={[styles.column, styles.gutter, styles.footerContent]}
      >
        {footer}
      </View>
    </View>
  ) : null;

  return (
    <View
      testID={testID}
      style={[
        styles.screen,
        {
          paddingTop: Math.max(insets.top, spacing.xs),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header ? (
        <View
          style={[
            styles.column,
            styles.gutter,
            styles.header,
            isScrollable && isScrolled && styles.scrolledHeader,
          ]}
        >
          {header}
        </View>
      ) : null}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footer ? footerLayout.height + spacing.xxl : KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
            style={styles.fill}
            contentContainerStyle={[
              columnStyle,
              styles.scrollContent,
              { paddingBottom: contentBottomInset + spacing.xl },
              contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.fill}
        >
          <View
            style={[columnStyle, styles.fill, { paddingBottom: contentBottomInset }, contentStyle]}
          >
            {children}
          </View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  gutter: { paddingHorizontal: spacing.gutter },
  header: { borderBottomWidth: sizes.border, borderBottomColor: 'transparent' },
  scrolledHeader: { borderBottomColor: colors.borderSubtle },
  scrollContent: { flexGrow: 1, gap: spacing.sm },
  footer: {
    borderTopWidth: sizes.border,
    borderTopColor: colors.borderSubtle,
    backgroundColor: colors.background,
  },
  footerContent: { gap: spacing.xs, paddingVertical: spacing.sm },
}));
