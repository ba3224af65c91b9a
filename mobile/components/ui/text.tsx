import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export const MAX_FONT_SCALE = 2;
/** Titles stop scaling at this size, so that a word still fits on one line. */
const MAX_FONT_SIZE = 56;
/** A longer amount would reach the edges of a value panel, so it starts one size smaller. */
const MAX_FULL_SIZE_AMOUNT_LENGTH = 10;

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  overline: 'accent',
  caption: 'textSecondary',
  small: 'textSecondary',
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Keeps the text on one line by reducing its size. The default for `amount`. */
  shrinkToFit?: boolean;
}

export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  align,
  shrinkToFit = variant === 'amount',
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { children } = textProps;
  const isLongAmount =
    variant === 'amount' &&
    typeof children === 'string' &&
    children.length > MAX_FULL_SIZE_AMOUNT_LENGTH;
  const variantStyle = isLongAmount
    ? { ...typography.amount, fontSize: typography.screenTitle.fontSize }
    : typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / variantStyle.fontSize)}
      adjustsFontSizeToFit={shrinkToFit}
      numberOfLines={shrinkToFit ? 1 : undefined}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
