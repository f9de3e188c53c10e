import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { getFourWeekRange } from '@/lib/goals/chart/ranges';
import {
  reportSchema,
  type ReportFormValues,
  type ReportOptions,
} from '@/lib/reports/reportOptions';

import { useDraft } from '../data/useDraft';
import { useCurrentSemester } from '../goals/useRangeOptions';
import { useSchoolDate } from '../schedule/useSchoolClock';
import { useZodForm } from '../ui/useZodForm';

export type ReportForm = UseFormReturn<ReportFormValues, unknown, ReportOptions>;

/** The report's options. The summary is not synced, so it persists as a draft on the device. */
export function useReportForm(studentId: string): ReportForm {
  const today = useSchoolDate();
  const { startDate, endDate } = useCurrentSemester() ?? getFourWeekRange(today);
  const { initialDraft, saveDraft, clearDraft } = useDraft<string>(`reportSummary-${studentId}`);
  const form = useZodForm(reportSchema, {
    startDate,
    endDate,
    goalOverrides: {},
    includesComments: true,
    recordCategories: [],
    summary: initialDraft ?? '',
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        name: 'summary',
        formState: { values: true },
        callback: ({ values: { summary } }) => (summary ? saveDraft(summary) : clearDraft()),
      }),
    [subscribe, saveDraft, clearDraft],
  );

  return form;
}
