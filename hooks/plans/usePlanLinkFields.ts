import { useWatch } from 'react-hook-form';

import { useDocumentsById } from '@/hooks/data/useDocuments';
import { useSemesterTimetables } from '@/hooks/timetables/useSemesterTimetables';
import { findSemester, getDateStatus } from '@/lib/calendar/dateStatus';
import type { PlanLink } from '@/lib/lessons/datedLesson';
import { findCorrespondingLesson } from '@/lib/plans/courseLessons';
import {
  getPeriodSelection,
  type PeriodOption,
  type PeriodSelection,
} from '@/lib/plans/periodOptions';
import { filterStudentGoalIds } from '@/lib/plans/planContent';
import { getFormLink } from '@/lib/plans/planForm';
import { formatNoSchoolReason } from '@/lib/plans/plannerLabels';
import type { IsoDate } from '@/types/primitives';

import type { PlanFormHandle } from './usePlanForm';
import { usePlanningData } from './usePlanningData';

interface PlanLinkFields {
  periodSelection: PeriodSelection;
  noSchoolReason: string | null;
  changeDate: (date: IsoDate | null) => void;
  changePeriod: (value: PeriodOption['value']) => void;
  changeStudents: (studentIds: string[]) => void;
}

/** Re-renders only when the link changes, not while a plan section is typed. */
export function useFormLink({ control }: PlanFormHandle): PlanLink | null {
  return useWatch({ control, compute: getFormLink });
}

/** Keeps the date, period, slot, subject, students and goals consistent when one of them changes. */
export function usePlanLinkFields(form: PlanFormHandle): PlanLinkFields {
  const { getValues, setValue } = form;
  const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
  const data = usePlanningData();
  const goalsById = useDocumentsById('goals');
  const link = useFormLink(form);
  const periodSelection = link
    ? getPeriodSelection(data, link)
    : { options: [], selectedValue: null };
  useSemesterTimetables(link ? findSemester(data.schedule, link.date)?.id : undefined);

  function changeStudents(studentIds: string[]): void {
    setValue('studentIds', studentIds, options);
    setValue('goalIds', filterStudentGoalIds(getValues('goalIds'), studentIds, goalsById), options);
  }

  function changeDate(date: IsoDate | null): void {
    setValue('date', date, options);
    const newLink = getFormLink(getValues());
    if (!newLink) return;
    const lesson = findCorrespondingLesson(data, newLink, newLink.date);
    setValue('slotId', lesson?.scheduled?.slotId ?? null, options);
    setValue('period', lesson?.period ?? newLink.period, options);
  }

  function changePeriod(value: PeriodOption['value']): void {
    const option = periodSelection.options.find((candidate) => candidate.value === value);
    if (!option || value === periodSelection.selectedValue) return;
    const { lesson, period } = option;
    const { subject, lessonSubject } = getValues();
    setValue('period', period, options);
    setValue('slotId', lesson?.scheduled?.slotId ?? null, options);
    if (!lesson) return;
    const hasCustomSubject = subject.trim() !== '' && subject !== lessonSubject;
    if (!hasCustomSubject) setValue('subject', lesson.subject, options);
    setValue('lessonSubject', lesson.subject, options);
    changeStudents(lesson.studentIds);
  }

  const noSchoolReason = link && formatNoSchoolReason(getDateStatus(data.schedule, link.date));
  return { periodSelection, noSchoolReason, changeDate, changePeriod, changeStudents };
}
