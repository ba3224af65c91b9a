import { zodResolver } from '@hookform/resolvers/zod';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { MissingStamp } from '@/components/stamp-detail/missing-stamp';
import { ItemFields } from '@/components/stamp/item-fields';
import { StampFields } from '@/components/stamp/stamp-fields';
import { StampPhoto } from '@/components/stamp/stamp-photo';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { DiscardChangesDialog } from '@/components/ui/discard-changes-dialog';
import { BackHeader, SectionHeader, TitleHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ValuePreview } from '@/components/valuation/value-preview';
import { useCollectionActions, useCollectionItem } from '@/contexts/collection-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useGoBack } from '@/hooks/use-go-back';
import { filterChanges, hasIdentifyingChange, type ItemChanges } from '@/lib/item-edits';
import { buildStampFormValues, editableItemSchema } from '@/lib/stamp-schema';
import type { Item } from '@/services/api/generated';

export function EditStampScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const item = useCollectionItem(itemId);
  // The form outlives a deletion on another device, so that typed text is not lost.
  const [initialItem, setInitialItem] = useState(item);
  if (item && !initialItem) setInitialItem(item);

  return initialItem ? (
    <EditStampForm initialItem={initialItem} isDeleted={!item} />
  ) : (
    <MissingStamp itemId={itemId} />
  );
}

interface EditStampFormProps {
  /** The item as it was when the form opened. */
  initialItem: Item;
  isDeleted: boolean;
}

function EditStampForm({ initialItem, isDeleted }: EditStampFormProps): ReactElement {
  const { editItem, restoreItem } = useCollectionActions();
  const goBack = useGoBack();
  const { title, condition, quantity, notes, estimate } = initialItem;
  const form = useForm({
    resolver: zodResolver(editableItemSchema),
    mode: 'onTouched',
    defaultValues: { title, condition, quantity, notes, ...buildStampFormValues(initialItem) },
  });
  const { dirtyFields, isDirty, isSubmitSuccessful } = form.formState;
  const isEstimateApplicable = estimate !== null && !hasIdentifyingChange(dirtyFields);
  const discardGuard = useDiscardGuard(isDirty && !isSubmitSuccessful);

  // Navigating in an effect lets the guard be released first.
  useEffect(() => {
    if (isSubmitSuccessful) goBack();
  }, [isSubmitSuccessful, goBack]);

  function saveChanges(values: ItemChanges): void {
    // Comparing with the current item would undo edits that arrived while the form was open.
    const changes = filterChanges(values, (field) => values[field] !== initialItem[field]) ?? {};
    if (isDeleted) restoreItem(initialItem, changes);
    else editItem(initialItem.id, changes);
    void notificationAsync(NotificationFeedbackType.Success);
  }

  return (
    <Screen
      header={<BackHeader />}
      footer={
        <>
          {isDeleted && (
            <Banner
              tone="warning"
              message="This stamp was deleted on another device"
              detail="Saving brings it back with your changes."
            />
          )}
          <Button
            label={isDeleted ? 'Restore and save' : 'Save changes'}
            onPress={form.handleSubmit(saveChanges)}
          />
        </>
      }
    >
      <TitleHeader
        overline="Your copy"
        title="Edit stamp"
        trailing={<StampPhoto imageKey={initialItem.image_key} />}
      />
      <FormProvider {...form}>
        <ItemFields
          valuePreview={
            isEstimateApplicable && <ValuePreview state={{ status: 'priced', estimate }} />
          }
        />
        <SectionHeader title="Identification" />
        <StampFields />
      </FormProvider>
      <Text variant="caption">
        These details and the condition decide which eBay listings set the value.
      </Text>
      <DiscardChangesDialog {...discardGuard} />
    </Screen>
  );
}
