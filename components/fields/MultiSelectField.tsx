import { xor } from 'es-toolkit/array/xor';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import type { MultipleChoiceProps, OptionValue } from '@/components/ui/options';
import { translate } from '@/locales/translate';

import { Field, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import { OptionSheet } from './OptionSheet';

export interface MultiSelectFieldProps<Value extends OptionValue>
  extends FieldProps, MultipleChoiceProps<Value> {
  placeholder?: string;
  maxCount?: number;
  /** Shown in the sheet when `options` is empty. */
  emptyMessage?: string;
}

export function MultiSelectField<Value extends OptionValue>(
  props: MultiSelectFieldProps<Value>,
): ReactElement {
  const { label, options, value, onChange, emptyMessage, maxCount = Infinity } = props;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const selectedLabels = options
    .filter((option) => value.includes(option.value))
    .map((option) => option.label);
  const isAtLimit = value.length >= maxCount;
  return (
    <Field {...props}>
      <FieldButton
        {...props}
        text={selectedLabels.join(', ') || undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          role="checkbox"
          title={label}
          subtitle={translate(isAtLimit ? 'fields.selectionLimit' : 'fields.selectedCount', {
            count: selectedLabels.length,
          })}
          options={options}
          selectedValues={value}
          isAtLimit={isAtLimit}
          emptyMessage={emptyMessage}
          onSelect={(toggledValue) => onChange(xor(value, [toggledValue]))}
          onClose={closeSheet}
          footer={<Button label={translate('common.done')} onPress={closeSheet} />}
        />
      )}
    </Field>
  );
}
