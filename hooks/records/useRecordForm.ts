import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { useDraft } from '@/hooks/data/useDraft';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useZodForm } from '@/hooks/ui/useZodForm';
import {
  getRecordFormInput,
  type RecordFormInput,
  type RecordFormValues,
  recordSchema,
} from '@/lib/records/recordForm';
import type { IsoDate } from '@/types/primitives';
import type { Student } from '@/types/roster';
import type { StudentRecord } from '@/types/teaching';

import { useRecordActions } from './useRecordActions';

export interface RecordFormOptions {
  student: Student;
  /** Null for a new record. */
  record: StudentRecord | null;
  defaultDate: IsoDate;
}

interface RecordDraft extends RecordFormInput {
  base: StudentRecord | null;
}

interface RecordFormState {
  control: Control<RecordFormInput, unknown, RecordFormValues>;
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  isDraftRestored: boolean;
}

/** The record form's state. Each change is stored as a draft until it is saved or discarded. */
export function useRecordForm({
  student,
  record,
  defaultDate,
}: RecordFormOptions): RecordFormState {
  const { initialDraft, saveDraft, clearDraft } = useDraft<RecordDraft>(
    `record:${student.id}:${record?.id ?? 'new'}`,
  );
  const [{ base, ...initialInput }] = useState(
    initialDraft ?? { base: record, ...getRecordFormInput(record, defaultDate) },
  );
  const { control, handleSubmit, subscribe, formState } = useZodForm(recordSchema, initialInput);
  const [savedInput] = useState(getRecordFormInput(base, defaultDate));
  const isDirty = useWatch({ control, compute: (input) => !isEqual(input, savedInput) });
  const { allowLeaving } = useDiscardGuard(isDirty, clearDraft);
  const { saveRecord } = useRecordActions(student);
  const goBack = useGoBack();

  useEffect(() => {
    function updateDraft({ values }: { values: RecordFormInput }): void {
      if (isEqual(values, savedInput)) clearDraft();
      else saveDraft({ ...values, base });
    }
    return subscribe({ formState: { values: true }, callback: updateDraft });
  }, [subscribe, saveDraft, clearDraft, savedInput, base]);

  const submitForm = handleSubmit(async (values) => {
    if (!(await saveRecord(base, values))) return;
    clearDraft();
    allowLeaving();
    goBack();
  });

  return {
    control,
    submitForm,
    isSubmitting: formState.isSubmitting,
    isDraftRestored: initialDraft !== undefined,
  };
}
