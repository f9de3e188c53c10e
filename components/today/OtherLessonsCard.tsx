import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import type { PeriodProgress } from '@/lib/schedule/currentPeriod';
import type { Lesson } from '@/lib/schedule/types';
import type { DayPeriod } from '@/lib/schedule/userDay';

import { LessonLine } from './LessonLine';
import { MinutesLeftBadge } from './MinutesLeftBadge';
import { TimeColumn } from './TimeColumn';

interface OtherLessonsCardProps {
  period: DayPeriod;
  progress: PeriodProgress | null;
  onOpenLesson: (lesson: Lesson) => void;
}

/** A period in which the user teaches no lesson: its times, and where their students are. */
export function OtherLessonsCard({
  period,
  progress,
  onOpenLesson,
}: OtherLessonsCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={[styles.card, progress && styles.current]}>
      <TimeColumn span={period} />
      <View style={styles.accent} />
      <Column flex gap={0}>
        {progress && (
          <View style={styles.badge}>
            <MinutesLeftBadge progress={progress} />
          </View>
        )}
        {period.entries.map((entry) => (
          <LessonLine
            key={entry.lesson.slotId}
            entry={entry}
            periodSpan={period}
            onOpenLesson={onOpenLesson}
          />
        ))}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  current: { borderColor: colors.primary, boxShadow: shadows.primary },
  accent: {
    alignSelf: 'stretch',
    width: 4,
    marginVertical: SPACING.small,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
  },
  badge: { marginTop: SPACING.small },
}));
