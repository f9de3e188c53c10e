import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/hooks/ui/useTheme';
import { translate } from '@/locales/translate';

import { DateTimeButton } from './DateTimeButton';
import type { DateTimeInputProps } from './inputProps';
import { getPickerDates, serializePickerDate } from './pickerDates';

/** iOS: a calendar or a wheel in a sheet. The value changes when the user presses Done. */
export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { label, mode, onChange } = props;
  const { scheme, colors } = useTheme();
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const pickerDates = getPickerDates(props);

  function commitDate(date: Date): void {
    setDraftDate(null);
    onChange(serializePickerDate(date, mode));
  }

  return (
    <>
      <DateTimeButton {...props} onPress={() => setDraftDate(pickerDates.value)} />
      {draftDate && (
        <Sheet
          title={label}
          onClose={() => setDraftDate(null)}
          footer={<Button label={translate('common.done')} onPress={() => commitDate(draftDate)} />}
        >
          <DateTimePicker
            {...pickerDates}
            value={draftDate}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            accentColor={colors.primary}
            onValueChange={(_event, date) => setDraftDate(date)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
