import type { ReactElement } from 'react';

import { FormChipField } from '@/components/forms/FormChipField';
import { FormDateField } from '@/components/forms/FormDateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { GOAL_AREAS } from '@/constants/enums';
import type { GoalForm } from '@/hooks/goals/useGoalForm';
import { translate } from '@/locales/translate';

export function GoalFields({ form: { control } }: { form: GoalForm }): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label={translate('goals.form.text')}
        placeholder={translate('goals.form.textPlaceholder')}
        multiline
      />
      <FormChipField
        control={control}
        name="area"
        label={translate('goals.form.area')}
        options={GOAL_AREAS.map((area) => ({
          value: area,
          label: translate(`goals.areas.${area}`),
        }))}
      />
      <FormDateField
        control={control}
        name="targetDate"
        label={translate('goals.form.targetDate')}
      />
    </>
  );
}
