import { compact } from 'es-toolkit/array/compact';
import { union } from 'es-toolkit/array/union';
import { xor } from 'es-toolkit/array/xor';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Field } from '@/components/fields/Field';
import { useFieldBinding } from '@/components/forms/useFieldBinding';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useDocumentIndex, useDocumentsById } from '@/hooks/data/useDocuments';
import type { PlanFormHandle } from '@/hooks/plans/usePlanForm';
import { translate } from '@/locales/translate';

import { StudentGoalOptions } from './StudentGoalOptions';

export function ObjectivesField({ form: { control } }: { form: PlanFormHandle }): ReactElement {
  const { valueProps } = useFieldBinding(control, 'goalIds');
  const { value: goalIds, onChange } = valueProps;
  const studentIds = useWatch({ control, name: 'studentIds' });
  const studentsById = useDocumentsById('students');
  const goalsByStudentId = useDocumentIndex('goals', 'studentId');
  const students = compact(studentIds.map((id) => studentsById.get(id)));
  const unselectedGoalIds = studentIds
    .flatMap((id) => goalsByStudentId[id] ?? [])
    .filter((goal) => goal.status === 'active' && !goalIds.includes(goal.id))
    .map((goal) => goal.id);
  const selectAllAction = {
    label: translate('plans.editor.selectAll'),
    onPress: () => onChange(union(goalIds, unselectedGoalIds)),
  };

  return (
    <>
      <SectionLabel
        label={translate('plans.objectives')}
        action={unselectedGoalIds.length > 0 ? selectAllAction : undefined}
      />
      <Field {...valueProps} isLabelHidden label={translate('plans.objectives')}>
        <Column>
          {students.length === 0 && <AppText>{translate('plans.editor.noStudents')}</AppText>}
          {students.map((student) => (
            <StudentGoalOptions
              key={student.id}
              student={student}
              selectedGoalIds={goalIds}
              onToggle={(goalId) => onChange(xor(goalIds, [goalId]))}
            />
          ))}
        </Column>
      </Field>
    </>
  );
}
