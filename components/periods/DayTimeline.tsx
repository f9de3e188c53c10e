import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { formatDuration, formatTime } from '@/lib/format/times';
import { findPeriodError } from '@/lib/periods/bellsErrors';
import { getMinutesBetween, type TimeSpan } from '@/lib/time/clockTimes';
import { translate } from '@/locales/translate';
import type { PeriodSpan } from '@/types/calendar';

/** Draws the periods to scale. A reversed period is counted but not drawn. */
export function DayTimeline({ periods }: { periods: readonly PeriodSpan[] }): ReactElement {
  const styles = useStyles();
  const drawnPeriods = periods.filter(({ start, end }) => start < end);
  const times = drawnPeriods.flatMap(({ start, end }) => [start, end]).sort();
  const firstBell = times.at(0);
  const lastBell = times.at(-1);
  const lessonMinutes = sumBy(drawnPeriods, ({ start, end }) => getMinutesBetween(start, end));

  function renderBlock(period: PeriodSpan, day: TimeSpan): ReactElement {
    const percentPerMinute = 100 / getMinutesBetween(day.start, day.end);
    const hasError = findPeriodError(period, periods) !== undefined;
    return (
      <View
        key={period.number}
        style={[
          styles.block,
          hasError && styles.invalidBlock,
          {
            left: `${getMinutesBetween(day.start, period.start) * percentPerMinute}%`,
            width: `${getMinutesBetween(period.start, period.end) * percentPerMinute}%`,
          },
        ]}
      >
        <AppText
          variant="caption"
          weight="heavy"
          color={hasError ? 'error' : 'onPrimary'}
          maxFontSizeMultiplier={1.2}
        >
          {period.number}
        </AppText>
      </View>
    );
  }

  return (
    <Column gap={SPACING.small}>
      <Row wrap justify="space-between" gap={SPACING.tiny}>
        <AppText variant="cardTitle">
          {translate('periods.periodCount', { count: periods.length })}
        </AppText>
        <AppText variant="caption">
          {translate('periods.lessonTime', { duration: formatDuration(lessonMinutes) })}
        </AppText>
      </Row>
      {firstBell && lastBell && (
        <>
          <View aria-hidden style={styles.track}>
            {drawnPeriods.map((period) => renderBlock(period, { start: firstBell, end: lastBell }))}
          </View>
          <Row justify="space-between">
            <AppText variant="caption">{formatTime(firstBell)}</AppText>
            <AppText variant="caption">{formatTime(lastBell)}</AppText>
          </Row>
        </>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  track: { height: 32, borderRadius: 9, backgroundColor: colors.fill },
  block: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 9,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.primaryFill,
  },
  invalidBlock: { borderWidth: 2, borderColor: colors.clash, backgroundColor: tones.error.fill },
}));
