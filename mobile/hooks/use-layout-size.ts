import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks the size of the view that receives `onLayout`. Both dimensions are 0 before layout. */
export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    setSize({ width: layout.width, height: layout.height });
  }, []);
  return { ...size, onLayout };
}
