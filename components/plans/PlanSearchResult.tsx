import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { usePlanStudentNames } from '@/hooks/plans/usePlanStudentNames';
import { formatDate } from '@/lib/format/dates';
import { getSubjectTone } from '@/lib/subjectTone';
import type { LessonPlan } from '@/types/teaching';

export const PlanSearchResult = memo(function PlanSearchResult({
  plan,
}: {
  plan: LessonPlan;
}): ReactElement {
  const navigation = useNavigation();
  const studentNames = usePlanStudentNames(plan);
  return (
    <ListCard>
      <ListRow
        title={plan.subject}
        subtitle={compact([formatDate(plan.date, 'withYear'), studentNames]).join(' · ')}
        leading={<IconBox icon={NotebookPen} tone={getSubjectTone(plan.lessonSubject)} />}
        onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
      >
        {plan.activities ? <AppText numberOfLines={2}>{plan.activities}</AppText> : null}
      </ListRow>
    </ListCard>
  );
});
