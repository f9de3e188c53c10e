import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

import { NewGoalSheet } from './NewGoalSheet';

interface NewGoalButtonProps {
  student: Student;
  onCreated: (goalId: string) => void;
}

/** Creates a goal in a sheet. Renders nothing unless the user can write the goals of `student`. */
export function NewGoalButton({ student, onCreated }: NewGoalButtonProps): ReactElement {
  const { canWrite } = useWriteAccess(student);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {canWrite && (
        <Button
          variant="text"
          icon={Plus}
          label={translate('goals.newGoal')}
          aria-label={translate('goals.newGoalFor', { name: student.name })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <NewGoalSheet
          student={student}
          onCreated={onCreated}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
