import type { Control } from 'react-hook-form';

import { useDraftForm } from '@/hooks/data/useDraftForm';
import {
  getRecordDraftKey,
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

interface RecordFormState {
  control: Control<RecordFormInput, unknown, RecordFormValues>;
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  isDraftRestored: boolean;
}

export function useRecordForm({
  student,
  record,
  defaultDate,
}: RecordFormOptions): RecordFormState {
  const { saveRecord } = useRecordActions(student);
  const draftKey = getRecordDraftKey(student.id, record?.id);
  const { form, base, isDraftRestored, closeForm } = useDraftForm(recordSchema, draftKey, {
    values: getRecordFormInput(record, defaultDate),
    base: record,
  });

  const submitForm = form.handleSubmit(async (values) => {
    if (await saveRecord(base, values)) closeForm();
  });

  return {
    control: form.control,
    submitForm,
    isSubmitting: form.formState.isSubmitting,
    isDraftRestored,
  };
}
