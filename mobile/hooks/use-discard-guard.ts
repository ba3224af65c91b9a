import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

interface DiscardGuard {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/**
 * Intercepts every way of closing the screen while `hasUnsavedChanges`. Returns the props of the
 * `DiscardChangesDialog` that resumes or cancels the navigation.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return {
    isOpen: blockedAction !== null,
    onConfirm: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    onCancel: () => setBlockedAction(null),
  };
}
