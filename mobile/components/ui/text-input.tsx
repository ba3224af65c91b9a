import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type ComponentType, type ReactElement, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { typography } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/theme-context';

import { MAX_FONT_SCALE } from './text';

export const IsInSheetContext = createContext(false);

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

// The library declares its ref as `TextInput | undefined`; it forwards the native input.
const SheetTextInput = BottomSheetTextInput as ComponentType<TextInputProps>;

/** A themed input without a frame. A sheet avoids the keyboard only for its own input type. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const Input = use(IsInSheetContext) ? SheetTextInput : NativeTextInput;
  return (
    <Input
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionColor={colors.borderStrong}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The enclosing frame draws the focus indicator.
  input: {
    ...typography.input,
    color: colors.text,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
