import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/ui/form-text-field';
import { spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { StampFormValues } from '@/lib/stamp-schema';

/** The inputs of `stampFieldsSchema`, bound to the enclosing `FormProvider`. */
export function StampFields(): ReactElement {
  const hasLargeText = useHasLargeText();
  const rowStyle = hasLargeText ? styles.column : styles.row;
  const cellStyle = hasLargeText ? undefined : styles.cell;

  return (
    <View style={styles.column}>
      <FormTextField<StampFormValues> name="country" label="Country" autoCapitalize="words" />
      <View style={rowStyle}>
        <FormTextField<StampFormValues>
          name="year"
          label="Year"
          placeholder="Unknown"
          inputMode="numeric"
          style={cellStyle}
        />
        <FormTextField<StampFormValues>
          name="denomination"
          label="Denomination"
          placeholder="Face value"
          autoCapitalize="none"
          autoCorrect={false}
          style={cellStyle}
        />
      </View>
      <FormTextField<StampFormValues>
        name="issue_name"
        label="Issue name"
        placeholder="Series or design"
        autoCapitalize="words"
      />
      <View style={rowStyle}>
        <FormTextField<StampFormValues>
          name="colour"
          label="Colour"
          placeholder="Optional"
          autoCapitalize="none"
          style={cellStyle}
        />
        <FormTextField<StampFormValues>
          name="catalogue_hint"
          label="Catalogue hint"
          placeholder="e.g. Scott 37"
          autoCorrect={false}
          style={cellStyle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
