import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useFormState, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DuplicateNotice } from '@/components/result/duplicate-notice';
import { ItemFields } from '@/components/stamp/item-fields';
import { Banner } from '@/components/ui/banner';
import { Button, type Action } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextButton } from '@/components/ui/text-button';
import { ValuePreview } from '@/components/valuation/value-preview';
import { spacing } from '@/constants/theme';
import { useToast } from '@/contexts/toast-context';
import { useSaveScan } from '@/hooks/use-save-scan';
import type { ValuationResult } from '@/hooks/use-valuation';
import type { ItemFieldValues } from '@/lib/stamp-schema';
import { getErrorMessage } from '@/services/api/error-messages';
import type { Candidate, Item } from '@/services/api/generated';

type Destination = 'stampDetail' | 'scan';

interface SaveSheetProps {
  scanId: string;
  candidate: Candidate;
  form: UseFormReturn<ItemFieldValues>;
  /** For the condition that `form` holds. */
  valuationResult: ValuationResult;
  isOpen: boolean;
  onClose: () => void;
}

export function SaveSheet({
  scanId,
  candidate,
  form,
  valuationResult: { estimateState, reloadValuation },
  isOpen,
  onClose,
}: SaveSheetProps): ReactElement {
  const router = useRouter();
  const showToast = useToast();
  const { dirtyFields } = useFormState({ control: form.control });
  const [requestedDestination, setRequestedDestination] = useState<Destination>();
  const saveMutation = useSaveScan({
    scanId,
    estimateId: estimateState.estimate?.id,
    dirtyFields,
    onEstimateMismatch: reloadValuation,
  });

  function openDestination(destination: Destination, item: Item): void {
    onClose();
    if (destination === 'scan') {
      showToast(`Saved “${item.title}”`, { tone: 'success' });
      router.dismissTo('/scan');
    } else {
      router.replace({ pathname: '/stamps/[itemId]', params: { itemId: item.id } });
    }
  }

  function buildSaveAction(label: string, destination: Destination): Action {
    const isLoading = saveMutation.isPending && destination === requestedDestination;
    const submitForm = form.handleSubmit((fields) => {
      setRequestedDestination(destination);
      saveMutation.mutate(fields, { onSuccess: (item) => openDestination(destination, item) });
    });
    return {
      label,
      isLoading,
      // Saving before the valuation arrives would store the item without a price.
      disabled: !isLoading && (saveMutation.isPending || estimateState.status === 'loading'),
      onPress: () => void submitForm(),
    };
  }

  function handleClose(): void {
    if (saveMutation.isError) saveMutation.reset();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleClose}
      overline="Save to collection"
      title="Add the details"
      // The condition stays selected on the screen behind the sheet.
      hasUnsavedChanges={Boolean(dirtyFields.title || dirtyFields.quantity || dirtyFields.notes)}
    >
      <DuplicateNotice stamp={candidate} scanId={scanId} />
      <FormProvider {...form}>
        <ItemFields valuePreview={<ValuePreview state={estimateState} />} />
      </FormProvider>
      {saveMutation.isError && (
        <Banner
          tone="error"
          message="Couldn’t save this stamp"
          detail={getErrorMessage(saveMutation.error)}
        />
      )}
      <View style={styles.actions}>
        <Button {...buildSaveAction('Save', 'stampDetail')} />
        <TextButton {...buildSaveAction('Save and scan next', 'scan')} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xxs, marginTop: spacing.xxs },
});
