import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LessonCard } from '@/components/today/LessonCard';
import { Sheet } from '@/components/ui/Sheet';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import type { StaffWeek } from '@/lib/schedule/staffWeek';
import type { Lesson } from '@/lib/schedule/types';
import { findNearestLessonDate } from '@/lib/staff/lessonDate';
import { narrowLessonToStaff } from '@/lib/staff/weekSummary';
import {
  type CellPosition,
  formatCellPosition,
  isSamePosition,
} from '@/lib/timetables/cellPosition';
import type { Semester } from '@/types/calendar';

interface StaffLessonsSheetProps {
  week: StaffWeek;
  semester: Semester;
  position: CellPosition;
  onClose: () => void;
}

export function StaffLessonsSheet({
  week,
  semester,
  position,
  onClose,
}: StaffLessonsSheetProps): ReactElement {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const today = useSchoolDate();
  const lessons = week.lessons.filter((lesson) => isSamePosition(lesson, position));

  function openLesson(lesson: Lesson): void {
    const date = findNearestLessonDate(schedule, lesson, semester, today) ?? today;
    onClose();
    navigation.navigate('LessonDetail', { date, slotId: lesson.slotId });
  }

  return (
    <Sheet title={formatCellPosition(position)} onClose={onClose}>
      {lessons.map((lesson) => (
        <LessonCard
          key={lesson.slotId}
          lesson={narrowLessonToStaff(lesson, week.staffId)}
          onPress={() => openLesson(lesson)}
        />
      ))}
    </Sheet>
  );
}
