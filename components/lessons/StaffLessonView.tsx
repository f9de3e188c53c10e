import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { createDatedLesson } from '@/lib/lessons/datedLesson';
import { formatLessonPosition } from '@/lib/lessons/lessonLabels';
import type { Lesson } from '@/lib/schedule/types';
import { getLessonTitle } from '@/lib/today/lessonText';
import type { IsoDate } from '@/types/primitives';

import { LessonDetailsCard } from './LessonDetailsCard';

/** Support staff see only the time, location and people of a lesson. */
export function StaffLessonView({ date, lesson }: { date: IsoDate; lesson: Lesson }): ReactElement {
  return (
    <Screen
      title={getLessonTitle(lesson)}
      subtitle={formatLessonPosition(createDatedLesson(date, lesson))}
    >
      <LessonDetailsCard lesson={lesson} />
    </Screen>
  );
}
