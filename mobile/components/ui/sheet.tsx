import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { useScrollToFocusedInput } from '@/hooks/use-scroll-to-focused-input';

import { DiscardChangesDialog } from './discard-changes-dialog';
import { IconButton } from './icon-button';
import { SheetBackground, SheetContainer, SheetHandle } from './sheet-parts';
import { useSheetFocusTrap } from './sheet-provider';
import { Text } from './text';
import { IsInSheetContext } from './text-input';

const OPEN_INDEX = 0;
const CLOSED_INDEX = -1;

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; the caller then sets `isOpen` to false. */
  onClose: () => void;
  title: string;
  overline?: string;
  /** Asks for confirmation before `onClose`, and disables the swipe to dismiss. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/**
 * A modal bottom sheet that fits its content and scrolls when taller than the screen. `children`
 * render at the nearest `SheetProvider` and can read only the contexts above that provider.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  overline,
  hasUnsavedChanges = false,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { scrollRef, contentRef, onLayout } = useScrollToFocusedInput();
  useSheetFocusTrap(isOpen);

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  // A new `backdropComponent` remounts the backdrop, so it reads the current handler from a ref.
  const requestCloseRef = useRef(requestClose);
  useLayoutEffect(() => {
    requestCloseRef.current = requestClose;
  });

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    isPresentedRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestCloseRef.current();
      return true;
    });
    return () => {
      backSubscription.remove();
      Keyboard.dismiss();
      // Dismissing a modal that a swipe has already closed would block its next presentation.
      if (isPresentedRef.current) {
        isPresentedRef.current = false;
        modal?.dismiss();
      }
    };
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps): ReactElement => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={OPEN_INDEX}
        disappearsOnIndex={CLOSED_INDEX}
        opacity={1}
        pressBehavior={OPEN_INDEX}
        onPress={() => requestCloseRef.current()}
        style={[backdropProps.style, styles.backdrop]}
      />
    ),
    [styles],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top}
      // Keeps the position above 0, which the library ignores when the window is resized.
      maxDynamicContentSize={windowHeight - insets.top - spacing.sm}
      enablePanDownToClose={!hasUnsavedChanges}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        onLayout={onLayout}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={contentRef}
          // A flattened view would not receive VoiceOver's escape gesture.
          collapsable={false}
          role="dialog"
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={styles.header}>
            <View style={styles.title}>
              {overline ? <Text variant="overline">{overline}</Text> : null}
              <Text variant="sectionTitle" accessibilityRole="header">
                {title}
              </Text>
            </View>
            <IconButton
              icon="close"
              label="Close"
              onPress={requestClose}
              style={styles.closeButton}
            />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
      <DiscardChangesDialog
        isOpen={isOpen && isConfirmingDiscard}
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          onClose();
        }}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  closeButton: { alignSelf: 'flex-start', marginRight: -spacing.sm },
}));
