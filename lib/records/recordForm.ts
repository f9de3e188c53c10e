import { pick } from 'es-toolkit/object/pick';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import * as v from 'valibot';

import { RECORD_CATEGORIES } from '@/constants/enums';
import { LIMITS } from '@/constants/limits';
import { createDateSchema, createOptionalTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';
import type { Attachment, StudentRecord } from '@/types/teaching';

export const recordSchema = v.pipe(
  v.object({
    date: createDateSchema(),
    category: v.picklist(RECORD_CATEGORIES),
    text: createOptionalTextSchema(LIMITS.longTextLength),
    attachment: v.nullable(v.custom<Attachment>(isPlainObject)),
  }),
  v.forward(
    v.check(
      ({ text, attachment }) => text !== '' || attachment !== null,
      translate('records.fields.textRequired'),
    ),
    ['text'],
  ),
);

export const dateBoundsSchema = v.pipe(
  v.object({ startDate: v.nullable(createDateSchema()), endDate: v.nullable(createDateSchema()) }),
  v.forward(
    v.check(
      ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
      translate('records.filter.reversedRange'),
    ),
    ['endDate'],
  ),
);

export type RecordFormInput = v.InferInput<typeof recordSchema>;
export type RecordFormValues = v.InferOutput<typeof recordSchema>;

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
