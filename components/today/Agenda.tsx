import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { formatDuration } from '@/lib/format/times';
import { getPeriodProgress } from '@/lib/schedule/currentPeriod';
import type { DayPeriod } from '@/lib/schedule/userDay';
import { getMinutesBetween, type TimeSpan } from '@/lib/time/clockTimes';
import { findBreak } from '@/lib/today/agenda';
import { translate } from '@/locales/translate';
import type { ClockTime, IsoDate } from '@/types/primitives';

import { AgendaLine } from './AgendaLine';
import { MinutesLeftBadge } from './MinutesLeftBadge';
import { PeriodSection } from './PeriodSection';

interface AgendaProps {
  date: IsoDate;
  periods: readonly DayPeriod[];
  /** Null when `date` is not today. */
  currentTime: ClockTime | null;
}

/** Lines below a card have their own padding, so the next period needs no margin. */
function endsWithLine({ entries }: DayPeriod): boolean {
  return entries[0]?.kind === 'card' && entries.at(-1)?.kind === 'line';
}

export const Agenda = memo(function Agenda({
  date,
  periods,
  currentTime,
}: AgendaProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View>
      {periods.map((period, index) => {
        const previousPeriod = periods[index - 1];
        const breakSpan = findBreak(previousPeriod, period);
        const hasMargin = previousPeriod && !breakSpan && !endsWithLine(previousPeriod);
        return (
          <View key={period.number} style={hasMargin && styles.margin}>
            {breakSpan && <BreakLine span={breakSpan} currentTime={currentTime} />}
            <PeriodSection
              date={date}
              period={period}
              currentTime={currentTime}
              onOpenLesson={({ slotId }) => navigation.navigate('LessonDetail', { date, slotId })}
            />
          </View>
        );
      })}
    </View>
  );
});

function BreakLine({
  span,
  currentTime,
}: Pick<AgendaProps, 'currentTime'> & { span: TimeSpan }): ReactElement {
  const duration = formatDuration(getMinutesBetween(span.start, span.end));
  const progress = currentTime ? getPeriodProgress(span, currentTime) : null;
  return (
    <AgendaLine
      icon={Coffee}
      text={translate('today.break', { duration })}
      trailing={progress && <MinutesLeftBadge progress={progress} />}
    />
  );
}

const styles = StyleSheet.create({ margin: { marginTop: SPACING.gap } });
