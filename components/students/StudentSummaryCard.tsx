import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Layout';
import { useDocument, useDocuments } from '@/hooks/data/useDocuments';
import { useMemberName } from '@/hooks/data/useMembers';
import { useGoalScopes } from '@/hooks/goals/useGoalStandings';
import { listTeacherIds } from '@/lib/access';
import { sortByName } from '@/lib/text/search';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

import { GoalCountBadges } from './GoalCountBadges';
import { StudentStatusLine } from './StudentStatusLine';

export function StudentSummaryCard({ student }: { student: Student }): ReactElement {
  const inclusiveClass = useDocument('schoolClasses', student.inclusiveClassId);
  const specialClass = useDocument('schoolClasses', student.specialClassId);
  const assignedStaff = useDocuments('staff').filter(({ studentIds }) =>
    studentIds.includes(student.id),
  );
  const getMemberName = useMemberName();
  const areGoalsLoaded = useGoalScopes([student.id]) === 'loaded';
  const staffNames = sortByName(assignedStaff).map(({ name }) => name);
  const teacherNames = listTeacherIds(student).map(getMemberName);
  return (
    <Card>
      {!student.archived && (
        <>
          <StudentStatusLine student={student} />
          {areGoalsLoaded && <GoalCountBadges studentId={student.id} />}
          <Divider />
        </>
      )}
      <Row wrap align="flex-start">
        <Detail label={translate('timetables.locations.inclusive')} value={inclusiveClass?.name} />
        <Detail label={translate('timetables.locations.special')} value={specialClass?.name} />
        <Detail label={translate('students.fields.teachers')} value={teacherNames.join(', ')} />
        <Detail label={translate('students.fields.staff')} value={staffNames.join(', ')} />
        <Detail label={translate('students.fields.category')} value={student.category} />
      </Row>
    </Card>
  );
}

function Detail({ label, value }: { label: string; value: string | undefined }): ReactElement {
  return (
    <Column gap={1} style={styles.detail}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant={value ? 'strong' : 'body'}>{value || translate('common.none')}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ detail: { flexGrow: 1, flexBasis: '40%' } });
