import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { WIDGET_METRICS } from '@/constants/widgets';
import { createStyles } from '@/hooks/ui/createStyles';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatTodayLabel } from '@/lib/widgets/accessibilityLabels';
import { containsInstant, getTodayContent } from '@/lib/widgets/content';
import { translate } from '@/locales/translate';
import type { EpochMillis } from '@/types/primitives';
import type { WidgetSlot, WidgetSnapshot } from '@/types/widgets';

import { PreviewFrame } from './PreviewFrame';
import { PreviewText } from './PreviewText';

interface TodayPreviewProps {
  snapshot: WidgetSnapshot | null;
  now: EpochMillis;
  size: 'small' | 'medium';
}

const {
  padding,
  gap,
  headerHeight,
  rowHeight,
  rowPadding,
  cellRadius,
  timeWidth,
  accentWidth,
  accentHeight,
} = WIDGET_METRICS;
const ROW_COUNT = 3;
const SIDE_LENGTH = 2 * padding + headerHeight + ROW_COUNT * (rowHeight + gap);

function PreviewSlotRow({ slot, now }: { slot: WidgetSlot; now: EpochMillis }): ReactElement {
  const styles = useStyles();
  const { fill, accent } = useTheme().tones[slot.tone];
  const isHighlighted = Platform.OS !== 'android' && containsInstant(slot, now);
  return (
    <Row
      gap={gap}
      style={[styles.row, { backgroundColor: fill }, isHighlighted && styles.highlight]}
    >
      <View style={styles.times}>
        <PreviewText>{slot.startLabel}</PreviewText>
        <PreviewText weight="regular" color="body">
          {slot.endLabel}
        </PreviewText>
      </View>
      <View style={[styles.accent, { backgroundColor: accent }]} />
      <Column flex gap={0}>
        <PreviewText weight="heavy">{slot.subject}</PreviewText>
        {slot.room ? (
          <PreviewText weight="regular" color="body">
            {slot.room}
          </PreviewText>
        ) : null}
      </Column>
    </Row>
  );
}

export function TodayPreview({ snapshot, now, size }: TodayPreviewProps): ReactElement {
  const isSmall = size === 'small';
  const content = getTodayContent(snapshot, now, {
    rowCount: ROW_COUNT,
    columnCount: isSmall ? 1 : 2,
  });
  return (
    <PreviewFrame
      label={`${translate(`widgets.preview.${size}`)}: ${formatTodayLabel(content)}`}
      content={content}
      size={{ width: isSmall ? SIDE_LENGTH : '100%', height: SIDE_LENGTH }}
    >
      {content.columns.map((slots, columnIndex) => (
        <Column key={columnIndex} flex gap={gap}>
          {slots.map((slot) => (
            <PreviewSlotRow key={slot.period} slot={slot} now={now} />
          ))}
        </Column>
      ))}
    </PreviewFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { height: rowHeight, paddingHorizontal: rowPadding, borderRadius: cellRadius },
  highlight: { boxShadow: `inset 0 0 0 1.5px ${colors.primary}` },
  times: { width: timeWidth },
  accent: { width: accentWidth, height: accentHeight, borderRadius: accentWidth },
}));
