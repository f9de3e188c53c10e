import { useCalendars } from 'expo-localization';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useMemo } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { Button } from '@/components/ui/Button';
import { useZonedClock } from '@/hooks/schedule/useSchoolClock';
import { formatDate } from '@/lib/format/dates';
import { formatTime } from '@/lib/format/times';
import { getTimeZoneOptions } from '@/lib/semesters/schoolForm';
import { isTimeZone } from '@/lib/time/zones';
import { translate } from '@/locales/translate';

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, onChange }: TimeZoneFieldProps): ReactElement {
  const deviceTimeZone = useCalendars()[0].timeZone;
  const { date, time } = useZonedClock(value);
  const options = useMemo(() => getTimeZoneOptions(value), [value]);
  return (
    <>
      <SelectField
        label={translate('semesters.schoolDetails.timeZone')}
        hint={translate('semesters.schoolDetails.timeZoneHint', {
          time: formatTime(time),
          weekday: formatDate(date, 'weekdayLong'),
        })}
        options={options}
        value={value}
        onChange={onChange}
      />
      {deviceTimeZone !== null && deviceTimeZone !== value && isTimeZone(deviceTimeZone) && (
        <Button
          compact
          variant="dashed"
          icon={Globe}
          label={translate('semesters.schoolDetails.useDeviceZone')}
          onPress={() => onChange(deviceTimeZone)}
        />
      )}
    </>
  );
}
