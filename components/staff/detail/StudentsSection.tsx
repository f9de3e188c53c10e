import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { listAssignedStudents } from '@/lib/staff/assignedOwners';
import { describeOwner } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';
import type { Staff } from '@/types/roster';

export function StudentsSection({ staff }: { staff: Staff }): ReactElement {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const students = listAssignedStudents(schedule, staff);
  return (
    <>
      <SectionLabel label={translate('staff.students.title')} />
      <ListCard>
        {students.length === 0 && (
          <ListRow
            leading={<IconBox icon={Users} tone="neutral" />}
            title={translate('staff.students.emptyTitle')}
            subtitle={translate('staff.students.emptyMessage')}
          />
        )}
        {students.map((student) => (
          <ListRow
            key={student.id}
            leading={<Avatar name={student.name} />}
            title={student.name}
            subtitle={describeOwner(schedule, student)}
            onPress={() => navigation.navigate('StudentProfile', { studentId: student.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
