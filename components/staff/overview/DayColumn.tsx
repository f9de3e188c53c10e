import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { CELL_GAP, GRID_MAX_FONT_SCALE } from '@/components/timetables/gridMetrics';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { FONTS } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import { useTheme } from '@/hooks/ui/useTheme';
import { getSubjectTone } from '@/lib/subjectTone';
import type { GridCell } from '@/lib/timetables/gridCells';

interface DayColumnProps {
  /** One cell per lesson, ordered by start time. */
  cells: readonly GridCell[];
  showsDetail: boolean;
}

const LESSON_RADIUS = 7;

export function DayColumn({ cells, showsDetail }: DayColumnProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  // A narrow column fits the subject only on a line of its own.
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.column, cells.length === 0 && styles.empty]}>
      {cells.map(({ period, subject, detail, hasClash }, index) => {
        const tone = tones[getSubjectTone(subject)];
        return (
          <View
            key={index}
            style={[
              styles.lesson,
              isNarrow && styles.narrowLesson,
              showsDetail && styles.wideLesson,
              { backgroundColor: tone.fill },
              hasClash && styles.clash,
            ]}
          >
            {hasClash && <Icon icon={TriangleAlert} size={12} color="clash" />}
            <AppText
              flex
              variant="small"
              color="heading"
              numberOfLines={isNarrow ? 2 : 1}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              style={styles.text}
            >
              <Text style={styles.secondaryText}>{period}</Text>
              {isNarrow ? '\n' : ' '}
              {subject}
              {showsDetail && detail ? <Text style={styles.secondaryText}> · {detail}</Text> : null}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: { flex: 1, minHeight: 26, gap: CELL_GAP },
  empty: { borderRadius: LESSON_RADIUS, backgroundColor: colors.fill, opacity: 0.7 },
  lesson: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 4,
    borderRadius: LESSON_RADIUS,
  },
  narrowLesson: { minHeight: 40 },
  wideLesson: { minHeight: 30, paddingLeft: 8, paddingRight: 4 },
  clash: { borderWidth: 2, borderColor: colors.clash },
  text: { letterSpacing: -0.2 },
  secondaryText: { fontFamily: FONTS.regular, color: colors.body },
}));
