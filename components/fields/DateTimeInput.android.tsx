import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { DateTimeButton } from './DateTimeButton';
import type { DateTimeInputProps } from './inputProps';
import { getPickerDates, serializePickerDate } from './pickerDates';

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, onChange } = props;

  function openPicker(): void {
    DateTimePickerAndroid.open({
      ...getPickerDates(props),
      mode,
      onValueChange: (_event, date) => onChange(serializePickerDate(date, mode)),
    });
  }

  return <DateTimeButton {...props} onPress={openPicker} />;
}
