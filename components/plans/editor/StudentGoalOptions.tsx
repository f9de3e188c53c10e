import { sortBy } from 'es-toolkit/array/sortBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionRow } from '@/components/fields/OptionRow';
import { NewGoalButton } from '@/components/goals/NewGoalButton';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useDocumentsBy } from '@/hooks/data/useDocuments';
import { useGoalScopes } from '@/hooks/goals/useGoalStandings';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

interface StudentGoalOptionsProps {
  student: Student;
  selectedGoalIds: readonly string[];
  onToggle: (goalId: string) => void;
}

/** The student's active goals, and any inactive goal that the plan already links. */
export function StudentGoalOptions({
  student,
  selectedGoalIds,
  onToggle,
}: StudentGoalOptionsProps): ReactElement {
  const loadStatus = useGoalScopes([student.id]);
  const goals = sortBy(useDocumentsBy('goals', 'studentId', student.id), [
    'createdAt',
    'id',
  ]).filter((goal) => goal.status === 'active' || selectedGoalIds.includes(goal.id));
  return (
    <Card role="group" aria-label={student.name} gap={SPACING.tiny}>
      <Row>
        <Avatar name={student.name} size={36} />
        <AppText variant="cardTitle" flex>
          {student.name}
        </AppText>
        <NewGoalButton student={student} onCreated={onToggle} />
      </Row>
      {goals.length === 0 && <AppText>{translate(`lessons.goals.empty.${loadStatus}`)}</AppText>}
      <View>
        {goals.map((goal) => (
          <OptionRow
            key={goal.id}
            role="checkbox"
            label={goal.text}
            isSelected={selectedGoalIds.includes(goal.id)}
            onPress={() => onToggle(goal.id)}
          />
        ))}
      </View>
    </Card>
  );
}
