import { compact } from 'es-toolkit/array/compact';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { formatCellPosition } from '@/lib/timetables/cellPosition';
import { translate } from '@/locales/translate';
import type { CollectionName } from '@/types/collections';
import type { Slot } from '@/types/timetable';

import {
  FIELD_NAMES,
  type FieldValues,
  formatFields,
  formatValue,
  isEmptyValue,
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

const SLOT_DETAIL_FIELDS = ['location', 'teacherId', 'staffIds', 'note'] as const;

/** A student's cell can hold two slots, so its title also names the location. */
function formatSlotTitle(slot: Slot): string {
  const position = formatCellPosition(slot);
  if (slot.ownerType === 'class') return position;
  return `${position} · ${translate(`timetables.locations.${slot.location}`)}`;
}

/** Lists the details that differ from `otherSlot` or, when that is deleted, all that are filled. */
function describeSlot(slot: Slot | null, otherSlot: Slot | null, namesById: NamesById): string {
  if (!slot) return translate('conflicts.emptyCell');
  const lesson = slot.inherited
    ? translate('conflicts.inheritedSlot')
    : compact([slot.subject, slot.room]).join(', ');
  const listedFields = SLOT_DETAIL_FIELDS.filter((field) =>
    otherSlot ? !isEqual(slot[field], otherSlot[field]) : !isEmptyValue(slot[field]),
  );
  return [lesson, ...formatFields({ ...slot }, listedFields, namesById)].join('\n');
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
      title: formatSlotTitle((mySlot ?? theirSlot) as Slot),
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
