import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { WIDGET_METRICS } from '@/constants/widgets';
import { createStyles } from '@/hooks/ui/createStyles';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatWeeklyLabel } from '@/lib/widgets/accessibilityLabels';
import type { WeeklyColumn, WeeklyContent } from '@/lib/widgets/content';
import { translate } from '@/locales/translate';

import { PreviewFrame } from './PreviewFrame';
import { PreviewText } from './PreviewText';
import { ScaleToFit } from './ScaleToFit';

const { gap, headerHeight, cellRadius, periodLabelWidth } = WIDGET_METRICS;
const PREVIEW_SIZE = { width: '100%', height: 340 } as const;
/** A narrower preview truncates subjects such as "Reading". */
const MIN_PREVIEW_WIDTH = 320;

function PreviewDayColumn({ day, isToday, cells }: WeeklyColumn): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Column flex gap={gap}>
      <View style={[styles.header, isToday && styles.todayHeader]}>
        <PreviewText align="center" color={isToday ? 'onPrimary' : 'caption'}>
          {day.shortTitle}
        </PreviewText>
      </View>
      {cells.map(({ text, tone, maxLines }, rowIndex) => (
        <View key={rowIndex} style={[styles.cell, { backgroundColor: tones[tone].fill }]}>
          <PreviewText align="center" numberOfLines={maxLines}>
            {text}
          </PreviewText>
        </View>
      ))}
    </Column>
  );
}

export function WeeklyPreview({ content }: { content: WeeklyContent }): ReactElement {
  const styles = useStyles();
  return (
    <ScaleToFit minWidth={MIN_PREVIEW_WIDTH} height={PREVIEW_SIZE.height}>
      <PreviewFrame
        label={`${translate('widgets.preview.large')}: ${formatWeeklyLabel(content)}`}
        content={content}
        size={PREVIEW_SIZE}
      >
        <Column gap={gap} style={styles.periodColumn}>
          {content.periods.map(({ number, label }) => (
            <View key={number} style={styles.cell}>
              <PreviewText weight="heavy" color="caption" align="center">
                {label}
              </PreviewText>
            </View>
          ))}
        </Column>
        {content.columns.map((column) => (
          <PreviewDayColumn key={column.day.date} {...column} />
        ))}
      </PreviewFrame>
    </ScaleToFit>
  );
}

const useStyles = createStyles(({ colors }) => ({
  periodColumn: { width: periodLabelWidth, paddingTop: headerHeight + gap },
  header: { height: headerHeight, justifyContent: 'center', borderRadius: cellRadius },
  todayHeader: { backgroundColor: colors.primaryFill },
  cell: { flex: 1, justifyContent: 'center', borderRadius: cellRadius },
}));
