import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/use-layout-size';

import { COLUMN_STYLE, ScreenFooter, ScreenFrame, type ScreenLayoutProps } from './screen-frame';

/** Space kept between a focused field and the keyboard, for the field's error and its button. */
const KEYBOARD_CLEARANCE = sizes.button + spacing.xxl + spacing.xs;

interface ScreenProps extends ScreenLayoutProps {
  children: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen that scrolls its content and keeps the focused field above the keyboard. */
export function Screen({
  children,
  header,
  footer,
  hasTabBar,
  scrollRef,
  contentStyle,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const footerLayout = useLayoutSize();
  const [isScrolled, setIsScrolled] = useState(false);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const paddingBottom = (footer ? 0 : bottomInset) + spacing.xl;

  return (
    <ScreenFrame header={header} hasTabBar={hasTabBar} isScrolled={isScrolled}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footer ? footerLayout.height + spacing.xxl : KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        style={styles.fill}
        contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ScreenFooter bottomInset={bottomInset} onLayout={footerLayout.onLayout}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...COLUMN_STYLE, flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
