import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import Check from 'lucide-react-native/icons/check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { LessonCard } from '@/components/today/LessonCard';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import type { PlannerEntry } from '@/lib/plans/planner';
import { translate } from '@/locales/translate';

import { StandalonePlanCard } from './StandalonePlanCard';

const BADGE_APPEARANCES = {
  addPlan: { tone: 'neutral', icon: Plus },
  unplanned: { tone: 'neutral' },
  planned: { tone: 'brand', icon: NotebookPen },
  taught: { tone: 'success', icon: Check },
} as const;

export function PlannerEntryCard({ entry }: { entry: PlannerEntry }): ReactElement | null {
  const { lesson, plan, status } = entry;
  const navigation = useNavigation();
  const today = useSchoolDate();
  const { canWrite } = useWriteAccess();
  const opensEditor = status === 'unplanned' && canWrite && lesson.date >= today;
  const badgeName = opensEditor ? 'addPlan' : status;
  const badgeProps = {
    ...BADGE_APPEARANCES[badgeName],
    label: translate(`lessons.badge.${badgeName}`),
  };

  if (!lesson.scheduled)
    return (
      plan && (
        <StandalonePlanCard
          plan={plan}
          isTaught={status === 'taught'}
          badge={<Badge {...badgeProps} />}
        />
      )
    );

  const lessonParams = { date: lesson.date, slotId: lesson.scheduled.slotId };
  const customSubject = plan?.subject === lesson.subject ? null : plan?.subject;
  const planSummary = compact([customSubject, plan?.activities]).join(' · ');

  function openEntry(): void {
    if (plan) navigation.navigate('PlanDetail', { planId: plan.id });
    else if (opensEditor) navigation.navigate('PlanEditor', lessonParams);
    else navigation.navigate('LessonDetail', lessonParams);
  }

  return (
    <LessonCard
      lesson={lesson.scheduled}
      badge={<Badge variant="surface" {...badgeProps} />}
      onPress={openEntry}
    >
      {planSummary ? (
        <AppText variant="caption" color="body" numberOfLines={1}>
          {planSummary}
        </AppText>
      ) : null}
    </LessonCard>
  );
}
