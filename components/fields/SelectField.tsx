import { type ReactElement, useState } from 'react';

import { findOptionLabel, type OptionValue } from '@/components/ui/options';

import { Field } from './Field';
import { FieldButton } from './FieldButton';
import type { SelectionFieldProps } from './inputProps';
import { OptionSheet } from './OptionSheet';

/** One choice from a list of any length. */
export function SelectField<Value extends OptionValue>(
  props: SelectionFieldProps<Value>,
): ReactElement {
  const { label, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <Field {...props}>
      <FieldButton
        {...props}
        text={findOptionLabel(options, value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          role="radio"
          title={label}
          options={options}
          selectedValues={value === null ? [] : [value]}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
