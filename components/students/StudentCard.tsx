import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useMember } from '@/hooks/session/useSession';
import { isTaughtBy } from '@/lib/access';
import { describeOwner } from '@/lib/timetables/timetableOwners';
import type { Student } from '@/types/roster';

import { GoalCountBadges } from './GoalCountBadges';
import { StudentStatusLine } from './StudentStatusLine';

export const StudentCard = memo(function StudentCard({
  student,
}: {
  student: Student;
}): ReactElement {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const isOwnStudent = isTaughtBy(student, useMember().userId);
  return (
    <Card gap={10} onPress={() => navigation.navigate('StudentProfile', { studentId: student.id })}>
      <Row>
        <Avatar name={student.name} />
        <Column flex gap={1}>
          <AppText variant="cardTitle">{student.name}</AppText>
          <AppText variant="caption">{describeOwner(schedule, student)}</AppText>
        </Column>
        <Icon icon={ChevronRight} />
      </Row>
      {!student.archived && <StudentStatusLine student={student} />}
      {!student.archived && isOwnStudent && <GoalCountBadges studentId={student.id} />}
    </Card>
  );
});
