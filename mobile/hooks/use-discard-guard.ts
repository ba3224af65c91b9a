import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

interface DiscardGuard {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Runs `action` at once, or after confirmation if there are unsaved changes. */
  confirmDiscard: (action: () => void) => void;
}

/**
 * Intercepts every way of closing the screen while `hasUnsavedChanges`. The result includes the
 * props of the `DiscardChangesDialog` that resumes or cancels the navigation.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState<{ action: () => void } | null>(null);

  function confirmDiscard(action: () => void): void {
    Keyboard.dismiss();
    if (hasUnsavedChanges) setBlocked({ action });
    else action();
  }

  // iOS reports a prevented back swipe during its transition, when a modal can freeze the screen.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasUnsavedChanges });
  }, [navigation, hasUnsavedChanges]);

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  return {
    isOpen: blocked !== null,
    onConfirm: () => {
      setBlocked(null);
      blocked?.action();
    },
    onCancel: () => setBlocked(null),
    confirmDiscard,
  };
}
