import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Field } from '@/components/fields/Field';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { LIMITS } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import type { SchedulePeriods } from '@/hooks/periods/useSchedulePeriods';
import type { BellPeriod } from '@/lib/calendar/bells';
import { findPeriodError } from '@/lib/periods/bellsErrors';
import { getNextPeriodNumber } from '@/lib/periods/periodSpans';
import { translate } from '@/locales/translate';

import { PeriodOptionsSheet } from './PeriodOptionsSheet';
import { PeriodRow } from './PeriodRow';

interface PeriodTableProps {
  schedulePeriods: SchedulePeriods;
  isRegular: boolean;
}

/** The editable rows of one schedule, and the controls that add periods to it. */
export function PeriodTable({ schedulePeriods, isRegular }: PeriodTableProps): ReactElement {
  const { periods, missingNumbers, addPeriod, updatePeriod, deletePeriod, labelAndShiftPeriod } =
    schedulePeriods;
  const [selectedPeriod, setSelectedPeriod] = useState<BellPeriod | null>(null);
  const nextNumber = getNextPeriodNumber(periods);

  return (
    <>
      {periods.length > 0 && (
        <ListCard>
          {periods.map((period) => (
            <PeriodRow
              key={period.number}
              period={period}
              error={findPeriodError(period, periods)}
              onChange={updatePeriod}
              onOpenOptions={() => setSelectedPeriod(period)}
              onDelete={() => deletePeriod(period.number)}
            />
          ))}
        </ListCard>
      )}
      {missingNumbers.length > 0 && (
        <Field label={translate(isRegular ? 'periods.deletedPeriods' : 'periods.omittedPeriods')}>
          <Row wrap gap={SPACING.small}>
            {missingNumbers.map((number) => (
              <Chip
                key={number}
                icon={Plus}
                label={translate('periods.period', { number })}
                aria-label={translate('periods.addNumber', { number })}
                onPress={() => addPeriod(number)}
              />
            ))}
          </Row>
        </Field>
      )}
      {isRegular && nextNumber <= LIMITS.periodCount && (
        <Button
          variant="dashed"
          icon={Plus}
          label={translate('periods.add')}
          onPress={() => addPeriod(nextNumber)}
        />
      )}
      {periods.length > 0 && (
        <AppText variant="caption" align="center">
          {translate('periods.rowHint')}
        </AppText>
      )}
      {selectedPeriod && (
        <PeriodOptionsSheet
          period={selectedPeriod}
          periods={periods}
          onApply={(label, offsetMinutes) =>
            labelAndShiftPeriod(selectedPeriod.number, label, offsetMinutes)
          }
          onClose={() => setSelectedPeriod(null)}
        />
      )}
    </>
  );
}
