import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { FormDateField } from '@/components/forms/FormDateField';
import { FormPickerField } from '@/components/forms/FormPickerField';
import { FormTextField } from '@/components/forms/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { LEVELS } from '@/constants/enums';
import type { GoalForm } from '@/hooks/goals/useGoalForm';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { getDefaultLevelLabel, getLevelOptions } from '@/lib/goals/levels';
import { translate } from '@/locales/translate';

/** The optional part of the goal form: the baseline and the wording of the five levels. */
export function GoalLevelFields({
  form: { control, values, setValue },
}: {
  form: GoalForm;
}): ReactElement {
  const today = useSchoolDate();
  const { baselineLevel, levelLabels } = values;
  const [isWordingVisible, setIsWordingVisible] = useState(levelLabels.some(Boolean));

  function clearBaseline(): void {
    setValue('baselineLevel', null, { shouldDirty: true });
    // The date field is about to be hidden, so it must not keep an invalid value.
    setValue('baselineDate', today, { shouldValidate: true });
  }

  return (
    <>
      <FormPickerField
        control={control}
        name="baselineLevel"
        label={translate('goals.form.baselineLevel')}
        placeholder={translate('goals.form.baselinePlaceholder')}
        hint={translate('goals.form.baselineHint')}
        options={getLevelOptions({ levelLabels })}
        onClear={clearBaseline}
      />
      {baselineLevel !== null && (
        <FormDateField
          control={control}
          name="baselineDate"
          label={translate('goals.form.baselineDate')}
          max={today}
        />
      )}
      {isWordingVisible ? (
        <>
          <Divider />
          <AppText variant="caption">{translate('goals.form.wordingHint')}</AppText>
          {LEVELS.map((level) => (
            <FormTextField
              key={level}
              control={control}
              name={`levelLabels.${level}`}
              label={translate('goals.form.levelWording', { level })}
              placeholder={getDefaultLevelLabel(level)}
            />
          ))}
        </>
      ) : (
        <Button
          variant="dashed"
          icon={Pencil}
          label={translate('goals.form.customizeWording')}
          onPress={() => setIsWordingVisible(true)}
        />
      )}
    </>
  );
}
