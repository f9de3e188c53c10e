import { sortBy } from 'es-toolkit/array';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { OptionRow } from '@/components/fields/OptionRow';
import { NewGoalSheet } from '@/components/goals/NewGoalSheet';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useDocumentsBy } from '@/hooks/data/useDocuments';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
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
  const { canWrite } = useWriteAccess(student);
  const [isNewGoalSheetOpen, setIsNewGoalSheetOpen] = useState(false);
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
        {canWrite && (
          <Button
            variant="text"
            icon={Plus}
            label={translate('plans.editor.newGoal')}
            aria-label={translate('plans.editor.newGoalFor', { name: student.name })}
            onPress={() => setIsNewGoalSheetOpen(true)}
          />
        )}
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
      {isNewGoalSheetOpen && (
        <NewGoalSheet
          student={student}
          onCreated={onToggle}
          onClose={() => setIsNewGoalSheetOpen(false)}
        />
      )}
    </Card>
  );
}
