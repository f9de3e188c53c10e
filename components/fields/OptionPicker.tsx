import { Picker, type PickerProps } from '@react-native-picker/picker';
import type { ReactElement } from 'react';

import type { OptionValue } from '@/components/ui/options';
import { translate } from '@/locales/translate';

import type { SelectionFieldProps } from './inputProps';

interface OptionPickerProps<Value extends OptionValue> extends PickerProps<string> {
  field: SelectionFieldProps<Value>;
}

/** The platform's picker. Item values are strings, because a browser's select returns strings. */
export function OptionPicker<Value extends OptionValue>({
  field,
  ...pickerProps
}: OptionPickerProps<Value>): ReactElement {
  const { label, options, value, onChange, placeholder = translate('fields.choose') } = field;
  const hasSelection = options.some((option) => option.value === value);

  function selectItem(itemValue: string): void {
    const selectedOption = options.find((option) => String(option.value) === itemValue);
    if (selectedOption) onChange(selectedOption.value);
  }

  return (
    <Picker
      {...pickerProps}
      accessibilityLabel={label}
      selectedValue={hasSelection ? String(value) : ''}
      onValueChange={selectItem}
    >
      {hasSelection ? null : <Picker.Item label={placeholder} value="" />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );
}
