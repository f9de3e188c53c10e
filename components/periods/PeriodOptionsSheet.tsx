import type { ReactElement } from 'react';

import { FormChipField } from '@/components/forms/FormChipField';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Sheet } from '@/components/ui/Sheet';
import { useCrossFieldForm } from '@/hooks/ui/useCrossFieldForm';
import type { BellPeriod } from '@/lib/calendar/bells';
import { formatTimeRange } from '@/lib/format/times';
import {
  createPeriodOptionsSchema,
  getShiftOffset,
  SHIFT_DIRECTIONS,
} from '@/lib/periods/periodForms';
import { shiftPeriods } from '@/lib/periods/periodSpans';
import { parseOrNull } from '@/lib/validation/parseOrNull';
import { translate } from '@/locales/translate';

import { DayTimeline } from './DayTimeline';
import { MINUTES_INPUT_PROPS } from './minutesInputProps';

interface PeriodOptionsSheetProps {
  period: BellPeriod;
  /** All periods of the schedule that `period` belongs to. */
  periods: readonly BellPeriod[];
  onApply: (label: string, offsetMinutes: number) => void;
  onClose: () => void;
}

export function PeriodOptionsSheet({
  period,
  periods,
  onApply,
  onClose,
}: PeriodOptionsSheetProps): ReactElement {
  const schema = createPeriodOptionsSchema(periods, period.number);
  const { control, handleSubmit, formState, values } = useCrossFieldForm(schema, {
    label: period.label,
    direction: 'later',
    minutes: '',
  });
  const validOptions = parseOrNull(schema, values);
  const shiftedPeriods = shiftPeriods(
    periods,
    period.number,
    validOptions ? getShiftOffset(validOptions) : 0,
  );
  const shiftedPeriod = shiftedPeriods.find(({ number }) => number === period.number) ?? period;

  const submitForm = handleSubmit((options) => {
    onApply(options.label, getShiftOffset(options));
    onClose();
  });

  return (
    <Sheet
      title={translate('periods.period', { number: period.number })}
      subtitle={formatTimeRange(shiftedPeriod)}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={translate('periods.options.apply')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="label"
        label={translate('periods.options.label')}
        placeholder={translate('periods.options.labelPlaceholder')}
        hint={translate('periods.options.labelHint')}
      />
      <Divider />
      <FormChipField
        control={control}
        name="direction"
        label={translate('periods.options.shift')}
        options={SHIFT_DIRECTIONS.map((value) => ({
          value,
          label: translate(`periods.options.${value}`),
        }))}
      />
      <FormTextField
        {...MINUTES_INPUT_PROPS}
        control={control}
        name="minutes"
        label={translate('periods.options.minutes')}
        placeholder="0"
      />
      <Card>
        <DayTimeline periods={shiftedPeriods} />
      </Card>
    </Sheet>
  );
}
