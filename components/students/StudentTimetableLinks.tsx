import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { getOwnerTimetableId } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

interface StudentTimetableLinksProps {
  student: Student;
  semesterId: string;
}

export function StudentTimetableLinks({
  student,
  semesterId,
}: StudentTimetableLinksProps): ReactElement {
  const navigation = useNavigation();
  const { canWrite } = useWriteAccess(student);
  const timetableId = getOwnerTimetableId(student, semesterId);
  return (
    <Row wrap gap={SPACING.small}>
      <Button
        compact
        variant="secondary"
        icon={Columns2}
        label={translate('students.profile.compare')}
        style={styles.button}
        onPress={() => navigation.navigate('Compare', { studentId: student.id })}
      />
      <Button
        compact
        label={translate(
          canWrite ? 'students.profile.editTimetable' : 'students.profile.openTimetable',
        )}
        style={styles.button}
        onPress={() => navigation.navigate('TimetableEditor', { timetableId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
