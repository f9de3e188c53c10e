import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { useTheme } from '@/hooks/ui/useTheme';
import type { DayMarking } from '@/lib/semesters/dayMarkings';

import {
  DAY_OFF_APPEARANCE,
  type EntryAppearance,
  OTHER_BELLS_APPEARANCE,
} from './entryAppearance';

interface DayCellProps {
  date?: DateData;
  marking?: Partial<DayMarking>;
  onPress?: (date?: DateData) => void;
}

const MAX_FONT_SCALE = 1.4;

function getAppearance({ inactive, marked }: Partial<DayMarking>): EntryAppearance | undefined {
  if (inactive) return DAY_OFF_APPEARANCE;
  return marked ? OTHER_BELLS_APPEARANCE : undefined;
}

/** The `dayComponent` of react-native-calendars. */
export function DayCell({ date, marking = {}, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const appearance = getAppearance(marking);
  const cellStyle = [styles.cell, marking.today && styles.today];

  if (marking.disabled) {
    return (
      <View aria-hidden style={cellStyle}>
        <AppText color="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {date?.day}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={marking.accessibilityLabel}
      onPress={() => onPress?.(date)}
      style={[
        cellStyle,
        appearance ? { backgroundColor: tones[appearance.tone].fill } : styles.schoolDay,
      ]}
    >
      <AppText
        variant="strong"
        weight={marking.today ? 'heavy' : 'semibold'}
        color={marking.today ? 'primary' : 'heading'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {date?.day}
      </AppText>
      {appearance && <Icon {...appearance} size={13} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    alignSelf: 'stretch',
    // Seven 44-point columns do not fit a 320-point screen.
    minWidth: 0,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.iconBox,
    borderWidth: 2,
    borderColor: colors.card,
  },
  schoolDay: { backgroundColor: colors.fill },
  today: { borderColor: colors.primary },
}));
