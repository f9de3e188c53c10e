import { partition } from 'es-toolkit/array/partition';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { LessonStateBadge } from '@/components/lessons/LessonStateBadge';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useOwnStudents } from '@/hooks/schedule/useOwnStudents';
import { findCurrentPeriod, getPeriodProgress } from '@/lib/schedule/currentPeriod';
import type { Lesson } from '@/lib/schedule/types';
import type { DayPeriod } from '@/lib/schedule/userDay';
import { formatLinesSummary } from '@/lib/today/lessonText';
import type { ClockTime, IsoDate } from '@/types/primitives';

import { AgendaLine } from './AgendaLine';
import { LessonCard } from './LessonCard';
import { LessonLine } from './LessonLine';
import { OtherLessonsCard } from './OtherLessonsCard';

interface PeriodSectionProps {
  date: IsoDate;
  period: DayPeriod;
  /** Null when the displayed date is not today. */
  currentTime: ClockTime | null;
  onOpenLesson: (lesson: Lesson) => void;
}

/** Cards, then lines. Outside the current period, several lines collapse into one summary. */
export function PeriodSection({
  date,
  period,
  currentTime,
  onOpenLesson,
}: PeriodSectionProps): ReactElement {
  const ownStudents = useOwnStudents();
  const [isExpanded, setIsExpanded] = useState(false);
  const [cards, lines] = partition(period.entries, ({ kind }) => kind === 'card');
  const lessons = period.entries.map(({ lesson }) => lesson);
  const currentLesson = currentTime ? findCurrentPeriod(lessons, currentTime) : null;

  if (cards.length === 0) {
    const progress = currentTime ? getPeriodProgress(currentLesson ?? period, currentTime) : null;
    return <OtherLessonsCard period={period} progress={progress} onOpenLesson={onOpenLesson} />;
  }

  const hasClash = lines.some(({ lesson }) => lesson.clashingStudentIds.length > 0);
  const isCollapsed = lines.length > 1 && !isExpanded && !currentLesson && !hasClash;
  return (
    <View>
      <Column gap={SPACING.small}>
        {/* Cards have no state, so index keys let another date reuse their views. */}
        {cards.map(({ lesson }, index) => (
          <LessonCard
            key={index}
            lesson={lesson}
            badge={<LessonStateBadge date={date} lesson={lesson} />}
            progress={currentTime ? getPeriodProgress(lesson, currentTime) : null}
            onPress={() => onOpenLesson(lesson)}
          />
        ))}
      </Column>
      {isCollapsed ? (
        <AgendaLine
          icon={DoorOpen}
          text={formatLinesSummary(lines, ownStudents)}
          numberOfLines={1}
          trailing={<Icon icon={ChevronDown} size={17} />}
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        lines.map((entry) => (
          <LessonLine
            key={entry.lesson.slotId}
            entry={entry}
            periodSpan={period}
            icon={DoorOpen}
            onOpenLesson={onOpenLesson}
          />
        ))
      )}
    </View>
  );
}
