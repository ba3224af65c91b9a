import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/hooks/use-required-context';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders open sheets on top of `children`. Mount it below every provider that a sheet reads. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View
          // Flattening would re-parent the native screens whenever the next prop changes.
          collapsable={false}
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenCountContext>
  );
}

/** Keeps TalkBack's focus inside an open sheet; Android has no `accessibilityViewIsModal`. */
export function useSheetFocusTrap(isOpen: boolean): void {
  const setOpenCount = useRequiredContext(SetOpenCountContext, 'SheetProvider');
  useEffect(() => {
    if (!isOpen) return;
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isOpen, setOpenCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
