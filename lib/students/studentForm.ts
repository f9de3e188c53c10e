import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import { normalizeText } from '@/lib/text/search';
import { createOptionalTextSchema, createRequiredTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

export const studentSchema = v.object({
  name: createRequiredTextSchema(LIMITS.shortTextLength, translate('students.fields.nameRequired')),
  grade: v.pipe(
    v.nullable(v.number()),
    v.number(translate('students.fields.gradeRequired')),
    v.integer(),
  ),
  inclusiveClassId: v.nullable(v.string()),
  specialClassId: v.nullable(v.string()),
  category: createOptionalTextSchema(),
});

export type StudentFormInput = v.InferInput<typeof studentSchema>;
export type StudentFormValues = v.InferOutput<typeof studentSchema>;

export function getStudentFormInput(student: Student | undefined): StudentFormInput {
  return {
    name: student?.name ?? '',
    grade: student?.grade ?? null,
    inclusiveClassId: student?.inclusiveClassId ?? null,
    specialClassId: student?.specialClassId ?? null,
    category: student?.category ?? '',
  };
}

export function hasStudentNamed(students: readonly Student[], name: string): boolean {
  const normalizedName = normalizeText(name);
  return students.some((student) => normalizeText(student.name) === normalizedName);
}
