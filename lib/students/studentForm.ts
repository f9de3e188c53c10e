import * as z from 'zod/mini';

import { LIMITS } from '@/constants/limits';
import { normalizeText } from '@/lib/text/search';
import { createOptionalTextSchema, createRequiredTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

export const studentSchema = z.object({
  name: createRequiredTextSchema(LIMITS.shortTextLength, translate('students.fields.nameRequired')),
  grade: z.pipe(z.nullable(z.number()), z.int(translate('students.fields.gradeRequired'))),
  inclusiveClassId: z.nullable(z.string()),
  specialClassId: z.nullable(z.string()),
  category: createOptionalTextSchema(),
});

export type StudentFormInput = z.input<typeof studentSchema>;
export type StudentFormValues = z.output<typeof studentSchema>;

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
