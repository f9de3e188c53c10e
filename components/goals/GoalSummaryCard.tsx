import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import { describeDeadline } from '@/lib/goals/descriptions';
import type { GoalStanding } from '@/lib/goals/standing';
import { translate } from '@/locales/translate';

import { PaceBadge } from './PaceBadge';
import { RateRing } from './RateRing';

const NARROW_RING_SIZE = 56;

const TREND_APPEARANCE = {
  improving: { tone: 'brand', icon: TrendingUp },
  steady: { tone: 'neutral', icon: MoveRight },
  declining: { tone: 'warning', icon: TrendingDown },
} as const;

export const GoalSummaryCard = memo(function GoalSummaryCard({
  standing,
}: {
  standing: GoalStanding;
}): ReactElement {
  const isNarrow = useIsNarrow();
  const today = useSchoolDate();
  const { goal, trend } = standing;
  return (
    <Card>
      <Row gap={isNarrow ? SPACING.gap : SPACING.card}>
        <RateRing standing={standing} size={isNarrow ? NARROW_RING_SIZE : undefined} />
        <Column flex gap={2}>
          <AppText variant="cardTitle">{goal.text}</AppText>
          <AppText variant="caption">{describeDeadline(standing, today)}</AppText>
          <Row wrap gap={6} style={styles.badges}>
            <PaceBadge standing={standing} />
            {trend && (
              <Badge {...TREND_APPEARANCE[trend]} label={translate(`goals.trends.${trend}`)} />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ badges: { marginTop: SPACING.tiny } });
