import { compact } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { formatWeekday } from '@/lib/format/dates';
import { translate } from '@/locales/translate';
import type { CollectionName } from '@/types/collections';
import type { Slot } from '@/types/timetable';

import {
  FIELD_NAMES,
  type FieldValues,
  formatFields,
  formatValue,
  listFilledFields,
  type NamesById,
} from './formatValues';

interface OverlapValues {
  collection: CollectionName;
  /** Null when `mine` and `theirs` are whole documents, or null for a deleted one. */
  field: string | null;
  mine: unknown;
  theirs: unknown;
}

interface OverlapDescription {
  title: string;
  mine: string;
  theirs: string;
}

/** Listed only when the two slots differ in them. */
const SLOT_DETAIL_FIELDS = ['location', 'teacherId', 'staffIds', 'note'] as const;

function formatSlotPosition({ weekday, period }: Slot): string {
  return translate('conflicts.slotPosition', { weekday: formatWeekday(weekday), period });
}

function describeSlot(slot: Slot | null, otherSlot: Slot | null, namesById: NamesById): string {
  if (!slot) return translate('conflicts.deleted');
  const lesson = slot.inherited
    ? translate('conflicts.inheritedSlot')
    : compact([slot.subject, slot.room]).join(', ');
  const differingFields = SLOT_DETAIL_FIELDS.filter(
    (field) => otherSlot && !isEqual(slot[field], otherSlot[field]),
  );
  return [
    translate('fields.labeledValue', { label: formatSlotPosition(slot), value: lesson }),
    ...formatFields({ ...slot }, differingFields, namesById),
  ].join('\n');
}

function describeDocument(document: FieldValues | null, namesById: NamesById): string {
  if (!document) return translate('conflicts.deleted');
  const lines = formatFields(document, listFilledFields(document), namesById);
  return lines.join('\n') || translate('conflicts.wholeDocument');
}

/** Describes both sides of a conflict in the user's words. */
export function describeOverlap(
  { collection, field, mine, theirs }: OverlapValues,
  namesById: NamesById,
): OverlapDescription {
  if (field !== null) {
    const fieldName = FIELD_NAMES.find((name) => name === field);
    return {
      title: translate(fieldName ? `conflicts.fields.${fieldName}` : 'conflicts.values.other'),
      mine: formatValue(field, mine, namesById),
      theirs: formatValue(field, theirs, namesById),
    };
  }
  if (collection === 'slots') {
    const mySlot = mine as Slot | null;
    const theirSlot = theirs as Slot | null;
    return {
      title: formatSlotPosition((mySlot ?? theirSlot) as Slot),
      mine: describeSlot(mySlot, theirSlot, namesById),
      theirs: describeSlot(theirSlot, mySlot, namesById),
    };
  }
  return {
    title: translate('conflicts.wholeDocument'),
    mine: describeDocument(mine as FieldValues | null, namesById),
    theirs: describeDocument(theirs as FieldValues | null, namesById),
  };
}
