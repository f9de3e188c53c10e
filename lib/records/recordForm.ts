import { pick } from 'es-toolkit/object';
import * as z from 'zod/mini';

import { RECORD_CATEGORIES } from '@/constants/enums';
import { LIMITS } from '@/constants/limits';
import { createDateSchema, createOptionalTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';
import type { Attachment, StudentRecord } from '@/types/teaching';

export const recordSchema = z
  .object({
    date: createDateSchema(),
    category: z.enum(RECORD_CATEGORIES),
    text: createOptionalTextSchema(LIMITS.longTextLength),
    attachment: z.nullable(z.custom<Attachment>()),
  })
  .check(
    z.refine(({ text, attachment }) => text !== '' || attachment !== null, {
      path: ['text'],
      error: translate('records.fields.textRequired'),
    }),
  );

export const dateBoundsSchema = z
  .object({ startDate: z.nullable(createDateSchema()), endDate: z.nullable(createDateSchema()) })
  .check(
    z.refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
      path: ['endDate'],
      error: translate('records.filter.reversedRange'),
    }),
  );

export type RecordFormInput = z.input<typeof recordSchema>;
export type RecordFormValues = z.output<typeof recordSchema>;

export function getRecordDraftKey(studentId: string, recordId: string = 'new'): string {
  return `record:${studentId}:${recordId}`;
}

export function getRecordFormInput(
  record: StudentRecord | null,
  defaultDate: IsoDate,
): RecordFormInput {
  if (record) return pick(record, ['date', 'category', 'text', 'attachment']);
  return { date: defaultDate, category: 'other', text: '', attachment: null };
}
