import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';

import { StudentCard } from '@/components/students/StudentCard';
import { StudentFilterBar } from '@/components/students/StudentFilterBar';
import { StudentsEmptyState } from '@/components/students/StudentsEmptyState';
import type { LabeledAction } from '@/components/ui/Button';
import { ListScreen } from '@/components/ui/ListScreen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useDocuments } from '@/hooks/data/useDocuments';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useMember } from '@/hooks/session/useSession';
import { useProgressiveResults } from '@/hooks/ui/useProgressiveResults';
import { filterStudents, STUDENT_VIEWS, type StudentFilter } from '@/lib/students/studentFilter';
import { sortByName } from '@/lib/text/search';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

const INITIAL_CARD_COUNT = 5;

const VIEW_OPTIONS = STUDENT_VIEWS.map((view) => ({
  value: view,
  label: translate(`students.views.${view}`),
}));

function renderStudent({ item }: { item: Student }): ReactElement {
  return <StudentCard student={item} />;
}

export function StudentsScreen(): ReactElement {
  const navigation = useNavigation();
  const { userId, role } = useMember();
  const { canWrite } = useWriteAccess();
  // A staff member's device holds only their assigned students, so `all` lists exactly those.
  const isStaff = role === 'staff';
  const [filter, setFilter] = useState<StudentFilter>({
    view: isStaff ? 'all' : 'mine',
    query: '',
    classId: null,
  });

  const students = useDocuments('students');
  const sortedStudents = useMemo(() => sortByName(students), [students]);
  const matchingStudents = useMemo(
    () => filterStudents(sortedStudents, filter, userId),
    [sortedStudents, filter, userId],
  );
  const listedStudents = useProgressiveResults(matchingStudents, filter, INITIAL_CARD_COUNT);

  const addAction: LabeledAction = {
    icon: Plus,
    label: translate('students.add'),
    onPress: () => navigation.navigate('StudentEditor', {}),
  };
  return (
    <ListScreen
      title={translate('navigation.tabs.students')}
      eyebrow={translate('students.count', { count: matchingStudents.length })}
      headerContent={
        !isStaff && (
          <SegmentedTabs
            variant="header"
            label={translate('students.views.label')}
            options={VIEW_OPTIONS}
            value={filter.view}
            onChange={(view) => setFilter({ ...filter, view })}
          />
        )
      }
      fab={canWrite ? addAction : undefined}
      data={listedStudents}
      renderItem={renderStudent}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={3}
      emptyState={<StudentsEmptyState filter={filter} onChange={setFilter} />}
    >
      {students.length > 0 && <StudentFilterBar filter={filter} onChange={setFilter} />}
    </ListScreen>
  );
}
