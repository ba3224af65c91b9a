import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ConditionSelector } from '@/components/stamp/condition-selector';
import { Field } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-text-field';
import { Stepper } from '@/components/ui/stepper';
import { spacing } from '@/constants/theme';
import { MAX_QUANTITY, MIN_QUANTITY, type ItemFieldValues } from '@/lib/stamp-schema';
import { CONDITION_HINTS } from '@/lib/stamp-text';

interface ItemFieldsProps {
  /** Shown beside the quantity. */
  valuePreview?: ReactNode;
}

/** The inputs of `itemFieldsSchema`, bound to the enclosing `FormProvider`. */
export function ItemFields({ valuePreview }: ItemFieldsProps): ReactElement {
  const { field: condition } = useController<ItemFieldValues, 'condition'>({ name: 'condition' });
  const { field: quantity, fieldState: quantityState } = useController<ItemFieldValues, 'quantity'>(
    { name: 'quantity' },
  );

  return (
    <View style={styles.fields}>
      <FormTextField<ItemFieldValues> name="title" label="Title" returnKeyType="done" />
      <Field label="Condition" hint={CONDITION_HINTS[condition.value]}>
        <ConditionSelector value={condition.value} onChange={condition.onChange} />
      </Field>
      <View style={styles.quantityRow}>
        <Field label="Quantity" error={quantityState.error?.message}>
          <Stepper
            label="Quantity"
            value={quantity.value}
            min={MIN_QUANTITY}
            max={MAX_QUANTITY}
            onChange={quantity.onChange}
          />
        </Field>
        {!quantityState.error && valuePreview}
      </View>
      <FormTextField<ItemFieldValues>
        name="notes"
        label="Notes"
        placeholder="Album, page, where it came from…"
        multiline
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  quantityRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
