import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState, type ReactElement } from 'react';

import { FieldPair } from '@/components/fields/FieldPair';
import { FormDateField } from '@/components/forms/FormDateField';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { ReportForm } from '@/hooks/reports/useReportForm';
import type { RangeName, RangeOption } from '@/lib/goals/chart/ranges';
import { translate } from '@/locales/translate';

interface ReportDatesCardProps {
  form: ReportForm;
  rangeOptions: readonly RangeOption[];
}

export function ReportDatesCard({ form, rangeOptions }: ReportDatesCardProps): ReactElement {
  const {
    control,
    setValue,
    values: { startDate, endDate },
  } = form;
  const [chosenName, setChosenName] = useState<RangeName>('semester');
  // Several options can have the same range, such as "Semester" and "All" for a new student.
  const matchingNames = rangeOptions
    .filter(({ range }) => isEqual(range, { startDate, endDate }))
    .map(({ value }) => value);
  const selectedName = matchingNames.includes(chosenName) ? chosenName : (matchingNames[0] ?? null);

  function selectRange(rangeName: RangeName): void {
    const option = rangeOptions.find(({ value }) => value === rangeName);
    if (!option) return;
    setChosenName(rangeName);
    setValue('startDate', option.range.startDate);
    setValue('endDate', option.range.endDate);
  }

  return (
    <Card>
      <ChipGroup
        label={translate('goals.chart.range')}
        options={rangeOptions}
        value={selectedName}
        onChange={selectRange}
      />
      <FieldPair>
        <FormDateField
          control={control}
          name="startDate"
          label={translate('reports.form.startDate')}
        />
        <FormDateField control={control} name="endDate" label={translate('reports.form.endDate')} />
      </FieldPair>
    </Card>
  );
}
