import type { ReactElement } from 'react';

import { DateField } from '@/components/fields/DateField';
import { MultiSelectField } from '@/components/fields/MultiSelectField';
import { SelectField } from '@/components/fields/SelectField';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFieldBinding } from '@/components/forms/useFieldBinding';
import { Card } from '@/components/ui/Card';
import { LIMITS } from '@/constants/limits';
import type { PlanFormHandle } from '@/hooks/plans/usePlanForm';
import { usePlanLinkFields } from '@/hooks/plans/usePlanLinkFields';
import { usePlanStudentOptions } from '@/hooks/plans/usePlanStudentOptions';
import { translate } from '@/locales/translate';

export function LessonFields({ form }: { form: PlanFormHandle }): ReactElement {
  const { control } = form;
  const { periodSelection, noSchoolReason, changeDate, changePeriod, changeStudents } =
    usePlanLinkFields(form);
  const dateProps = useFieldBinding(control, 'date').valueProps;
  const periodProps = useFieldBinding(control, 'period').valueProps;
  const studentProps = useFieldBinding(control, 'studentIds').valueProps;
  const studentOptions = usePlanStudentOptions(studentProps.value);
  return (
    <Card>
      <DateField
        {...dateProps}
        label={translate('plans.editor.date')}
        hint={noSchoolReason ?? undefined}
        onChange={changeDate}
      />
      <SelectField
        {...periodProps}
        label={translate('plans.editor.period')}
        placeholder={translate('plans.editor.periodPlaceholder')}
        options={periodSelection.options}
        value={periodSelection.selectedValue}
        onChange={changePeriod}
      />
      <FormTextField control={control} name="subject" label={translate('plans.editor.subject')} />
      <MultiSelectField
        {...studentProps}
        label={translate('plans.editor.students')}
        placeholder={translate('plans.editor.studentsPlaceholder')}
        options={studentOptions}
        emptyMessage={translate('plans.editor.studentsEmpty')}
        maxCount={LIMITS.planStudentCount}
        onChange={changeStudents}
      />
    </Card>
  );
}
