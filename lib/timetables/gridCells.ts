import { compact } from 'es-toolkit/array/compact';

import type { Placement } from '@/lib/schedule/types';
import { translate } from '@/locales/translate';
import type { Slot } from '@/types/timetable';

import { type CellPosition, formatCellPosition } from './cellPosition';

/** The content of one filled cell of a week grid. */
export interface GridCell extends CellPosition {
  subject: string;
  /** The other lesson of a clash, when one cell shows both. */
  secondSubject?: string;
  /** A second line, such as the room. It is rendered on wide screens only. */
  detail?: string;
  /** The student is pulled out of this lesson. */
  isHatched?: boolean;
  /** The lesson comes from a class timetable. */
  isFaint?: boolean;
  /** A special class lesson during which the student stays inclusive. It is rendered faintly. */
  isUnattended?: boolean;
  /** The student attends this lesson in the special class. */
  isSpecial?: boolean;
  hasClash?: boolean;
  hasStaff?: boolean;
}

export function buildSlotCell(
  slot: Pick<Slot, 'weekday' | 'period' | 'subject' | 'room' | 'staffIds'>,
): GridCell {
  const { weekday, period, subject, room, staffIds } = slot;
  return { weekday, period, subject, detail: room, hasStaff: staffIds.length > 0 };
}

/** Returns null when the student is free. */
export function buildPlacementCell({ slots, status }: Placement): GridCell | null {
  const [firstSlot, secondSlot] = slots;
  if (!firstSlot) return null;
  return {
    ...buildSlotCell(firstSlot),
    ...(secondSlot && { secondSubject: secondSlot.subject, detail: '' }),
    isSpecial: status === 'pulledOut',
    hasClash: status === 'clash',
  };
}

/** The cells of a student's effective week. */
export function buildPlacementCells(placements: readonly Placement[]): GridCell[] {
  return compact(placements.map(buildPlacementCell));
}

/** The accessible name of a cell, such as "Monday, period 3: Science, Room 12, clash". */
export function describeCell(position: CellPosition, cell: GridCell | undefined): string {
  const parts = compact([
    cell?.subject,
    cell?.secondSubject,
    cell?.detail,
    cell?.isSpecial && translate('timetables.grid.special'),
    cell?.hasStaff && translate('timetables.grid.withStaff'),
    cell?.isFaint && translate('timetables.grid.fromClass'),
    cell?.isUnattended && translate('compare.unattended'),
    cell?.isHatched && translate('timetables.grid.pulledOut'),
    cell?.hasClash && translate('timetables.grid.clash'),
  ]);
  return translate('fields.labeledValue', {
    label: formatCellPosition(position),
    value: parts.join(', ') || translate('timetables.grid.empty'),
  });
}
