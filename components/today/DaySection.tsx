import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useOwnStudents } from '@/hooks/schedule/useOwnStudents';
import { useUserDay } from '@/hooks/schedule/useUserDay';
import { filterPeriodsByStudent, listFilterStudents } from '@/lib/today/agenda';
import { formatDayHeading } from '@/lib/today/headings';
import { translate } from '@/locales/translate';
import type { ClockTime, IsoDate } from '@/types/primitives';

import { Agenda } from './Agenda';
import { NoLessonsState } from './NoLessonsState';
import { NoSchoolState } from './NoSchoolState';
import { StudentFilterSheet } from './StudentFilterSheet';

interface DaySectionProps {
  date: IsoDate;
  /** Null when `date` is not today. */
  currentTime: ClockTime | null;
  onSelectDate: (date: IsoDate) => void;
}

/** The heading, student filter and lessons of one date. */
export function DaySection({ date, currentTime, onSelectDate }: DaySectionProps): ReactElement {
  const day = useUserDay(date);
  const students = listFilterStudents(day.periods, useOwnStudents());
  const [filterStudentId, setFilterStudentId] = useState<string | null>(null);
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  if (day.status.kind !== 'schoolDay') {
    return (
      <>
        <SectionLabel label={formatDayHeading(day)} />
        <NoSchoolState date={date} status={day.status} onSelectDate={onSelectDate} />
      </>
    );
  }

  const filterStudent = students.find(({ id }) => id === filterStudentId);
  const periods = filterStudent
    ? filterPeriodsByStudent(day.periods, filterStudent.id)
    : day.periods;
  const canFilter = students.length > 1 && day.periods.length > 0;
  const filterAction = {
    label: translate('today.filter.action'),
    icon: ListFilter,
    onPress: () => setIsFilterOpen(true),
  };
  return (
    <>
      <View style={canFilter && styles.headingWithAction}>
        <SectionLabel label={formatDayHeading(day)} action={canFilter ? filterAction : undefined} />
      </View>
      {filterStudent && (
        <Banner
          icon={ListFilter}
          message={translate('today.filter.active', { name: filterStudent.name })}
          action={{
            label: translate('today.filter.clear'),
            onPress: () => setFilterStudentId(null),
          }}
        />
      )}
      {periods.length > 0 ? (
        <Agenda date={date} periods={periods} currentTime={currentTime} />
      ) : (
        <NoLessonsState status={day.status} filterStudent={filterStudent} />
      )}
      {isFilterOpen && (
        <StudentFilterSheet
          students={students}
          studentId={filterStudent?.id ?? null}
          onChange={setFilterStudentId}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The action's touch target extends into the gaps above and below the heading.
  headingWithAction: { marginVertical: -10 },
});
