import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { CODE_LENGTH, extractCode } from '@/lib/sign-in-input';

const LABEL = 'Sign-in code';
const MAX_DIGIT_FONT_SCALE = 1.5;
/** iOS delivers no touches to a view whose opacity is 0.01 or less. */
const INPUT_OPACITY = 0.02;

interface CodeInputProps {
  code: string;
  onChangeCode: (code: string) => void;
  error?: string;
}

/** One cell per digit, under a single invisible input that handles typing, paste and autofill. */
export function CodeInput({ code, onChangeCode, error }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={LABEL} error={error} hint="It works once and expires after 15 minutes.">
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === CODE_LENGTH / 2 && styles.groupStart,
                Boolean(error) && styles.invalidCell,
                isFocused && index === code.length && styles.activeCell,
              ]}
            >
              <Text variant="sectionTitle" maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          accessibilityLabel={LABEL}
          accessibilityHint={error ?? `${CODE_LENGTH} digits`}
          value={code}
          onChangeText={(text) => onChangeCode(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={code === ''}
          autoComplete="one-time-code"
          inputMode="numeric"
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.xxs },
  cell: {
    flex: 1,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  groupStart: { marginLeft: spacing.xs },
  activeCell: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  invalidCell: { borderColor: colors.error },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: INPUT_OPACITY,
    color: colors.surface,
  },
}));
