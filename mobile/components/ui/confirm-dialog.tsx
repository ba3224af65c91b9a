import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

import { Button } from './button';
import { Text } from './text';
import { TextButton } from './text-button';

const MAX_DIALOG_WIDTH = 380;

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows progress on the confirm button and blocks cancelling. */
  isLoading?: boolean;
  onConfirm: () => void;
  /** Also called for the backdrop and Android's back button. */
  onCancel: () => void;
  /** Extra content between the message and the buttons, such as an error. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function handleCancel(): void {
    if (!isLoading) onCancel();
  }

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleCancel}
    >
      <View style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={handleCancel}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={handleCancel} style={styles.dialog}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text variant="sectionTitle" align="center" accessibilityRole="header">
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {message}
            </Text>
            {children}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isLoading={isLoading}
              onPress={() => onConfirm()}
              style={styles.confirmButton}
            />
            <TextButton label={cancelLabel} disabled={isLoading} onPress={handleCancel} />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    maxHeight: '92%',
    overflow: 'hidden',
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.xs, padding: spacing.xl, paddingBottom: spacing.sm },
  confirmButton: { marginTop: spacing.sm },
}));
