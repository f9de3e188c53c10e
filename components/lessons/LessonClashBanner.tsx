import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useOwnStudents } from '@/hooks/schedule/useOwnStudents';
import { formatShortNames } from '@/lib/format/shortNames';
import type { Lesson } from '@/lib/schedule/types';
import { translate } from '@/locales/translate';

/** Links to Compare for the user's own students who have a clash in the period of `lesson`. */
export function LessonClashBanner({ lesson }: { lesson: Lesson }): ReactElement | null {
  const navigation = useNavigation();
  const ownStudents = useOwnStudents();
  const students = ownStudents.filter(({ id }) => lesson.clashingStudentIds.includes(id));
  const [firstStudent] = students;
  if (!firstStudent) return null;
  return (
    <Banner
      tone="error"
      message={translate('lessons.clash', {
        count: students.length,
        names: formatShortNames(students, ownStudents),
      })}
      action={{
        label: translate('timetables.compare'),
        onPress: () =>
          navigation.navigate('Compare', {
            studentId: firstStudent.id,
            semesterId: lesson.semesterId,
          }),
      }}
    />
  );
}
