import type { ReactElement } from 'react';

import type { OptionValue } from '@/components/ui/options';
import { useTheme } from '@/hooks/ui/useTheme';

import { ClearButton } from './FieldButton';
import { InputBox } from './InputBox';
import type { SelectionFieldProps } from './inputProps';
import { OptionPicker } from './OptionPicker';

export function PickerInput<Value extends OptionValue>(
  props: SelectionFieldProps<Value>,
): ReactElement {
  const { label, value, error, onClear } = props;
  const { colors } = useTheme();
  return (
    <InputBox hasError={Boolean(error)}>
      <OptionPicker
        field={props}
        mode="dropdown"
        dropdownIconColor={colors.caption}
        style={{ flex: 1, color: colors.heading }}
      />
      {onClear && value !== null && <ClearButton label={label} onPress={onClear} />}
    </InputBox>
  );
}
