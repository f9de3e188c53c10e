import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { TeachersSheet } from '@/components/students/TeachersSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useMemberName } from '@/hooks/data/useMembers';
import { useCanManageDocument } from '@/hooks/data/useCanManageDocument';
import { listTeacherIds } from '@/lib/access';
import { translate } from '@/locales/translate';
import type { SchoolClass, Student } from '@/types/roster';

interface ClassPeopleProps {
  schoolClass: SchoolClass;
  students: readonly Student[];
}

const AVATAR_SIZE = 36;

export function ClassPeople({ schoolClass, students }: ClassPeopleProps): ReactElement {
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const canManageTeachers = useCanManageDocument(schoolClass);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { ownerTeacherId } = schoolClass;
  return (
    <>
      <SectionLabel label={translate('classes.teachers')} />
      <ListCard>
        {listTeacherIds(schoolClass).map((userId) => (
          <ListRow
            key={userId}
            title={getMemberName(userId)}
            subtitle={translate(userId === ownerTeacherId ? 'classes.owner' : 'classes.coTeacher')}
            leading={<Avatar name={getMemberName(userId)} size={AVATAR_SIZE} />}
          />
        ))}
      </ListCard>
      {canManageTeachers && (
        <Button
          variant="dashed"
          icon={Users}
          label={translate('classes.share')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {students.length > 0 && (
        <>
          <SectionLabel label={translate('classes.students')} />
          <ListCard>
            {students.map(({ id, name, archived }) => (
              <ListRow
                key={id}
                title={name}
                leading={<Avatar name={name} size={AVATAR_SIZE} />}
                trailing={archived && <Badge label={translate('classes.archived')} />}
                onPress={() => navigation.navigate('StudentProfile', { studentId: id })}
              />
            ))}
          </ListCard>
        </>
      )}
      {isSheetOpen && (
        <TeachersSheet
          collection="schoolClasses"
          document={schoolClass}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
