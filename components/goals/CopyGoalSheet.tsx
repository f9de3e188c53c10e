import { pick } from 'es-toolkit/object/pick';
import { useState, type ReactElement } from 'react';

import { OptionSheet } from '@/components/fields/OptionSheet';
import { useDocument } from '@/hooks/data/useDocuments';
import { useOwnStudents } from '@/hooks/schedule/useOwnStudents';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { formatGrade } from '@/lib/format/names';
import { sortByName } from '@/lib/text/search';
import { translate } from '@/locales/translate';
import type { Goal } from '@/types/teaching';

import { NewGoalSheet } from './NewGoalSheet';

/** Asks for a student, then opens a new goal prefilled from `goal` without its baseline or history. */
export function CopyGoalSheet({
  goal,
  onClose,
}: {
  goal: Goal;
  onClose: () => void;
}): ReactElement {
  const today = useSchoolDate();
  const otherStudents = sortByName(useOwnStudents()).filter(({ id }) => id !== goal.studentId);
  const [recipientId, setRecipientId] = useState<string | null>(null);
  const recipient = useDocument('students', recipientId);

  if (recipient) {
    const initialContent = {
      ...pick(goal, ['text', 'area', 'levelLabels']),
      targetDate: goal.targetDate > today ? goal.targetDate : undefined,
    };
    return <NewGoalSheet student={recipient} initialContent={initialContent} onClose={onClose} />;
  }
  return (
    <OptionSheet
      role="radio"
      title={translate('goals.actions.copy')}
      subtitle={goal.text}
      options={otherStudents.map(({ id, name, grade }) => ({
        value: id,
        label: name,
        description: formatGrade(grade),
      }))}
      selectedValues={[]}
      onSelect={setRecipientId}
      onClose={onClose}
    />
  );
}
