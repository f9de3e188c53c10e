import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';

import { useDraft } from './useDraft';

export interface FormDraft<Input, Base> {
  values: Input;
  /** The document as it was when editing began; null for a new document. */
  base: Base | null;
}

interface DraftFormState<Input extends FieldValues, Output, Base> {
  form: UseFormReturn<Input, unknown, Output>;
  base: Base | null;
  isDraftRestored: boolean;
  /** Deletes the draft and navigates back without the discard prompt. Call it after saving. */
  closeForm: () => void;
}

/**
 * A screen's form that stores each change under `draftKey` until it is saved or discarded.
 * `savedState` is read on the first render only, and a stored draft takes precedence over it.
 */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues, Base>(
  schema: GenericSchema<Input, Output>,
  draftKey: string,
  savedState: FormDraft<NoInfer<Input>, Base>,
): DraftFormState<Input, Output, Base> {
  const { initialDraft, saveDraft, clearDraft } = useDraft<FormDraft<Input, Base>>(draftKey);
  const [savedValues] = useState(savedState.values);
  const [{ values: initialValues, base }] = useState(initialDraft ?? savedState);
  const form = useSchemaForm(schema, initialValues as DefaultValues<Input>, { hasDraft: true });
  const { control, subscribe } = form;
  const isDirty = useWatch({ control, compute: (values: Input) => !isEqual(values, savedValues) });
  const { allowLeaving } = useDiscardGuard(isDirty, clearDraft);
  const goBack = useGoBack();

  useEffect(() => {
    function updateDraft({ values }: { values: Input }): void {
      if (isEqual(values, savedValues)) clearDraft();
      else saveDraft({ values, base });
    }
    return subscribe({ formState: { values: true }, callback: updateDraft });
  }, [subscribe, saveDraft, clearDraft, savedValues, base]);

  function closeForm(): void {
    clearDraft();
    allowLeaving();
    goBack();
  }

  return { form, base, isDraftRestored: initialDraft !== undefined, closeForm };
}
