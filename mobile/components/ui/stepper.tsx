import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { sizes, spacing, typography } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { clamp } from '@/lib/geometry';

import { IconButton } from './icon-button';
import { MAX_FONT_SCALE } from './text';
import { TextInput } from './text-input';

/** Fits four digits. */
const INPUT_WIDTH = sizes.touchTarget + spacing.xs;

interface StepperProps {
  /** The input's accessible name; the buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  /** A typed integer can be outside `min` and `max`; the form validates it. */
  onChange: (value: number) => void;
}

/** An integer that can be stepped or typed. */
export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // Typed text may be empty until the input loses focus.
  const [draft, setDraft] = useState<string | null>(null);

  function applyStep(step: number): void {
    setDraft(null);
    onChange(clamp(value + step, min, max));
  }

  function handleChangeText(typedText: string): void {
    // NFKC converts full-width digits to ASCII.
    const text = typedText.normalize('NFKC').trim();
    if (!/^\d*$/.test(text)) return;
    setDraft(text);
    if (text !== '') onChange(Number(text));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="outlined"
        icon="remove"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= min}
        onPress={() => applyStep(-1)}
      />
      <TextInput
        accessibilityLabel={label}
        value={draft ?? String(value)}
        onChangeText={handleChangeText}
        onFocus={() => setDraft(String(value))}
        onBlur={() => setDraft(null)}
        inputMode="numeric"
        selectTextOnFocus
        style={[
          styles.input,
          draft !== null && styles.focused,
          { width: INPUT_WIDTH * clamp(fontScale, 1, MAX_FONT_SCALE) },
        ]}
      />
      <IconButton
        variant="outlined"
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => applyStep(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  input: {
    minHeight: sizes.touchTarget,
    fontFamily: typography.sectionTitle.fontFamily,
    fontSize: typography.sectionTitle.fontSize,
    textAlign: 'center',
    borderBottomWidth: sizes.border,
    borderBottomColor: 'transparent',
  },
  focused: { borderBottomColor: colors.accent },
}));
