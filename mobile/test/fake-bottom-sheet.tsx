// Replaces @gorhom/bottom-sheet, whose modal never closes without native layout events.
import { Portal, PortalProvider } from '@gorhom/portal';
import { Fragment, useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput } from 'react-native';

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

/** Opens and closes at once. Like the real modal, it renders its children through a portal. */
export function BottomSheetModal({
  ref,
  onDismiss,
  containerComponent: Container = Fragment,
  children,
}) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return (
    isPresented && (
      <Portal>
        <Container>{children}</Container>
      </Portal>
    )
  );
}
