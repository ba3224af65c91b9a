import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { itemFieldsSchema, MIN_QUANTITY, type ItemFieldValues } from '@/lib/stamp-schema';
import { buildDefaultTitle } from '@/lib/stamp-text';
import type { Candidate, Condition } from '@/services/api/generated';

interface SaveForm {
  form: UseFormReturn<ItemFieldValues>;
  /** Shared by the form and by the condition selector of the screen. */
  condition: Condition;
  setCondition: (condition: Condition) => void;
  isOpen: boolean;
  openForm: () => void;
  closeForm: () => void;
}

function buildDefaultValues(candidate: Candidate, condition: Condition): ItemFieldValues {
  return { title: buildDefaultTitle(candidate), condition, quantity: MIN_QUANTITY, notes: '' };
}

export function useSaveForm(candidate: Candidate, initialCondition: Condition): SaveForm {
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(itemFieldsSchema),
    defaultValues: buildDefaultValues(candidate, initialCondition),
    mode: 'onChange',
  });
  const condition = useWatch({ control: form.control, name: 'condition' });

  return {
    form,
    condition,
    setCondition: (value) => form.setValue('condition', value),
    isOpen,
    openForm: () => {
      form.reset(buildDefaultValues(candidate, condition));
      setIsOpen(true);
    },
    closeForm: () => setIsOpen(false),
  };
}
