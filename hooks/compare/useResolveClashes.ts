import { useEffect, useRef } from 'react';

import type { Comparison } from '@/lib/compare/comparison';
import { resolveClashes, restoreCells } from '@/lib/compare/resolution';
import type { Placement } from '@/lib/schedule/types';
import { getTimetableKey } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';
import type { LocationType } from '@/types/primitives';

import { useSaveTimetable } from '../timetables/useSaveTimetable';
import { useTimetableSnapshot } from '../timetables/useTimetableSnapshot';
import { useToast } from '../ui/useToast';

type ResolveAction = (clashes: readonly Placement[], location: LocationType) => Promise<void>;

/** Returns a function that resolves `clashes` in one save and offers Undo in a toast. */
export function useResolveClashes({ student, semester }: Comparison): ResolveAction {
  const { showToast } = useToast();
  const saveTimetable = useSaveTimetable();
  const base = useTimetableSnapshot(getTimetableKey(student, semester.id));
  const ownerName = student.name;

  // Undo runs after the save, so it must be based on the version that the save produced.
  const latestBaseRef = useRef(base);
  useEffect(() => {
    latestBaseRef.current = base;
  }, [base]);

  function undoResolution(clashes: readonly Placement[]): Promise<boolean> {
    const latestBase = latestBaseRef.current;
    const slots = restoreCells(latestBase.slots, base.slots, clashes);
    return saveTimetable({ base: latestBase, slots, ownerName });
  }

  return async (clashes, location) => {
    const slots = resolveClashes(base.slots, clashes, location);
    if (!(await saveTimetable({ base, slots, ownerName }))) return;
    showToast(translate('compare.clashes.resolved', { count: clashes.length }), {
      action: { label: translate('common.undo'), onPress: () => undoResolution(clashes) },
    });
  };
}
