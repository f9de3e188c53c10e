import { compact } from 'es-toolkit/array/compact';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { RADII, SPACING } from '@/constants/theme';
import { useMemberName } from '@/hooks/data/useMembers';
import { formatDate } from '@/lib/format/dates';
import { describeEvaluationLesson } from '@/lib/goals/descriptions';
import { formatLevel } from '@/lib/goals/levels';
import { translate } from '@/locales/translate';
import type { Goal, GoalEvaluation } from '@/types/teaching';

interface PointDetailsProps {
  goal: Goal;
  evaluation: GoalEvaluation;
  previousId: string | null;
  nextId: string | null;
  onSelect: (evaluationId: string | null) => void;
}

export function PointDetails({
  goal,
  evaluation,
  previousId,
  nextId,
  onSelect,
}: PointDetailsProps): ReactElement {
  const getMemberName = useMemberName();
  const sourceParts = [getMemberName(evaluation.authorId), describeEvaluationLesson(evaluation)];
  return (
    <Card
      tone="brand"
      gap={SPACING.tiny}
      role="group"
      aria-label={translate('goals.chart.selectedPoint')}
      aria-live="polite"
      style={styles.card}
    >
      <Row gap={0}>
        <Column flex gap={0}>
          <AppText variant="cardTitle" color="primary">
            {formatLevel(goal, evaluation.level)}
          </AppText>
          <AppText variant="caption">{formatDate(evaluation.date, 'withYear')}</AppText>
        </Column>
        <IconButton
          icon={ChevronLeft}
          label={translate('goals.chart.previousPoint')}
          disabled={!previousId}
          onPress={() => onSelect(previousId)}
        />
        <IconButton
          icon={ChevronRight}
          label={translate('goals.chart.nextPoint')}
          disabled={!nextId}
          onPress={() => onSelect(nextId)}
        />
      </Row>
      {evaluation.comment ? <AppText color="heading">{evaluation.comment}</AppText> : null}
      <AppText variant="caption">{compact(sourceParts).join(' · ')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: SPACING.small,
    paddingBottom: SPACING.gap,
    paddingRight: SPACING.small,
    borderRadius: RADII.iconBox,
  },
});
