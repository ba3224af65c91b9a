import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { sizes, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control provides the accessible name. */
export function Icon({ name, size = sizes.icon, color = 'accent' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
