import * as z from 'zod/mini';

import { LOCATION_TYPES } from '@/constants/enums';
import { LIMITS } from '@/constants/limits';
import { normalizeText } from '@/lib/text/search';
import { createOptionalTextSchema, createRequiredTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';
import type { LocationType } from '@/types/primitives';
import type { SchoolClass } from '@/types/roster';

import type { SlotContent } from './slotDrafts';

export type ClassValues = Pick<SchoolClass, 'name' | 'kind' | 'grade'>;

export interface ClassFormValues extends Omit<ClassValues, 'grade'> {
  grade: number | null;
}

/** `occupiedLocation` is the location of the other slot in a student's cell, if there is one. */
export function createSlotSchema(
  occupiedLocation: LocationType | undefined,
): z.ZodMiniType<SlotContent, SlotContent> {
  const fieldsSchema = z
    .object({
      inherited: z.boolean(),
      subject: createOptionalTextSchema(),
      location: z.enum(LOCATION_TYPES),
      room: createOptionalTextSchema(),
      teacherId: z.nullable(z.string()),
      staffIds: z.array(z.string()),
      note: createOptionalTextSchema(LIMITS.mediumTextLength),
    })
    .check(
      z.refine(({ inherited, subject }) => inherited || subject !== '', {
        path: ['subject'],
        error: translate('timetables.slot.subjectRequired'),
      }),
      z.refine(({ location }) => location !== occupiedLocation, {
        path: ['location'],
        error: translate('timetables.slot.locationOccupied'),
      }),
    );
  return z.pipe(
    fieldsSchema,
    z.transform((content: SlotContent) =>
      content.inherited ? { ...content, subject: '', room: '', teacherId: null } : content,
    ),
  );
}

export function createClassSchema(
  otherClasses: readonly ClassValues[],
): z.ZodMiniType<ClassValues, ClassFormValues> {
  function isUnique({ name, kind, grade }: ClassValues): boolean {
    return !otherClasses.some(
      (other) =>
        other.kind === kind &&
        other.grade === grade &&
        normalizeText(other.name) === normalizeText(name),
    );
  }

  return z
    .object({
      name: createRequiredTextSchema(LIMITS.shortTextLength, translate('classes.nameRequired')),
      kind: z.enum(LOCATION_TYPES),
      grade: z.pipe(z.nullable(z.number()), z.number(translate('classes.gradeRequired'))),
    })
    .check(z.refine(isUnique, { path: ['name'], error: translate('classes.duplicateName') }));
}
