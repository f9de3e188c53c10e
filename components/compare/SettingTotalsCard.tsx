import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { type ColorName, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import type { Setting, SettingTotal } from '@/lib/compare/summary';
import { translate } from '@/locales/translate';

const SETTING_COLORS: Record<Setting, ColorName> = {
  inclusive: 'primary',
  pulledOut: 'caption',
  clash: 'clash',
};

export const SettingTotalsCard = memo(function SettingTotalsCard({
  totals,
}: {
  totals: readonly SettingTotal[];
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Card role="group" aria-label={translate('compare.summary.title')}>
      <Row wrap gap={SPACING.small} align="stretch">
        {totals.map(({ setting, periodCount, minuteCount, percent }) => (
          <Column
            key={setting}
            accessible
            gap={0}
            style={[styles.total, { borderColor: colors[SETTING_COLORS[setting]] }]}
          >
            <AppText variant="caption">{translate(`compare.summary.${setting}`)}</AppText>
            <AppText variant="strong" weight="heavy">
              {translate('compare.summary.periods', { count: periodCount })}
            </AppText>
            <AppText variant="small" weight="regular">
              {translate('common.duration.minutes', { minutes: minuteCount })}
            </AppText>
            <AppText variant="small" weight="regular">
              {translate('compare.summary.share', { percent })}
            </AppText>
          </Column>
        ))}
      </Row>
      <Row aria-hidden gap={2} style={styles.bar}>
        {totals.map(({ setting, minuteCount }) => (
          <View
            key={setting}
            style={[
              styles.segment,
              { flexGrow: minuteCount, backgroundColor: colors[SETTING_COLORS[setting]] },
            ]}
          />
        ))}
      </Row>
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  total: { flexGrow: 1, flexBasis: 76, paddingLeft: SPACING.small, borderLeftWidth: 3 },
  bar: { borderRadius: RADII.pill, overflow: 'hidden' },
  segment: { height: 8 },
});
