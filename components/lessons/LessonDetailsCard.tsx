import { compact } from 'es-toolkit/array/compact';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { ClashWarning } from '@/components/today/ClashWarning';
import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useMemberName } from '@/hooks/data/useMembers';
import { formatDuration, formatTimeRange } from '@/lib/format/times';
import { listLessonTeacherIds } from '@/lib/lessons/lessonTeachers';
import type { Lesson } from '@/lib/schedule/types';
import { getMinutesBetween } from '@/lib/time/clockTimes';
import { formatBellScheduleNames } from '@/lib/today/headings';
import { translate } from '@/locales/translate';

/** The time, location and people of a lesson. */
export function LessonDetailsCard({ lesson }: { lesson: Lesson }): ReactElement {
  const { start, end, bellScheduleName, room, location, schoolClass, students, staff } = lesson;
  const getMemberName = useMemberName();
  const teacherNames = compact(listLessonTeacherIds(lesson).map(getMemberName));
  const duration = formatDuration(getMinutesBetween(start, end));
  const [locationTitle = '', ...locationDetails] = compact([
    room,
    schoolClass?.name,
    translate(`timetables.locations.${location}`),
  ]);
  return (
    <ListCard>
      <ListRow
        leading={<IconBox icon={Clock} tone="sky" />}
        title={formatTimeRange(lesson)}
        subtitle={`${duration} · ${formatBellScheduleNames(compact([bellScheduleName]))}`}
      />
      <ListRow
        leading={<IconBox icon={MapPin} tone="teal" />}
        title={locationTitle}
        subtitle={locationDetails.join(' · ')}
      />
      {teacherNames.length > 0 && (
        <ListRow
          leading={<IconBox icon={GraduationCap} tone="indigo" />}
          title={teacherNames.join(' · ')}
          subtitle={translate('lessons.details.teachers', { count: teacherNames.length })}
        />
      )}
      {students.length > 0 && (
        <ListRow
          leading={<IconBox icon={Users} tone="fuchsia" />}
          title={students.map(({ name }) => name).join(' · ')}
          subtitle={translate('lessons.details.students', { count: students.length })}
        >
          <ClashWarning lesson={lesson} students={students} />
        </ListRow>
      )}
      {staff.length > 0 && (
        <ListRow
          leading={<IconBox icon={HandHelping} tone="orange" />}
          title={staff.map(({ name }) => name).join(' · ')}
          subtitle={translate('lessons.details.staff')}
        />
      )}
    </ListCard>
  );
}
