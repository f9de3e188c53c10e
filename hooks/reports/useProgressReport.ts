import { useMemo } from 'react';

import { getEnclosingRange } from '@/lib/goals/chart/ranges';
import type { GoalStanding } from '@/lib/goals/standing';
import type { PaperContent } from '@/lib/printing/paperLayout';
import { renderProgressReport } from '@/lib/reports/progressReport';
import type { ReportOptions } from '@/lib/reports/reportOptions';
import type { DateRange } from '@/lib/time/dates';
import type { Student } from '@/types/roster';

import { useDocumentsBy } from '../data/useDocuments';
import { useMemberName } from '../data/useMembers';
import { useScopes, type LoadStatus } from '../data/useScopes';
import { useGoalStandings } from '../goals/useGoalStandings';
import { useSchoolDate } from '../schedule/useSchoolClock';

interface ProgressReport {
  loadStatus: LoadStatus;
  standings: GoalStanding[];
  /** From the student's first evaluation or record until today. */
  fullRange: DateRange;
  renderReport: (options: ReportOptions) => PaperContent;
}

const REPORT_COLLECTIONS = ['goals', 'goalEvaluations', 'records'] as const;

export function useProgressReport(student: Student): ProgressReport {
  const loadStatus = useScopes(
    REPORT_COLLECTIONS.map((collection) => ({ collection, studentId: student.id })),
  );
  const today = useSchoolDate();
  const standings = useGoalStandings(student.id);
  const records = useDocumentsBy('records', 'studentId', student.id);
  const getMemberName = useMemberName();
  const fullRange = useMemo(() => {
    const datedDocuments = [...standings.flatMap(({ evaluations }) => evaluations), ...records];
    return getEnclosingRange(
      today,
      datedDocuments.map(({ date }) => date),
    );
  }, [today, standings, records]);

  return {
    loadStatus,
    standings,
    fullRange,
    renderReport: (options) =>
      renderProgressReport({ student, standings, records, getMemberName }, options),
  };
}
