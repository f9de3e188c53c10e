import { type ReactElement, useContext, useDeferredValue, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { SPACING } from '@/constants/theme';
import { ScrollToViewContext } from '@/contexts/ScrollToViewContext';
import { useIsPlanningDataLoading } from '@/hooks/plans/useIsPlanningDataLoading';
import { usePlanningData } from '@/hooks/plans/usePlanningData';
import { filterDayByStudent, getPlannerDay } from '@/lib/plans/planner';
import { formatPlannedCount } from '@/lib/plans/plannerLabels';
import { getWeekDates } from '@/lib/time/dates';
import type { IsoDate } from '@/types/primitives';
import type { Student } from '@/types/roster';

import { DayOffPlansNotice } from '../DayOffPlansNotice';
import { WeekNavigator, type WeekSelectionProps } from '../WeekNavigator';
import { EmptyWeekState } from './EmptyWeekState';
import { PlannerDaySection } from './PlannerDaySection';
import { StudentFilterChips } from './StudentFilterChips';
import { WeekActions } from './WeekActions';
import { WeekOverview } from './WeekOverview';

/** Renders into a `ScrollBody`, which it scrolls to the day that is pressed in the overview. */
export function WeekPlanner({ date, onDateChange }: WeekSelectionProps): ReactElement {
  const data = usePlanningData();
  const dates = useMemo(() => getWeekDates(date), [date]);
  const isLoading = useIsPlanningDataLoading(dates);
  // Empty while loading, so that the deferred list never shows plans without their slots.
  const days = useMemo(
    () => (isLoading ? [] : dates.map((dayDate) => getPlannerDay(data, dayDate))),
    [data, dates, isLoading],
  );
  const [student, setStudent] = useState<Student | null>(null);
  const scrollToView = useContext(ScrollToViewContext);
  const sectionsByDate = useRef(new Map<IsoDate, View | null>());

  const filteredDays = useMemo(
    () => (student ? days.map((day) => filterDayByStudent(day, student.id)) : days),
    [days, student],
  );
  // A week has up to 50 cards, so the controls update first and the list follows.
  const listedDays = useDeferredValue(filteredDays, []);
  const entries = filteredDays.flatMap((day) => day.entries);

  if (isLoading) return <LoadingState />;
  return (
    <>
      <DayOffPlansNotice excludedDates={dates} />
      <Card style={{ padding: SPACING.gap }}>
        <WeekNavigator
          date={date}
          onDateChange={onDateChange}
          summary={formatPlannedCount(entries)}
        />
        {entries.length > 0 && (
          <WeekOverview
            days={filteredDays}
            onDayPress={(dayDate) => scrollToView(sectionsByDate.current.get(dayDate) ?? null)}
          />
        )}
        <WeekActions date={date} onDateChange={onDateChange} />
      </Card>
      <StudentFilterChips days={days} student={student} onChange={setStudent} />
      {entries.length === 0 ? (
        <EmptyWeekState
          date={date}
          onDateChange={onDateChange}
          days={days}
          student={student}
          onClearFilter={() => setStudent(null)}
        />
      ) : (
        listedDays.map((day) => (
          <View
            key={day.date}
            collapsable={false}
            ref={(view) => void sectionsByDate.current.set(day.date, view)}
          >
            <PlannerDaySection day={day} />
          </View>
        ))
      )}
    </>
  );
}
