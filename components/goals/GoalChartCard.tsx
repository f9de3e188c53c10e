import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useCurrentSemester } from '@/hooks/goals/useCurrentSemester';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { getFullRange, listRangeOptions, type RangeName } from '@/lib/goals/chart/ranges';
import type { GoalStanding } from '@/lib/goals/standing';
import { translate } from '@/locales/translate';

import { GoalChart } from './GoalChart';

export const GoalChartCard = memo(function GoalChartCard({
  standing: { goal, evaluations },
}: {
  standing: GoalStanding;
}): ReactElement {
  const today = useSchoolDate();
  const semester = useCurrentSemester();
  const [rangeName, setRangeName] = useState<RangeName>('all');
  const fullRange = useMemo(
    () => getFullRange(goal, evaluations, today),
    [goal, evaluations, today],
  );
  const rangeOptions = useMemo(
    () => listRangeOptions(today, semester, fullRange),
    [today, semester, fullRange],
  );
  const range = rangeOptions.find(({ value }) => value === rangeName)?.range ?? fullRange;
  return (
    <Card gap={SPACING.small}>
      <Row wrap justify="space-between" gap={SPACING.small}>
        <AppText role="heading" aria-level={2} variant="cardTitle">
          {translate('goals.chart.title')}
        </AppText>
        <View style={styles.ranges}>
          <ChipGroup
            label={translate('goals.chart.range')}
            options={rangeOptions}
            value={rangeName}
            onChange={setRangeName}
          />
        </View>
      </Row>
      <GoalChart goal={goal} evaluations={evaluations} range={range} />
    </Card>
  );
});

const styles = StyleSheet.create({ ranges: { maxWidth: '100%' } });
