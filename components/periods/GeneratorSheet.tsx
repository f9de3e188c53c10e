import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FormNumberStepper } from '@/components/forms/FormNumberStepper';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormTimeField } from '@/components/forms/FormTimeField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { LIMITS } from '@/constants/limits';
import { useCrossFieldForm } from '@/hooks/ui/useCrossFieldForm';
import { DEFAULT_DAY_LAYOUT, generatePeriods } from '@/lib/periods/generator';
import { generatorSchema, getGeneratorInput } from '@/lib/periods/periodForms';
import { parseOrNull } from '@/lib/validation/parseOrNull';
import { translate } from '@/locales/translate';
import type { PeriodSpan } from '@/types/calendar';

import { DayTimeline } from './DayTimeline';
import { MINUTES_INPUT_PROPS } from './minutesInputProps';

interface GeneratorSheetProps {
  scheduleName: string;
  /** The schedule's current number of periods. */
  periodCount: number;
  /** The numbers that a named schedule may use. Undefined for the regular periods. */
  availableNumbers: number[] | undefined;
  /** Resolves to false to keep the sheet open. */
  onApply: (periods: PeriodSpan[]) => Promise<boolean>;
  onClose: () => void;
}

export function GeneratorSheet({
  scheduleName,
  periodCount,
  availableNumbers,
  onApply,
  onClose,
}: GeneratorSheetProps): ReactElement {
  const maxPeriodCount = availableNumbers?.length ?? LIMITS.periodCount;
  const { control, handleSubmit, values } = useCrossFieldForm(
    generatorSchema,
    getGeneratorInput(periodCount || Math.min(DEFAULT_DAY_LAYOUT.periodCount, maxPeriodCount)),
  );
  const validLayout = parseOrNull(generatorSchema, values);

  const submitForm = handleSubmit(async (layout) => {
    if (await onApply(generatePeriods(layout, availableNumbers))) onClose();
  });

  function formatLunchPosition(periodsBeforeLunch: number): string {
    const hasLunch = periodsBeforeLunch > 0 && periodsBeforeLunch < values.periodCount;
    if (!hasLunch) return translate('common.none');
    const number = availableNumbers?.[periodsBeforeLunch - 1] ?? periodsBeforeLunch;
    return moment.localeData().ordinal(number);
  }

  function renderMinutesField(
    name: 'lessonMinutes' | 'breakMinutes' | 'lunchMinutes',
  ): ReactElement {
    return (
      <FormTextField
        {...MINUTES_INPUT_PROPS}
        flex
        control={control}
        name={name}
        label={translate(`periods.generator.${name}`)}
      />
    );
  }

  return (
    <Sheet
      title={translate('periods.generator.title')}
      subtitle={
        periodCount > 0
          ? translate('periods.generator.replaces', { name: scheduleName })
          : undefined
      }
      onClose={onClose}
      footer={<Button label={translate('periods.generator.apply')} onPress={submitForm} />}
    >
      <Card style={styles.preview}>
        {validLayout ? (
          <DayTimeline periods={generatePeriods(validLayout, availableNumbers)} />
        ) : (
          <AppText align="center">{translate('periods.generator.noPreview')}</AppText>
        )}
      </Card>
      <Row align="flex-start">
        <FormTimeField
          flex
          control={control}
          name="firstBell"
          label={translate('periods.generator.firstBell')}
        />
        <FormNumberStepper
          flex
          control={control}
          name="periodCount"
          label={translate('periods.generator.periodCount')}
          min={1}
          max={maxPeriodCount}
        />
      </Row>
      <Row align="flex-start">
        {renderMinutesField('lessonMinutes')}
        {renderMinutesField('breakMinutes')}
      </Row>
      <Row align="flex-start">
        <FormNumberStepper
          flex
          control={control}
          name="periodsBeforeLunch"
          label={translate('periods.generator.lunchAfter')}
          min={0}
          max={values.periodCount - 1}
          formatValue={formatLunchPosition}
        />
        {renderMinutesField('lunchMinutes')}
      </Row>
    </Sheet>
  );
}

// The minimum height keeps the fields still while a partly typed value is invalid.
const styles = StyleSheet.create({ preview: { minHeight: 122, justifyContent: 'center' } });
