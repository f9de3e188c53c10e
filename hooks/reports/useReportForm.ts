import { useEffect } from 'react';

import type { RangeOption } from '@/lib/goals/chart/ranges';
import {
  reportSchema,
  type ReportFormValues,
  type ReportOptions,
} from '@/lib/reports/reportOptions';

import { useDraft } from '../data/useDraft';
import { useCrossFieldForm, type CrossFieldForm } from '../ui/useCrossFieldForm';

export type ReportForm = CrossFieldForm<ReportFormValues, ReportOptions>;

/** The report's options. The summary is not synced, so it persists as a draft on the device. */
export function useReportForm(studentId: string, rangeOptions: readonly RangeOption[]): ReportForm {
  const initialOption = rangeOptions.find(({ value }) => value === 'semester') ?? rangeOptions[0];
  const { initialDraft, saveDraft, clearDraft } = useDraft<string>(`reportSummary-${studentId}`);
  const defaultValues = {
    ...initialOption?.range,
    goalOverrides: {},
    includesComments: true,
    recordCategories: [],
    summary: initialDraft ?? '',
  };
  const form = useCrossFieldForm(reportSchema, defaultValues, { hasDraft: true });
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
