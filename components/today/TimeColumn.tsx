import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { formatShortTime } from '@/lib/format/times';
import type { TimeSpan } from '@/lib/time/clockTimes';

const MAX_FONT_SCALE = 1.4;

export function TimeColumn({ span }: { span: TimeSpan }): ReactElement {
  return (
    <Column gap={0} style={styles.column}>
      <AppText variant="strong" weight="heavy" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatShortTime(span.start)}
      </AppText>
      <AppText variant="caption" color="body" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatShortTime(span.end)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ column: { minWidth: 46 } });
