import { type ReactElement, useMemo } from 'react';
import { SectionList, type ViewStyle } from 'react-native';

import { SetUpState } from '@/components/timetables/SetUpState';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { getDayCoverage } from '@/lib/staff/dayCoverage';
import type { Weekday } from '@/types/primitives';
import type { Staff } from '@/types/roster';

import { PeriodHeader } from './PeriodHeader';
import { StaffLessonRow } from './StaffLessonRow';

interface DayCoverageListProps {
  staffMembers: readonly Staff[];
  semesterId: string;
  weekday: Weekday;
  contentStyle: ViewStyle;
}

/** A section per period: who is free, then a row for each staff member's lesson. */
export function DayCoverageList({
  staffMembers,
  semesterId,
  weekday,
  contentStyle,
}: DayCoverageListProps): ReactElement {
  const schedule = useSchedule();
  const sections = useMemo(
    () =>
      getDayCoverage(schedule, staffMembers, semesterId, weekday).map((coverage) => ({
        key: String(coverage.period.number),
        data: coverage.staffLessons,
        coverage,
      })),
    [schedule, staffMembers, semesterId, weekday],
  );
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ staff, lesson }) => `${staff.id}_${lesson.slotId}`}
      renderSectionHeader={({ section }) => <PeriodHeader {...section.coverage} />}
      renderItem={({ item, section }) => (
        <StaffLessonRow {...item} period={section.coverage.period} />
      )}
      ListEmptyComponent={<SetUpState semesterId={semesterId} />}
      stickySectionHeadersEnabled={false}
      initialNumToRender={7}
      windowSize={3}
      contentContainerStyle={contentStyle}
    />
  );
}
