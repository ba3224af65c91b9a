import type { ReactElement } from 'react';

import { sizes } from '@/constants/theme';

import { Icon } from './icon';

/** Decorative: the enclosing control has the `radio` role and the checked state. */
export function RadioIcon({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      color={isSelected ? 'accent' : 'textSecondary'}
      size={sizes.iconLarge}
    />
  );
}
