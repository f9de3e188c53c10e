import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { formatDate } from '@/lib/format/dates';
import { formatTime } from '@/lib/format/times';
import { translate } from '@/locales/translate';

import { FieldButton } from './FieldButton';
import type { DateTimeInputProps } from './inputProps';

export function DateTimeButton({
  mode,
  value,
  ...buttonProps
}: DateTimeInputProps & { onPress: () => void }): ReactElement {
  if (mode === 'time') {
    return (
      <FieldButton
        icon={Clock}
        placeholder={translate('fields.chooseTime')}
        text={value ? formatTime(value) : undefined}
        {...buttonProps}
      />
    );
  }
  return (
    <FieldButton
      icon={Calendar}
      placeholder={translate('fields.chooseDate')}
      text={value ? formatDate(value, 'withYear') : undefined}
      {...buttonProps}
    />
  );
}
