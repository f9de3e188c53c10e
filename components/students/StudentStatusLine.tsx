import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { type ColorName, SPACING } from '@/constants/theme';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useSchoolClock } from '@/hooks/schedule/useSchoolClock';
import { useMember } from '@/hooks/session/useSession';
import { getStudentLessons } from '@/lib/schedule/lessons';
import { getStudentStatus, type StudentStatus } from '@/lib/students/studentStatus';
import type { Student } from '@/types/roster';

const APPEARANCE: Record<StudentStatus['kind'], { icon: LucideIcon; color: ColorName }> = {
  current: { icon: MapPin, color: 'primary' },
  clash: { icon: TriangleAlert, color: 'error' },
  next: { icon: Clock, color: 'body' },
  finished: { icon: House, color: 'caption' },
  noLessons: { icon: House, color: 'caption' },
};

/** Shows the student's current or next lesson. */
export function StudentStatusLine({ student }: { student: Student }): ReactElement {
  const schedule = useSchedule();
  const { staffId } = useMember();
  const { date, time } = useSchoolClock();
  const lessons = useMemo(
    () => getStudentLessons(schedule, student, date),
    [schedule, student, date],
  );
  const { kind, text } = getStudentStatus(student.id, lessons, time, staffId);
  const { icon, color } = APPEARANCE[kind];
  return (
    <Row gap={SPACING.small}>
      <Icon icon={icon} color={color} size={16} />
      <AppText flex variant="caption" weight="semibold" color={color}>
        {text}
      </AppText>
    </Row>
  );
}
