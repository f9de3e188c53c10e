import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { createStyles } from '@/hooks/ui/createStyles';
import { formatDate } from '@/lib/format/dates';
import type { PlannerDay } from '@/lib/plans/planner';
import { formatNoSchoolReason, formatPlannedCount } from '@/lib/plans/plannerLabels';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';

interface WeekOverviewProps {
  days: readonly PlannerDay[];
  onDayPress: (date: IsoDate) => void;
}

const MAX_FONT_SCALE = 1.4;

/** One column per day, with one status marker per lesson. */
export function WeekOverview({ days, onDayPress }: WeekOverviewProps): ReactElement {
  const styles = useStyles();
  const today = useSchoolDate();
  return (
    <Row gap={6} align="stretch">
      {/* Columns and markers have no state, so index keys let another week reuse their views. */}
      {days.map(({ date, status, entries }, dayIndex) => {
        const noSchoolReason = formatNoSchoolReason(status);
        const summary = noSchoolReason ?? formatPlannedCount(entries);
        const color = date === today ? 'primary' : undefined;
        return (
          <Touchable
            key={dayIndex}
            aria-label={translate('plans.week.daySummary', {
              date: formatDate(date, 'long'),
              summary,
            })}
            onPress={() => onDayPress(date)}
            style={[styles.day, date === today && styles.today]}
          >
            <AppText variant="small" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatDate(date, 'weekdayShort')}
            </AppText>
            <AppText variant="cardTitle" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatDate(date, 'day')}
            </AppText>
            <Row wrap gap={2} justify="center" style={styles.markers}>
              {noSchoolReason ? (
                <Icon
                  icon={CalendarOff}
                  size={14}
                  tone={entries.length > 0 ? 'warning' : 'neutral'}
                />
              ) : (
                entries.map((entry, entryIndex) => (
                  <View key={entryIndex} style={[styles.marker, styles[entry.status]]} />
                ))
              )}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADII.iconBox,
    backgroundColor: colors.fill,
  },
  today: { backgroundColor: colors.primaryTint },
  markers: { minHeight: SPACING.card, alignContent: 'center' },
  marker: { width: 7, height: 7, borderRadius: RADII.pill },
  unplanned: { borderWidth: 1, borderColor: colors.caption },
  planned: { backgroundColor: colors.primary },
  taught: { borderRadius: 2, backgroundColor: tones.green.accent },
}));
