import type { ReactElement } from 'react';

import { FormDateField } from '@/components/forms/FormDateField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import type { DateBounds } from '@/lib/records/recordFilter';
import { dateBoundsSchema } from '@/lib/records/recordForm';
import { addDays } from '@/lib/time/dates';
import { translate } from '@/locales/translate';

interface DateBoundsSheetProps {
  bounds: DateBounds;
  onChange: (bounds: DateBounds) => void;
  onClose: () => void;
}

const PRESET_DAY_COUNTS = [7, 30];

export function DateBoundsSheet({ bounds, onChange, onClose }: DateBoundsSheetProps): ReactElement {
  const today = useSchoolDate();
  const { activeSemester } = useCalendar();
  const { control, handleSubmit } = useSchemaForm(dateBoundsSchema, bounds);

  function applyBounds({ startDate, endDate }: DateBounds): void {
    onChange({ startDate, endDate });
    onClose();
  }

  return (
    <Sheet
      title={translate('records.filter.dates')}
      onClose={onClose}
      footer={
        <Button label={translate('records.filter.apply')} onPress={handleSubmit(applyBounds)} />
      }
    >
      <Row wrap gap={SPACING.small}>
        {PRESET_DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            label={translate('records.filter.lastDays', { count })}
            onPress={() => applyBounds({ startDate: addDays(today, 1 - count), endDate: today })}
          />
        ))}
        {activeSemester && (
          <Chip label={activeSemester.name} onPress={() => applyBounds(activeSemester)} />
        )}
      </Row>
      <FormDateField
        control={control}
        name="startDate"
        label={translate('records.filter.startDate')}
        isClearable
      />
      <FormDateField
        control={control}
        name="endDate"
        label={translate('records.filter.endDate')}
        isClearable
      />
    </Sheet>
  );
}
