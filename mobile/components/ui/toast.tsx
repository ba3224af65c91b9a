import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { ToastContext, type ShowToast, type ToastOptions } from '@/contexts/toast-context';

import { Banner } from './banner';
import { FadeIn } from './fade-in';

const TOAST_DURATION_MS = 4000;
const LONG_TOAST_DURATION_MS = 9000;
/** From the top safe area; clears a back button and a tab's title. */
const TOAST_OFFSET = sizes.touchTarget + spacing.xs;

interface Toast extends ToastOptions {
  message: string;
}

/** Shows one toast at a time below the navigation bar, where the keyboard cannot cover it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, options) => {
    setToast({ message, ...options });
  }, []);

  useEffect(() => {
    if (!toast) return;
    const needsAttention = toast.action || toast.tone === 'warning' || toast.tone === 'error';
    const duration = needsAttention ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={showToast}>
      <View style={styles.content}>{children}</View>
      {toast && (
        <View style={[styles.overlay, { top: Math.max(insets.top, spacing.xs) + TOAST_OFFSET }]}>
          <FadeIn key={toast.message} style={styles.toast}>
            <Banner
              message={toast.message}
              tone={toast.tone}
              action={toast.action && { label: toast.action.label, onPress: handleActionPress }}
              onDismiss={() => setToast(null)}
            />
          </FadeIn>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    overflow: 'hidden',
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
}));
