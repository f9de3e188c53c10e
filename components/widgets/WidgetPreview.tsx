import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useWidgetSnapshot } from '@/hooks/widgets/useWidgetSnapshot';
import { getWeeklyContent } from '@/lib/widgets/content';

import { TodayPreview } from './TodayPreview';
import { WeeklyPreview } from './WeeklyPreview';

export type WidgetKind = 'today' | 'weekly';

export function WidgetPreview({ widgetKind }: { widgetKind: WidgetKind }): ReactElement {
  const snapshot = useWidgetSnapshot();
  const now = useCurrentMinute();
  return (
    <Card tone="brand" style={styles.backdrop}>
      <Column align="center" style={styles.widgets}>
        {widgetKind === 'weekly' ? (
          <WeeklyPreview content={getWeeklyContent(snapshot, now)} />
        ) : (
          <>
            <TodayPreview snapshot={snapshot} now={now} size="medium" />
            <TodayPreview snapshot={snapshot} now={now} size="small" />
          </>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', paddingHorizontal: SPACING.gap, paddingVertical: SPACING.card },
  widgets: { width: '100%', maxWidth: 360 },
});
