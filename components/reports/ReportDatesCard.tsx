import { isEqual } from 'es-toolkit/predicate';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormDateField } from '@/components/forms/FormDateField';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Row } from '@/components/ui/Layout';
import { useRangeOptions } from '@/hooks/goals/useRangeOptions';
import type { ReportForm } from '@/hooks/reports/useReportForm';
import type { RangeName } from '@/lib/goals/chart/ranges';
import type { DateRange } from '@/lib/time/dates';
import { translate } from '@/locales/translate';

interface ReportDatesCardProps {
  form: ReportForm;
  fullRange: DateRange;
}

export function ReportDatesCard({
  form: { control, setValue },
  fullRange,
}: ReportDatesCardProps): ReactElement {
  const rangeOptions = useRangeOptions(fullRange);
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const matchingOption = rangeOptions.find(({ range }) => isEqual(range, { startDate, endDate }));

  function selectRange(rangeName: RangeName): void {
    const range = rangeOptions.find(({ value }) => value === rangeName)?.range ?? fullRange;
    setValue('startDate', range.startDate, { shouldValidate: true });
    setValue('endDate', range.endDate, { shouldValidate: true });
  }

  return (
    <Card>
      <ChipGroup
        label={translate('goals.chart.range')}
        options={rangeOptions}
        value={matchingOption?.value ?? null}
        onChange={selectRange}
      />
      <Row wrap align="flex-start">
        <View style={styles.dateField}>
          <FormDateField
            control={control}
            name="startDate"
            label={translate('reports.form.startDate')}
          />
        </View>
        <View style={styles.dateField}>
          <FormDateField
            control={control}
            name="endDate"
            label={translate('reports.form.endDate')}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ dateField: { flexGrow: 1, flexBasis: 148 } });
