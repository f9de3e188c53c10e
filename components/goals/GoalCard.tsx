import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { describeDeadline } from '@/lib/goals/descriptions';
import type { GoalStanding } from '@/lib/goals/standing';
import { translate } from '@/locales/translate';

import { GoalSparkline } from './GoalSparkline';
import { PaceBadge } from './PaceBadge';
import { RateRing } from './RateRing';

interface GoalCardProps {
  standing: GoalStanding;
  /** For lists that mix several students. */
  studentName?: string;
  /** Controls, rendered below the pressable area. */
  children?: ReactNode;
}

/** Props are compared by value, so a score renders only the card of its goal. */
export const GoalCard = memo(function GoalCard({
  standing,
  studentName,
  children,
}: GoalCardProps): ReactElement {
  const navigation = useNavigation();
  const today = useSchoolDate();
  const { goal, attention, latestEvaluation, unscoredDayCount } = standing;
  return (
    <Card>
      <Touchable
        hitSlop={SPACING.gap}
        onPress={() =>
          navigation.navigate('GoalDetail', { studentId: goal.studentId, goalId: goal.id })
        }
      >
        <Row>
          <RateRing standing={standing} size={56} />
          <Column flex gap={2}>
            <AppText variant="small" numberOfLines={1}>
              {compact([studentName, translate(`goals.areas.${goal.area}`)]).join(' · ')}
            </AppText>
            <AppText variant="cardTitle" numberOfLines={3}>
              {goal.text}
            </AppText>
            <AppText variant="caption">{describeDeadline(standing, today)}</AppText>
            {attention === 'unscored' && latestEvaluation && (
              <AppText variant="caption" weight="semibold" color="warning">
                {translate('goals.lastScored', { count: unscoredDayCount })}
              </AppText>
            )}
          </Column>
        </Row>
        <Row wrap justify="space-between" gap={SPACING.small} style={styles.footer}>
          <PaceBadge standing={standing} />
          <GoalSparkline standing={standing} />
        </Row>
      </Touchable>
      {children}
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({ footer: { marginTop: SPACING.small } });
