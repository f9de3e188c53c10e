import { clamp } from 'es-toolkit/math/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { translate } from '@/locales/translate';

import { Field, type FieldProps } from './Field';
import { InputBox } from './InputBox';

export interface NumberStepperProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function NumberStepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  ...fieldProps
}: NumberStepperProps): ReactElement {
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <InputBox hasError={Boolean(error)}>
        <IconButton
          icon={Minus}
          label={translate('fields.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(clamp(value - step, min, max))}
        />
        <AppText flex aria-live="polite" variant="input" weight="semibold" align="center">
          {formatValue(value)}
        </AppText>
        <IconButton
          icon={Plus}
          label={translate('fields.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(clamp(value + step, min, max))}
        />
      </InputBox>
    </Field>
  );
}
