import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export const MAX_FONT_SCALE = 2;
/** Titles stop scaling at this size, so that a word still fits on one line. */
const MAX_FONT_SIZE = 56;
/** A longer amount would reach the edges of a value panel, so it starts one size smaller. */
const MAX_FULL_SIZE_AMOUNT_LENGTH = 10;
/** The ascent plus the descent of Source Serif 4, in ems. */
const SERIF_LINE_HEIGHT_RATIO = 1.371;

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  overline: 'accent',
  caption: 'textSecondary',
  small: 'textSecondary',
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Keeps serif text on one line by reducing its size. The default for `amount`. */
  shrinkToFit?: boolean;
}

/**
 * Keeps the height of a line without setting `lineHeight`, which iOS does not shrink with the font.
 * Where layout rounding leaves a frame slightly lower than it, no size fits and iOS uses 4 points.
 */
function convertLineHeightToMargin({
  lineHeight = 0,
  ...style
}: TextStyle & { fontSize: number }): TextStyle {
  const marginVertical = (lineHeight - style.fontSize * SERIF_LINE_HEIGHT_RATIO) / 2;
  return { ...style, marginVertical, includeFontPadding: false };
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
      style={[
        shrinkToFit ? convertLineHeightToMargin(variantStyle) : variantStyle,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
