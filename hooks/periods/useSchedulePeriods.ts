import { difference } from 'es-toolkit/array/difference';
import { intersection } from 'es-toolkit/array/intersection';

import type { BellPeriod } from '@/lib/calendar/bells';
import {
  getSchedulePeriods,
  REGULAR_SCHEDULE_ID,
  setPeriodLabel,
  setScheduleSpans,
} from '@/lib/periods/bellsDraft';
import { listSkippedNumbers, shiftPeriods, suggestPeriod } from '@/lib/periods/periodSpans';
import type { PeriodSpan } from '@/types/calendar';

import type { BellsEditor } from './useBellsEditor';
import { useConfirmPeriodDeletion } from './useConfirmPeriodDeletion';

export interface SchedulePeriods {
  periods: BellPeriod[];
  /** The absent numbers that `addPeriod` accepts, besides the next regular one. */
  missingNumbers: number[];
  /** Resolves to false when the user declines to delete the saved regular periods that `spans` omits. */
  replacePeriods: (spans: PeriodSpan[]) => Promise<boolean>;
  addPeriod: (periodNumber: number) => void;
  updatePeriod: (period: PeriodSpan) => void;
  deletePeriod: (periodNumber: number) => void;
  labelAndShiftPeriod: (periodNumber: number, label: string, offsetMinutes: number) => void;
}

function listNumbers(periods: readonly PeriodSpan[]): number[] {
  return periods.map(({ number }) => number);
}

/** The periods of one schedule in the draft of `editor`, and the edits that apply to them. */
export function useSchedulePeriods(editor: BellsEditor, scheduleId: string): SchedulePeriods {
  const { semester, baseSettings, draft, setDraft } = editor;
  const confirmDeletion = useConfirmPeriodDeletion(semester.id);
  const isRegular = scheduleId === REGULAR_SCHEDULE_ID;
  const periods = getSchedulePeriods(draft, scheduleId);
  const savedPeriods = getSchedulePeriods(baseSettings, scheduleId);

  function setSpans(spans: PeriodSpan[]): void {
    setDraft(setScheduleSpans(draft, scheduleId, spans));
  }

  async function replacePeriods(spans: PeriodSpan[]): Promise<boolean> {
    const removedNumbers = difference(listNumbers(periods), listNumbers(spans));
    const deletedNumbers = isRegular ? intersection(removedNumbers, listNumbers(savedPeriods)) : [];
    if (deletedNumbers.length > 0 && !(await confirmDeletion(deletedNumbers))) return false;
    setSpans(spans);
    return true;
  }

  function addPeriod(periodNumber: number): void {
    const savedPeriod = savedPeriods.find(({ number }) => number === periodNumber);
    const period = savedPeriod ?? suggestPeriod(periods, periodNumber);
    const nextDraft = setScheduleSpans(draft, scheduleId, [...periods, period]);
    const restoresLabel = isRegular && savedPeriod !== undefined;
    setDraft(
      restoresLabel ? setPeriodLabel(nextDraft, periodNumber, savedPeriod.label) : nextDraft,
    );
  }

  function updatePeriod(period: PeriodSpan): void {
    setSpans(periods.map((current) => (current.number === period.number ? period : current)));
  }

  function deletePeriod(periodNumber: number): void {
    void replacePeriods(periods.filter(({ number }) => number !== periodNumber));
  }

  function labelAndShiftPeriod(periodNumber: number, label: string, offsetMinutes: number): void {
    const spans = shiftPeriods(periods, periodNumber, offsetMinutes);
    setDraft(setPeriodLabel(setScheduleSpans(draft, scheduleId, spans), periodNumber, label));
  }

  const missingNumbers = isRegular
    ? listSkippedNumbers(periods)
    : difference(listNumbers(draft.periods), listNumbers(periods));
  return {
    periods,
    missingNumbers,
    replacePeriods,
    addPeriod,
    updatePeriod,
    deletePeriod,
    labelAndShiftPeriod,
  };
}
