import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Text } from './text';

interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces `hint` while set. */
  error?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Lays out a form control with its label above and its hint or error below. */
export function Field({ label, hint, error, children, style }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="captionStrong" color="accent">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="caption" color="error" accessibilityRole="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
});
