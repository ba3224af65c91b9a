import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

/** Decorative: the enclosing control reports the busy state. */
export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} aria-hidden />;
}
