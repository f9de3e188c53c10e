import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { LevelButtons } from '@/components/goals/LevelButtons';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { RADII, SPACING } from '@/constants/theme';
import { useDocumentsBy } from '@/hooks/data/useDocuments';
import type { LessonScoring } from '@/hooks/lessons/useLessonScoring';
import { createStyles } from '@/hooks/ui/createStyles';
import type { LessonPosition } from '@/lib/lessons/lessonPosition';
import { findPreviousEvaluation } from '@/lib/lessons/previousEvaluation';
import type { GoalScore } from '@/lib/lessons/scoring';
import { translate } from '@/locales/translate';
import type { Level } from '@/types/primitives';

import { ScoreCaption } from './ScoreCaption';
import { ScoreCommentSheet } from './ScoreCommentSheet';

interface GoalScoreRowProps {
  lesson: LessonPosition;
  score: GoalScore;
  /** Null renders the row without controls. */
  scoring: LessonScoring | null;
}

/** Props are compared by value, so a score renders only the row that it changes. */
export const GoalScoreRow = memo(function GoalScoreRow({
  lesson: { date, period },
  score,
  scoring,
}: GoalScoreRowProps): ReactElement {
  const { goal, evaluation } = score;
  const styles = useStyles();
  const [isCommentSheetOpen, setIsCommentSheetOpen] = useState(false);
  const evaluations = useDocumentsBy('goalEvaluations', 'goalId', goal.id);
  const previousLevel = useMemo(
    () => findPreviousEvaluation(evaluations, { date, period })?.level ?? null,
    [evaluations, date, period],
  );
  const level = evaluation?.level ?? null;

  function selectLevel(selectedLevel: Level): void {
    if (selectedLevel !== level) void scoring?.saveScore(score, { level: selectedLevel });
  }

  return (
    <View style={!scoring && styles.readOnlyRow}>
      <AppText variant="strong" style={scoring && styles.goalText}>
        {goal.text}
      </AppText>
      {scoring && (
        <LevelButtons
          goal={goal}
          value={level}
          previousLevel={previousLevel}
          onChange={selectLevel}
        />
      )}
      <Row gap={0} style={styles.captionRow}>
        <ScoreCaption goal={goal} level={level} previousLevel={previousLevel} />
        {scoring && evaluation && (
          <Button
            variant="text"
            label={translate('lessons.score.clear')}
            aria-label={translate('lessons.score.clearFor', { goal: goal.text })}
            onPress={() => scoring.clearScore(evaluation)}
          />
        )}
        {scoring && (
          <Button
            variant="text"
            label={translate('lessons.score.comment')}
            aria-label={translate('lessons.score.commentFor', { goal: goal.text })}
            onPress={() => setIsCommentSheetOpen(true)}
          />
        )}
      </Row>
      {evaluation?.comment ? <AppText style={styles.comment}>{evaluation.comment}</AppText> : null}
      {isCommentSheetOpen && (
        <ScoreCommentSheet
          score={score}
          previousLevel={previousLevel}
          scoring={scoring}
          onClose={() => setIsCommentSheetOpen(false)}
        />
      )}
    </View>
  );
}, isEqual);

const useStyles = createStyles(({ colors }) => ({
  readOnlyRow: { gap: 2, paddingBottom: SPACING.gap },
  goalText: { marginBottom: SPACING.small },
  // Cancels the text button's padding, so that its label aligns with the level buttons.
  captionRow: { marginRight: -SPACING.small },
  comment: {
    marginBottom: SPACING.gap,
    paddingVertical: SPACING.small,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.input,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
