import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useOwnStudents } from '@/hooks/schedule/useOwnStudents';
import { formatTimeRange } from '@/lib/format/times';
import type { DayEntry } from '@/lib/schedule/dayEntries';
import type { Lesson } from '@/lib/schedule/types';
import type { TimeSpan } from '@/lib/time/clockTimes';
import { formatLine } from '@/lib/today/lessonText';

import { AgendaLine } from './AgendaLine';
import { ClashWarning } from './ClashWarning';

interface LessonLineProps {
  entry: DayEntry;
  /** The times shown for the period. The line adds its own when its grade has other bells. */
  periodSpan: TimeSpan;
  icon?: LucideIcon;
  onOpenLesson: (lesson: Lesson) => void;
}

/** A lesson of the user's students or classes that someone else teaches. */
export function LessonLine({
  entry,
  periodSpan,
  icon,
  onOpenLesson,
}: LessonLineProps): ReactElement {
  const { lesson, students } = entry;
  const text = formatLine(entry, useOwnStudents());
  const hasOwnTimes = lesson.start !== periodSpan.start || lesson.end !== periodSpan.end;
  return (
    <AgendaLine icon={icon} text={text} onPress={() => onOpenLesson(lesson)}>
      {hasOwnTimes && <AppText variant="small">{formatTimeRange(lesson)}</AppText>}
      <ClashWarning lesson={lesson} students={students} />
    </AgendaLine>
  );
}
