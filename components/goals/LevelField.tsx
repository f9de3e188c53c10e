import type { ReactElement } from 'react';

import { Field, type FieldProps } from '@/components/fields/Field';
import { PickerField } from '@/components/fields/PickerField';
import { formatLevel, getLevelOptions } from '@/lib/goals/levels';
import { translate } from '@/locales/translate';
import type { Level } from '@/types/primitives';
import type { Goal } from '@/types/teaching';

import { LevelButtons } from './LevelButtons';

interface LevelFieldProps extends Pick<FieldProps, 'error' | 'focusRef'> {
  goal: Goal;
  value: Level | null;
  previousLevel: Level | null;
  onChange: (level: Level) => void;
}

/** One-tap number buttons above a picker that lists the goal's wording for each level. */
export function LevelField({
  goal,
  value,
  previousLevel,
  onChange,
  ...fieldProps
}: LevelFieldProps): ReactElement {
  const label = translate('goals.evaluation.level');
  const hint =
    previousLevel === null
      ? undefined
      : translate('goals.evaluation.lastTime', { level: formatLevel(goal, previousLevel) });
  return (
    <Field {...fieldProps} label={label} hint={hint}>
      <LevelButtons
        goal={goal}
        label={label}
        value={value}
        previousLevel={previousLevel}
        onChange={onChange}
      />
      <PickerField
        isLabelHidden
        label={translate('goals.evaluation.levelWording')}
        placeholder={translate('goals.evaluation.levelPlaceholder')}
        options={getLevelOptions(goal)}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
