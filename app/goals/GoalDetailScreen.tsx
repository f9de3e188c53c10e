import type { ReactElement } from 'react';

import { GoalDetail } from '@/components/goals/GoalDetail';
import { MissingGoalScreen } from '@/components/goals/MissingGoalScreen';
import { useDocument } from '@/hooks/data/useDocuments';
import { useGoalScopes } from '@/hooks/goals/useGoalStandings';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { translate } from '@/locales/translate';

export function GoalDetailScreen(): ReactElement {
  const { studentId, goalId } = useRouteParams<'GoalDetail'>();
  const loadStatus = useGoalScopes([studentId]);
  const goal = useDocument('goals', goalId);
  const student = useDocument('students', goal?.studentId);

  if (!goal || !student)
    return (
      <MissingGoalScreen
        title={translate('goals.title')}
        missingDocument="goal"
        loadStatus={loadStatus}
      />
    );
  return <GoalDetail key={goal.id} student={student} goal={goal} loadStatus={loadStatus} />;
}
