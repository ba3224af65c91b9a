import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { COLUMN_STYLE, ScreenFooter, ScreenFrame, type ScreenLayoutProps } from './screen-frame';

export type ListProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps' | 'onScroll'
>;

interface ListScreenProps extends ScreenLayoutProps {
  /** Spread `listProps` onto the list: they hold its gutter and its bottom safe area. */
  children: (listProps: ListProps) => ReactElement;
}

/** The counterpart of `Screen` for content that has its own scroll view. */
export function ListScreen({ children, header, footer, hasTabBar }: ListScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  const listProps: ListProps = {
    contentContainerStyle: {
      paddingHorizontal: spacing.gutter,
      paddingBottom: (footer ? 0 : bottomInset) + spacing.md,
    },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
  };

  return (
    <ScreenFrame header={header} hasTabBar={hasTabBar} isScrolled={isScrolled}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View style={[COLUMN_STYLE, styles.fill]}>{children(listProps)}</View>
        {footer ? <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
