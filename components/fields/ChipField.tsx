import type { ReactElement } from 'react';

import { ChipGroup, MultiChipGroup } from '@/components/ui/ChipGroup';
import type { MultipleChoiceProps, OptionValue, SingleChoiceProps } from '@/components/ui/options';

import { Field, type FieldProps } from './Field';

export type ChipFieldProps<Value extends OptionValue> = FieldProps & SingleChoiceProps<Value>;
export type MultiChipFieldProps<Value extends OptionValue> = FieldProps &
  MultipleChoiceProps<Value>;

export function ChipField<Value extends OptionValue>(props: ChipFieldProps<Value>): ReactElement {
  return (
    <Field {...props}>
      <ChipGroup {...props} />
    </Field>
  );
}

export function MultiChipField<Value extends OptionValue>(
  props: MultiChipFieldProps<Value>,
): ReactElement {
  return (
    <Field {...props}>
      <MultiChipGroup {...props} />
    </Field>
  );
}
