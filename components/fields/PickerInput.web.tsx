import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { findOptionLabel, type OptionValue } from '@/components/ui/options';
import { createStyles } from '@/hooks/ui/createStyles';

import { ClearButton, FieldValue } from './FieldButton';
import { InputBox } from './InputBox';
import type { SelectionFieldProps } from './inputProps';
import { OptionPicker } from './OptionPicker';

/** A transparent select covers the styled value and supplies the menu and keyboard handling. */
export function PickerInput<Value extends OptionValue>(
  props: SelectionFieldProps<Value>,
): ReactElement {
  const { label, options, value, placeholder, error, onClear } = props;
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox isFocused={isFocused} hasError={Boolean(error)}>
      <View style={styles.control}>
        <View aria-hidden>
          <FieldValue text={findOptionLabel(options, value)} placeholder={placeholder} />
        </View>
        <OptionPicker
          field={props}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.select}
        />
      </View>
      {onClear && value !== null && <ClearButton label={label} onPress={onClear} />}
    </InputBox>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: { flex: 1 },
  select: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
    cursor: 'pointer',
    fontSize: 16,
    color: colors.heading,
    backgroundColor: colors.card,
  },
}));
