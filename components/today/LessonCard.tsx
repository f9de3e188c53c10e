import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RADII, SPACING } from '@/constants/theme';
import { useOwnStudents } from '@/hooks/schedule/useOwnStudents';
import { useMember } from '@/hooks/session/useSession';
import { createStyles } from '@/hooks/ui/createStyles';
import { useTheme } from '@/hooks/ui/useTheme';
import type { PeriodProgress } from '@/lib/schedule/currentPeriod';
import type { Lesson } from '@/lib/schedule/types';
import { getSubjectTone } from '@/lib/subjectTone';
import { formatLessonDetails, getLessonTitle } from '@/lib/today/lessonText';
import { translate } from '@/locales/translate';

import { ClashWarning } from './ClashWarning';
import { MinutesLeftBadge } from './MinutesLeftBadge';
import { TimeColumn } from './TimeColumn';

interface LessonCardProps {
  lesson: Lesson;
  onPress: () => void;
  /** Static content beside the subject. The minutes left replace it while `progress` is set. */
  badge?: ReactNode;
  /** Highlights the card as the current lesson. */
  progress?: PeriodProgress | null;
  /** Static content below the details. */
  children?: ReactNode;
}

export function LessonCard({
  lesson,
  onPress,
  badge,
  progress,
  children,
}: LessonCardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const { staffId } = useMember();
  const ownStudents = useOwnStudents();
  const title = getLessonTitle(lesson);
  const tone = getSubjectTone(title);
  const otherStaff = lesson.staff.filter(({ id }) => id !== staffId);
  const details = formatLessonDetails({ ...lesson, staff: otherStaff }, ownStudents);
  return (
    <Card tone={tone} onPress={onPress} style={[styles.card, progress && styles.current]}>
      <Row gap={SPACING.gap}>
        <TimeColumn span={lesson} />
        <View style={[styles.accent, { backgroundColor: tones[tone].accent }]} />
        <Column flex gap={2}>
          <Row wrap justify="space-between" gap={SPACING.tiny}>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {progress ? <MinutesLeftBadge progress={progress} /> : badge}
          </Row>
          {details ? <AppText numberOfLines={3}>{details}</AppText> : null}
          <ClashWarning lesson={lesson} students={lesson.students} />
          {children}
          {progress && (
            <View style={styles.progress}>
              <ProgressBar
                fraction={progress.elapsedFraction}
                label={translate('today.periodProgress')}
                height={5}
                trackColor="card"
              />
            </View>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: { padding: SPACING.gap, borderWidth: 2, borderColor: 'transparent' },
  current: { borderColor: colors.primary, boxShadow: shadows.primary },
  accent: { width: 4, height: 40, borderRadius: RADII.pill },
  title: { flexShrink: 1 },
  progress: { marginTop: SPACING.tiny },
}));
