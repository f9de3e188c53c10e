import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { findOptionLabel, type OptionValue } from '@/components/ui/options';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/hooks/ui/useTheme';
import { translate } from '@/locales/translate';

import { FieldButton } from './FieldButton';
import type { SelectionFieldProps } from './inputProps';
import { OptionPicker } from './OptionPicker';

/** iOS: the picker is a wheel, so it opens in a sheet. */
export function PickerInput<Value extends OptionValue>(
  props: SelectionFieldProps<Value>,
): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <FieldButton
        {...props}
        text={findOptionLabel(props.options, props.value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={props.label}
          onClose={closeSheet}
          footer={<Button label={translate('common.done')} onPress={closeSheet} />}
        >
          <OptionPicker field={props} itemStyle={{ color: colors.heading }} />
        </Sheet>
      )}
    </>
  );
}
