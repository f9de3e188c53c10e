import { compact } from 'es-toolkit/array/compact';
import { union } from 'es-toolkit/array/union';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';

import { PlanFlag } from '@/components/plans/PlanFlag';
import { PlanMenu } from '@/components/plans/PlanMenu';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useScopes } from '@/hooks/data/useScopes';
import { useLessonLog, useLessonPlans } from '@/hooks/lessons/useLessonState';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useMember } from '@/hooks/session/useSession';
import { type DatedLesson, isRecordable } from '@/lib/lessons/datedLesson';
import { formatLessonPosition } from '@/lib/lessons/lessonLabels';
import { translate } from '@/locales/translate';
import type { LessonPlan } from '@/types/teaching';

import { GoalsSection } from './GoalsSection';
import { LessonClashBanner } from './LessonClashBanner';
import { LessonDetailsCard } from './LessonDetailsCard';
import { LessonFooter } from './LessonFooter';
import { OpenEditorButton } from './OpenEditorButton';
import { PlanSection } from './PlanSection';
import { TaughtCard } from './TaughtCard';

interface TeacherLessonViewProps {
  lesson: DatedLesson;
  /** Shown first and used for scoring. Defaults to the user's plan, or else a co-teacher's. */
  selectedPlan?: LessonPlan;
  onPlanDeleted?: () => void;
}

export function TeacherLessonView({
  lesson,
  selectedPlan,
  onPlanDeleted,
}: TeacherLessonViewProps): ReactElement {
  const { date, scheduled } = lesson;
  const { userId } = useMember();
  const { canWrite } = useWriteAccess();
  const today = useSchoolDate();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const log = useLessonLog(lesson);
  const plans = union(compact([selectedPlan]), useLessonPlans(lesson));
  const [plan = null] = plans;
  const ownPlan = plans.find(({ authorId }) => authorId === userId) ?? null;
  // The device always holds only the plans of the user and of their students' teachers.
  useScopes(ownPlan ? [] : [{ collection: 'lessonPlans', startDate: date, endDate: date }]);

  const menuAction = {
    icon: Ellipsis,
    label: translate('common.moreActions'),
    onPress: () => setIsMenuOpen(true),
  };
  return (
    <Screen
      title={plan?.subject ?? lesson.subject}
      subtitle={compact([formatLessonPosition(lesson), scheduled?.room]).join(' · ')}
      headerActions={plan ? [menuAction] : []}
      footer={<LessonFooter lesson={lesson} log={log} ownPlan={ownPlan} />}
    >
      {plan && !scheduled && !log?.taught && <PlanFlag plan={plan} />}
      {scheduled && <LessonClashBanner lesson={scheduled} />}
      {log?.taught && <TaughtCard log={log} />}
      {canWrite && !ownPlan && isRecordable(lesson, today) && (
        <OpenEditorButton variant="dashed" lesson={lesson} ownPlan={null} />
      )}
      <GoalsSection lesson={lesson} plan={plan} log={log} />
      <DeferredContent>
        {plans.map((lessonPlan) => (
          <PlanSection key={lessonPlan.id} plan={lessonPlan} />
        ))}
        {scheduled && <SectionLabel label={translate('lessons.details.title')} />}
        {scheduled && <LessonDetailsCard lesson={scheduled} />}
      </DeferredContent>
      {plan && (
        <PlanMenu
          isOpen={isMenuOpen}
          lesson={lesson}
          plan={plan}
          onClose={() => setIsMenuOpen(false)}
          onDeleted={onPlanDeleted}
        />
      )}
    </Screen>
  );
}
