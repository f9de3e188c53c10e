import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { usePlanStudentNames } from '@/hooks/plans/usePlanStudentNames';
import { formatPeriodName } from '@/lib/lessons/lessonLabels';
import { getSubjectTone } from '@/lib/subjectTone';
import type { LessonPlan } from '@/types/teaching';

import { PlanFlag } from '../PlanFlag';

interface StandalonePlanCardProps {
  plan: LessonPlan;
  isTaught: boolean;
  badge: ReactElement;
}

/** A plan without a scheduled lesson, shown with its own period and subject. */
export function StandalonePlanCard({
  plan,
  isTaught,
  badge,
}: StandalonePlanCardProps): ReactElement {
  const navigation = useNavigation();
  const studentNames = usePlanStudentNames(plan);
  const periodName = plan.period !== null && formatPeriodName(plan.period);
  return (
    <Card role="group" aria-label={plan.subject}>
      <Touchable onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}>
        <Row>
          <IconBox icon={NotebookPen} tone={getSubjectTone(plan.lessonSubject)} />
          <Column flex gap={2}>
            <Row wrap justify="space-between" gap={SPACING.tiny}>
              <AppText variant="cardTitle" flex>
                {plan.subject}
              </AppText>
              {badge}
            </Row>
            <AppText>{compact([periodName, studentNames]).join(' · ')}</AppText>
          </Column>
        </Row>
      </Touchable>
      {!isTaught && <PlanFlag plan={plan} />}
    </Card>
  );
}
