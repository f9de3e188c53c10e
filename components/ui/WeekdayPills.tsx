import type { ReactElement } from 'react';

import { WEEKDAYS } from '@/constants/enums';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { formatDate, formatWeekday } from '@/lib/format/dates';
import { translate } from '@/locales/translate';
import type { IsoDate, Weekday } from '@/types/primitives';

import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface WeekdayPillsProps {
  value: Weekday | null;
  onChange: (weekday: Weekday) => void;
  /** The dates of Monday to Friday. When given, each pill shows its day of the month. */
  dates?: readonly IsoDate[];
}

const MAX_FONT_SCALE = 1.4;

/** Monday to Friday, for the `headerContent` of a screen. */
export function WeekdayPills({ value, onChange, dates }: WeekdayPillsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label={translate('common.weekday')} gap={SPACING.small}>
      {WEEKDAYS.map((weekday, index) => {
        const date = dates?.[index];
        const isSelected = weekday === value;
        const color = isSelected ? 'primaryFill' : 'onPrimary';
        return (
          <Touchable
            key={weekday}
            role="tab"
            aria-selected={isSelected}
            aria-label={date ? formatDate(date, 'long') : formatWeekday(weekday)}
            onPress={() => onChange(weekday)}
            style={[styles.pill, isSelected && styles.selected]}
          >
            <AppText
              variant={date ? 'small' : 'strong'}
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatWeekday(weekday, 'short')}
            </AppText>
            {date ? (
              <AppText variant="cardTitle" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {formatDate(date, 'day')}
              </AppText>
            ) : null}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
    borderRadius: RADII.iconBox,
    backgroundColor: colors.headerControl,
  },
  selected: { backgroundColor: colors.onPrimary },
}));
