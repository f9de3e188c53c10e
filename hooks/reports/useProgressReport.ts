import { useMemo } from 'react';

import { getEnclosingRange, listRangeOptions, type RangeOption } from '@/lib/goals/chart/ranges';
import type { GoalStanding } from '@/lib/goals/standing';
import type { PaperContent } from '@/lib/printing/paperLayout';
import { renderProgressReport } from '@/lib/reports/progressReport';
import type { ReportOptions } from '@/lib/reports/reportOptions';
import { clampDate } from '@/lib/time/dates';
import type { Student } from '@/types/roster';

import { useDocumentsBy } from '../data/useDocuments';
import { useMemberName } from '../data/useMembers';
import { useScopes, type LoadStatus } from '../data/useScopes';
import { useCurrentSemester } from '../goals/useCurrentSemester';
import { useGoalStandings } from '../goals/useGoalStandings';
import { useCalendar } from '../schedule/useCalendar';
import { useSchoolDate } from '../schedule/useSchoolClock';

interface ProgressReport {
  loadStatus: LoadStatus;
  standings: GoalStanding[];
  /** No range ends after today. */
  rangeOptions: RangeOption[];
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
  const semester = useCurrentSemester();
  const { semesters } = useCalendar();
  const previousSemester = semester && semesters[semesters.indexOf(semester) - 1];
  const rangeOptions = useMemo(() => {
    const datedDocuments = [...standings.flatMap(({ evaluations }) => evaluations), ...records];
    const fullRange = getEnclosingRange(
      today,
      datedDocuments.map(({ date }) => date),
    );
    const semesterRange = semester && {
      startDate: semester.startDate,
      endDate: clampDate(today, semester),
    };
    return listRangeOptions(today, semesterRange, fullRange, previousSemester);
  }, [today, semester, previousSemester, standings, records]);

  return {
    loadStatus,
    standings,
    rangeOptions,
    renderReport: (options) =>
      renderProgressReport({ student, standings, records, getMemberName }, options),
  };
}
