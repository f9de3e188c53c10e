import { uniq } from 'es-toolkit/array/uniq';
import { useState } from 'react';

import { useDocumentsById } from '@/hooks/data/useDocuments';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useSaveTimetable } from '@/hooks/timetables/useSaveTimetable';
import { useTaughtOwners } from '@/hooks/timetables/useTimetableOwners';
import type { Cell } from '@/lib/schedule/types';
import { applyCellAssignments, repeatAssignmentDaily } from '@/lib/staff/slotAssignment';
import { listSlotOptions, type SlotOption } from '@/lib/staff/slotOptions';
import type { TimetableSave } from '@/lib/timetables/timetableChanges';
import {
  getOwnerSlots,
  getOwnerTimetableId,
  getTimetableKey,
  type TimetableOwner,
} from '@/lib/timetables/timetableOwners';
import type { Staff } from '@/types/roster';

interface SlotAssignment {
  options: SlotOption[];
  selectedValues: string[];
  isDirty: boolean;
  toggleOption: (value: string) => void;
  /** Resolves to false when the user cancels at the clash warning or the edits cannot be stored. */
  saveSelection: () => Promise<boolean>;
}

/** Edits which of the user's own lessons in `cell` name `staff`. `isDaily` saves every weekday. */
export function useSlotAssignment(staff: Staff, cell: Cell, isDaily: boolean): SlotAssignment {
  const schedule = useSchedule();
  const owners = useTaughtOwners();
  const timetablesById = useDocumentsById('timetables');
  const saveTimetables = useSaveTimetable();
  // Only the toggled options are state, so a save applies them to each timetable's current version.
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});

  const options = listSlotOptions(schedule, owners, staff, cell);
  const isSelected = (option: SlotOption): boolean => overrides[option.value] ?? option.isAssigned;
  const selectedOptions = options.filter(isSelected);
  const selectedValues = selectedOptions.map(({ value }) => value);
  const changedOptions = options.filter((option) => isSelected(option) !== option.isAssigned);
  const savedOptions = isDaily ? [...changedOptions, ...selectedOptions] : changedOptions;

  function buildSave(owner: TimetableOwner): TimetableSave {
    const locations = selectedOptions
      .filter((option) => option.owner === owner)
      .map(({ location }) => location);
    const assignment = { staffId: staff.id, cell, locations };
    const assignments = isDaily ? repeatAssignmentDaily(schedule, owner, assignment) : [assignment];
    return {
      base: {
        key: getTimetableKey(owner, cell.semesterId),
        timetable: timetablesById.get(getOwnerTimetableId(owner, cell.semesterId)) ?? null,
        slots: getOwnerSlots(schedule, owner, cell.semesterId),
      },
      slots: applyCellAssignments(schedule, owner, cell.semesterId, assignments),
      ownerName: owner.name,
    };
  }

  return {
    options,
    selectedValues,
    isDirty: changedOptions.length > 0,
    toggleOption: (value) =>
      setOverrides({ ...overrides, [value]: !selectedValues.includes(value) }),
    saveSelection: () =>
      saveTimetables(...uniq(savedOptions.map(({ owner }) => owner)).map(buildSave)),
  };
}
