import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Field } from '@/components/fields/Field';
import { TimeField } from '@/components/fields/TimeField';
import { AppText } from '@/components/ui/AppText';
import { IconBox } from '@/components/ui/IconBox';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { BellPeriod } from '@/lib/calendar/bells';
import { getMinutesBetween } from '@/lib/time/clockTimes';
import { translate } from '@/locales/translate';

interface PeriodRowProps {
  period: BellPeriod;
  error: string | undefined;
  onChange: (period: BellPeriod) => void;
  onOpenOptions: () => void;
  onDelete: () => void;
}

/** Below this width, at a font scale of 1, the time fields need the duration's space. */
const MIN_WIDTH_FOR_DURATION = 385;

export function PeriodRow({
  period,
  error,
  onChange,
  onOpenOptions,
  onDelete,
}: PeriodRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { number, label, start, end } = period;
  const minutes = getMinutesBetween(start, end);

  function renderTimeField(field: 'start' | 'end'): ReactElement {
    return (
      <TimeField
        compact
        isLabelHidden
        flex
        label={translate(`periods.row.${field}`, { number })}
        value={period[field]}
        onChange={(time) => onChange({ ...period, [field]: time })}
      />
    );
  }

  return (
    <View
      role="group"
      aria-label={translate('periods.period', { number })}
      style={styles.container}
    >
      <Field label={label} isLabelHidden={label === ''} error={error}>
        <Row gap={0} style={styles.controls}>
          <Touchable
            aria-label={translate('periods.row.options', { number })}
            onPress={() => onOpenOptions()}
            style={styles.numberButton}
          >
            <IconBox text={String(number)} tone={error ? 'error' : 'brand'} size={30} />
          </Touchable>
          <Row flex gap={SPACING.tiny}>
            {renderTimeField('start')}
            <AppText aria-hidden variant="caption">
              –
            </AppText>
            {renderTimeField('end')}
          </Row>
          {width / fontScale >= MIN_WIDTH_FOR_DURATION && (
            <AppText variant="caption" align="right" style={styles.duration}>
              {minutes > 0 ? translate('common.duration.minutes', { minutes }) : ''}
            </AppText>
          )}
          <IconButton
            icon={Trash}
            label={translate('periods.row.delete', { number })}
            onPress={onDelete}
          />
        </Row>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 7 },
  // The margins align the icons, not their larger touch targets, with the card's padding.
  controls: { marginLeft: -7, marginRight: -11 },
  numberButton: { alignItems: 'center', justifyContent: 'center' },
  duration: { minWidth: 54 },
});
