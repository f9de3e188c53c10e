import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { useDocument, useDocumentsBy } from '@/hooks/data/useDocuments';
import { useGoalActions } from '@/hooks/goals/useGoalActions';
import { formatDate } from '@/lib/format/dates';
import { getAchievementEvidence } from '@/lib/goals/descriptions';
import { translate } from '@/locales/translate';
import type { Goal } from '@/types/teaching';

import { Celebration } from './Celebration';
import { GoalSaveButton } from './GoalSaveButton';
import { LevelBox } from './LevelBox';
import { NewGoalSheet } from './NewGoalSheet';

interface AchievedPromptProps {
  goalId: string;
  onClose: () => void;
}

/** Offers to mark the goal achieved and, once it is, to write the student's next goal. */
export function AchievedPrompt({ goalId, onClose }: AchievedPromptProps): ReactElement | null {
  const goal = useDocument('goals', goalId);
  const student = useDocument('students', goal?.studentId);
  const { setGoalStatus } = useGoalActions();
  const [isWritingNextGoal, setIsWritingNextGoal] = useState(false);

  if (!goal || !student) return null;
  if (isWritingNextGoal)
    return (
      <NewGoalSheet student={student} initialContent={{ area: goal.area }} onClose={onClose} />
    );

  const isAchieved = goal.status === 'achieved';
  const mainAction = isAchieved
    ? {
        icon: Plus,
        label: translate('goals.achievedPrompt.writeNext'),
        onPress: () => setIsWritingNextGoal(true),
      }
    : {
        label: translate('goals.actions.markAchieved'),
        onPress: () => setGoalStatus(goal, 'achieved'),
      };

  return (
    <Sheet
      title={translate(`goals.achievedPrompt.${isAchieved ? 'markedTitle' : 'title'}`)}
      subtitle={student.name}
      onClose={onClose}
      footer={
        <>
          <GoalSaveButton owner={student} {...mainAction} />
          <Button
            variant="text"
            label={translate(`goals.achievedPrompt.${isAchieved ? 'notNow' : 'keepTracking'}`)}
            onPress={onClose}
          />
        </>
      }
    >
      <Celebration />
      <AppText variant="cardTitle" align="center" numberOfLines={4}>
        {goal.text}
      </AppText>
      {isAchieved ? (
        <AppText align="center" aria-live="polite">
          {translate('goals.achievedPrompt.markedMessage', { name: student.name })}
        </AppText>
      ) : (
        <AchievementEvidence goal={goal} />
      )}
    </Sheet>
  );
}

function AchievementEvidence({ goal }: { goal: Goal }): ReactElement {
  const evaluations = useDocumentsBy('goalEvaluations', 'goalId', goal.id);
  const { recentEvaluations, summary } = getAchievementEvidence(goal, evaluations);
  return (
    <>
      <Row justify="center">
        {recentEvaluations.map(({ id, level, date }) => (
          <Column key={id} align="center" gap={SPACING.tiny}>
            <LevelBox level={level} />
            <AppText variant="small">{formatDate(date)}</AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="strong" color="success" align="center">
        {summary}
      </AppText>
    </>
  );
}
