import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OptionRow } from '@/components/fields/OptionRow';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACING } from '@/constants/theme';
import type { ReportForm } from '@/hooks/reports/useReportForm';
import type { GoalStanding } from '@/lib/goals/standing';
import { isGoalIncluded } from '@/lib/reports/reportOptions';
import { isDateInRange } from '@/lib/time/dates';
import { translate } from '@/locales/translate';

interface ReportGoalsCardProps {
  form: ReportForm;
  standings: readonly GoalStanding[];
}

export function ReportGoalsCard({
  form: { values, setValue },
  standings,
}: ReportGoalsCardProps): ReactElement {
  const { startDate, endDate, goalOverrides } = values;
  const range = { startDate: startDate ?? '', endDate: endDate ?? '' };
  return (
    <>
      <SectionLabel label={translate('reports.form.goals')} />
      <Card gap={0} style={styles.card}>
        {standings.map((standing) => {
          const { goal, evaluations } = standing;
          const isIncluded = isGoalIncluded(standing, { ...range, goalOverrides });
          const count = evaluations.filter(({ date }) => isDateInRange(date, range)).length;
          return (
            <OptionRow
              key={goal.id}
              role="checkbox"
              label={goal.text}
              description={`${translate(`goals.statuses.${goal.status}`)} · ${translate('reports.goal.evaluationCount', { count })}`}
              isSelected={isIncluded}
              onPress={() =>
                setValue('goalOverrides', { ...goalOverrides, [goal.id]: !isIncluded })
              }
            />
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.small } });
