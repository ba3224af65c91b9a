import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useToast } from '@/contexts/toast-context';
import { getScanQueryKey } from '@/hooks/use-scan';
import { getConfidenceLevel } from '@/lib/candidates';
import {
  buildStampFormValues,
  stampFieldsSchema,
  type StampFieldValues,
  type StampFormValues,
} from '@/lib/stamp-schema';
import { getErrorMessage } from '@/services/api/error-messages';
import { updateScan, type Candidate, type ScanUpdate } from '@/services/api/generated';

interface CandidateEditor {
  form: UseFormReturn<StampFormValues, unknown, StampFieldValues>;
  isEditing: boolean;
  hasUnappliedCorrections: boolean;
  isUpdating: boolean;
  startEditing: () => void;
  /** Closes the form, unless the confidence is low, and discards its text. */
  stopEditing: () => void;
  applyCorrections: () => void;
  /** Applies `catalogueHint` together with any other corrections in the form. */
  applyCatalogueHint: (catalogueHint: string) => void;
  selectCandidate: (index: number) => void;
}

/** Changes the selected candidate of a scan, by selecting another or by correcting its details. */
export function useCandidateEditor(
  scanId: string,
  candidate: Candidate,
  onUpdated: () => void,
): CandidateEditor {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [isEditingRequested, setIsEditingRequested] = useState(false);
  const form = useForm({
    resolver: zodResolver(stampFieldsSchema),
    values: buildStampFormValues(candidate),
    mode: 'onTouched',
  });
  const queryKey = getScanQueryKey(scanId);

  function stopEditing(): void {
    Keyboard.dismiss();
    setIsEditingRequested(false);
    form.reset();
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (update: ScanUpdate) => updateScan(scanId, update),
    onSuccess: async (scan) => {
      await queryClient.cancelQueries({ queryKey });
      stopEditing();
      queryClient.setQueryData(queryKey, scan);
      onUpdated();
    },
    onError: (error) => {
      showToast(getErrorMessage(error), { tone: 'error' });
      // The server has applied the update if only the response was lost.
      return queryClient.invalidateQueries({ queryKey });
    },
  });

  const submitForm = form.handleSubmit((correction) => mutate({ correction }));

  return {
    form,
    isEditing: isEditingRequested || getConfidenceLevel(candidate) === 'low',
    hasUnappliedCorrections: form.formState.isDirty,
    isUpdating: isPending,
    startEditing: () => setIsEditingRequested(true),
    stopEditing,
    applyCorrections: () => void submitForm(),
    applyCatalogueHint: (catalogueHint) => {
      form.setValue('catalogue_hint', catalogueHint);
      void submitForm();
    },
    selectCandidate: (index) => mutate({ selected_index: index }),
  };
}
