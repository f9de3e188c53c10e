import { type ReactElement, useCallback, useState } from 'react';

import { AchievedPrompt } from '@/components/goals/AchievedPrompt';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useEvaluationActions } from '@/hooks/goals/useEvaluationActions';
import { useLessonScoring } from '@/hooks/lessons/useLessonScoring';
import { useStudentScores } from '@/hooks/lessons/useLessonState';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { isRecordable } from '@/lib/lessons/datedLesson';
import { countScores, type LessonState } from '@/lib/lessons/scoring';
import { translate } from '@/locales/translate';

import { StudentScoreCard } from './StudentScoreCard';

/** Two students' cards fill a phone's viewport. */
const INITIAL_CARD_COUNT = 2;

export function GoalsSection({ lesson, plan, log }: LessonState): ReactElement | null {
  const today = useSchoolDate();
  const { promptGoalId, closePrompt, ...evaluationActions } = useEvaluationActions();
  const scoring = useLessonScoring(lesson, log, evaluationActions);
  const [isExpanded, setIsExpanded] = useState(false);
  // The plan does not link a goal that is created here, so creating one expands the list.
  const expandGoals = useCallback(() => setIsExpanded(true), []);
  const linkedScores = useStudentScores({ lesson, plan, log });
  const allScores = useStudentScores({ lesson, plan, log, includesUnlinkedGoals: true });
  const studentScores = isExpanded ? allScores : linkedScores;
  const { goalCount, scoredCount } = countScores(studentScores);
  const unlinkedGoalCount = countScores(allScores).goalCount - countScores(linkedScores).goalCount;
  const canHaveScores = isRecordable(lesson, today);

  if (studentScores.length === 0) return null;
  return (
    <>
      <SectionLabel
        label={
          canHaveScores && goalCount > 0
            ? translate('lessons.goals.titleWithCount', { scoredCount, goalCount })
            : translate('lessons.goals.title')
        }
      />
      {!canHaveScores && goalCount > 0 && (
        <AppText variant="caption">
          {translate(lesson.period === null ? 'lessons.goals.noPeriod' : 'lessons.goals.future')}
        </AppText>
      )}
      {studentScores.map((scores, index) => (
        <DeferredContent key={scores.studentId} isDeferred={index >= INITIAL_CARD_COUNT}>
          <StudentScoreCard
            lesson={lesson}
            studentScores={scores}
            scoring={scoring}
            isLimitedToPlan={plan !== null && !isExpanded}
            onGoalCreated={expandGoals}
          />
        </DeferredContent>
      ))}
      {scoring && unlinkedGoalCount > 0 && (
        <DeferredContent isDeferred={studentScores.length > INITIAL_CARD_COUNT}>
          <Button
            variant="dashed"
            label={
              isExpanded
                ? translate('lessons.goals.showLinked')
                : translate('lessons.goals.showAll', { count: unlinkedGoalCount })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </DeferredContent>
      )}
      {promptGoalId && <AchievedPrompt goalId={promptGoalId} onClose={closePrompt} />}
    </>
  );
}
