import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { SPACING, type ToneName } from '@/constants/theme';
import type { GoalStanding } from '@/lib/goals/standing';
import { translate, type TranslationKey } from '@/locales/translate';

interface Counter {
  labelKey: TranslationKey;
  tone: ToneName;
  isCounted: (standing: GoalStanding) => boolean;
}

const COUNTERS: Counter[] = [
  {
    labelKey: 'goals.caseload.needAttention',
    tone: 'orange',
    isCounted: ({ attention }) => attention !== null,
  },
  {
    labelKey: 'goals.caseload.sections.active',
    tone: 'brand',
    isCounted: ({ goal, attention }) => goal.status === 'active' && attention === null,
  },
  {
    labelKey: 'goals.statuses.achieved',
    tone: 'success',
    isCounted: ({ goal }) => goal.status === 'achieved',
  },
];

export function CaseloadSummary({
  standings,
}: {
  standings: readonly GoalStanding[];
}): ReactElement {
  return (
    <Row wrap align="stretch" gap={SPACING.small}>
      {COUNTERS.map(({ labelKey, tone, isCounted }) => (
        <Card key={labelKey} accessible tone={tone} gap={0} style={styles.counter}>
          <AppText variant="title" tone={tone}>
            {standings.filter(isCounted).length}
          </AppText>
          <AppText variant="small" tone={tone}>
            {translate(labelKey)}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexGrow: 1,
    minWidth: 84,
    alignItems: 'center',
    paddingVertical: SPACING.gap,
    paddingHorizontal: SPACING.small,
  },
});
