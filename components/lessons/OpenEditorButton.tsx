import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button, type ButtonVariant } from '@/components/ui/Button';
import type { DatedLesson } from '@/lib/lessons/datedLesson';
import { translate } from '@/locales/translate';
import type { LessonPlan } from '@/types/teaching';

interface OpenEditorButtonProps {
  lesson: DatedLesson;
  /** Null opens the editor with a new plan for `lesson`. */
  ownPlan: LessonPlan | null;
  variant?: ButtonVariant;
}

export function OpenEditorButton({
  lesson,
  ownPlan,
  variant,
}: OpenEditorButtonProps): ReactElement {
  const navigation = useNavigation();
  const params = ownPlan
    ? { planId: ownPlan.id }
    : { date: lesson.date, slotId: lesson.scheduled?.slotId };
  return (
    <Button
      variant={variant}
      icon={ownPlan ? Pencil : Plus}
      label={translate(ownPlan ? 'plans.editPlan' : 'lessons.plan.create')}
      onPress={() => navigation.navigate('PlanEditor', params)}
    />
  );
}
