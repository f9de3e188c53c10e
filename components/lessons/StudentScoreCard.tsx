import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NewGoalButton } from '@/components/goals/NewGoalButton';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useDocument, useDocumentsBy } from '@/hooks/data/useDocuments';
import { useGoalScopes } from '@/hooks/goals/useGoalStandings';
import type { LessonScoring } from '@/hooks/lessons/useLessonScoring';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import { formatGrade } from '@/lib/format/names';
import type { DatedLesson } from '@/lib/lessons/datedLesson';
import type { StudentScores } from '@/lib/lessons/scoring';
import { translate } from '@/locales/translate';

import { GoalScoreRow } from './GoalScoreRow';

interface StudentScoreCardProps {
  lesson: DatedLesson;
  studentScores: StudentScores;
  /** Null renders the card without controls. */
  scoring: LessonScoring | null;
  /** True when `studentScores` omits the goals that the plan does not link. */
  isLimitedToPlan: boolean;
  onGoalCreated: () => void;
}

/** Props are compared by value, so a score renders only the card that it changes. */
export const StudentScoreCard = memo(function StudentScoreCard({
  lesson,
  studentScores,
  scoring,
  isLimitedToPlan,
  onGoalCreated,
}: StudentScoreCardProps): ReactElement | null {
  const { studentId, isAbsent, scores } = studentScores;
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const student = useDocument('students', studentId);
  const loadStatus = useGoalScopes([studentId]);
  const goals = useDocumentsBy('goals', 'studentId', studentId);
  if (!student) return null;
  const { name, grade } = student;
  const hasActiveGoal = goals.some(({ status }) => status === 'active');
  const needsGoal = loadStatus === 'loaded' && !hasActiveGoal && !isAbsent;

  function getEmptyMessage(): string | null {
    if (isAbsent) return translate('lessons.absence.hint');
    if (loadStatus !== 'loading' && scores.length > 0) return null;
    if (loadStatus === 'loaded' && isLimitedToPlan && hasActiveGoal)
      return translate('lessons.goals.noneLinked');
    return translate(`lessons.goals.empty.${loadStatus}`);
  }
  const emptyMessage = getEmptyMessage();
  // A narrow row fits the name and either the avatar or the controls.
  const showsAvatar = !isNarrow || !scoring;

  return (
    <Card role="group" aria-label={name} gap={10} style={styles.card}>
      <Row wrap gap={SPACING.small}>
        <Touchable
          onPress={() => navigation.navigate('StudentProfile', { studentId, tab: 'goals' })}
          style={styles.student}
        >
          {showsAvatar && <Avatar name={name} />}
          <Column flex gap={0}>
            <AppText variant="cardTitle">{name}</AppText>
            <AppText variant="caption">{formatGrade(grade)}</AppText>
          </Column>
        </Touchable>
        {scoring && (
          <Row gap={6}>
            <IconButton
              variant="outlined"
              icon={FilePenLine}
              label={translate('lessons.addRecordFor', { name })}
              onPress={() => navigation.navigate('RecordEditor', { studentId, date: lesson.date })}
            />
            <Chip
              label={translate('lessons.absence.absent')}
              aria-label={translate('lessons.absence.absentLabel', { name })}
              isSelected={isAbsent}
              onPress={() => scoring.toggleAbsence(studentScores, name)}
            />
          </Row>
        )}
      </Row>
      {emptyMessage ? (
        <Row style={styles.emptyRow}>
          <AppText flex>{emptyMessage}</AppText>
          {needsGoal && <NewGoalButton student={student} onCreated={onGoalCreated} />}
        </Row>
      ) : (
        <Column gap={SPACING.tiny}>
          {scores.map((score) => (
            <GoalScoreRow key={score.goal.id} lesson={lesson} score={score} scoring={scoring} />
          ))}
        </Column>
      )}
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  // The last row's touch targets supply the rest of the bottom padding.
  card: { paddingBottom: SPACING.tiny },
  student: { flexGrow: 1, flexBasis: 115, flexDirection: 'row', alignItems: 'center', gap: 10 },
  emptyRow: { minHeight: SIZES.touchTarget },
});
