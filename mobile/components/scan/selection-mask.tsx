import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/contexts/theme-context';
import type { Rectangle } from '@/lib/geometry';

/** Dims its parent outside `selection`. */
export function SelectionMask({ selection }: { selection: Rectangle }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.mask}>
      <View style={[styles.dimmed, { height: selection.y }]} />
      <View style={[styles.row, { height: selection.height, gap: selection.width }]}>
        <View style={[styles.dimmed, { width: selection.x }]} />
        <View style={[styles.dimmed, styles.fill]} />
      </View>
      <View style={[styles.dimmed, styles.fill]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mask: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  dimmed: { backgroundColor: colors.photoOverlay },
  fill: { flex: 1 },
}));
