import * as v from 'valibot';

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
): v.GenericSchema<SlotContent> {
  return v.pipe(
    v.object({
      inherited: v.boolean(),
      subject: createOptionalTextSchema(),
      location: v.picklist(LOCATION_TYPES),
      room: createOptionalTextSchema(),
      teacherId: v.nullable(v.string()),
      staffIds: v.array(v.string()),
      note: createOptionalTextSchema(LIMITS.mediumTextLength),
    }),
    v.forward(
      v.check(
        ({ inherited, subject }) => inherited || subject !== '',
        translate('timetables.slot.subjectRequired'),
      ),
      ['subject'],
    ),
    v.forward(
      v.check(
        ({ location }) => location !== occupiedLocation,
        translate('timetables.slot.locationOccupied'),
      ),
      ['location'],
    ),

    v.transform((content) =>
      content.inherited ? { ...content, subject: '', room: '', teacherId: null } : content,
    ),
  );
}

export function createClassSchema(
  otherClasses: readonly ClassValues[],
): v.GenericSchema<ClassFormValues, ClassValues> {
  function isUnique({ name, kind, grade }: ClassValues): boolean {
    return !otherClasses.some(
      (other) =>
        other.kind === kind &&
        other.grade === grade &&
        normalizeText(other.name) === normalizeText(name),
    );
  }

  return v.pipe(
    v.object({
      name: createRequiredTextSchema(LIMITS.shortTextLength, translate('classes.nameRequired')),
      kind: v.picklist(LOCATION_TYPES),
      grade: v.pipe(v.nullable(v.number()), v.number(translate('classes.gradeRequired'))),
    }),
    v.forward(v.check(isUnique, translate('classes.duplicateName')), ['name']),
  );
}
