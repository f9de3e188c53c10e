import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useMoveToNextLesson } from '@/hooks/plans/useMoveToNextLesson';
import { usePlanEdits } from '@/hooks/plans/usePlanEdits';
import { usePlanReferences } from '@/hooks/plans/usePlanReferences';
import { usePrint } from '@/hooks/printing/usePrint';
import { useDialog } from '@/hooks/ui/useDialog';
import { useToast } from '@/hooks/ui/useToast';
import type { DatedLesson } from '@/lib/lessons/datedLesson';
import { formatLessonPosition } from '@/lib/lessons/lessonLabels';
import { buildPlanDocument } from '@/lib/plans/planDocuments';
import { translate } from '@/locales/translate';
import type { LessonPlan } from '@/types/teaching';

import { DuplicatePlanSheet } from './reuse/DuplicatePlanSheet';
import { RepeatPlanSheet } from './reuse/RepeatPlanSheet';

interface PlanMenuProps {
  lesson: DatedLesson;
  plan: LessonPlan;
  /** The component stays mounted while closed, because it also renders the sheets that it opens. */
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function PlanMenu({
  lesson,
  plan,
  isOpen,
  onClose,
  onDeleted,
}: PlanMenuProps): ReactElement {
  const navigation = useNavigation();
  const canCreate = useWriteAccess().canWrite;
  const canEdit = useWriteAccess(plan).canWrite;
  const moveToNextLesson = useMoveToNextLesson();
  const references = usePlanReferences();
  const { deletePlan } = usePlanEdits();
  const { printDocument } = usePrint();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const [sheetName, setSheetName] = useState<'duplicate' | 'repeat' | null>(null);
  const closeSheet = (): void => setSheetName(null);

  async function confirmAndDeletePlan(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('plans.delete.title'),
      message: translate('plans.delete.message'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await deletePlan(plan))) return;
    showToast(translate('plans.delete.deleted'));
    onDeleted?.();
  }

  const actions = compact([
    canEdit && {
      icon: Pencil,
      label: translate('plans.editPlan'),
      onPress: () => navigation.navigate('PlanEditor', { planId: plan.id }),
    },
    canCreate && {
      icon: Copy,
      label: translate('plans.duplicate.action'),
      onPress: () => setSheetName('duplicate'),
    },
    canCreate && {
      icon: Repeat,
      label: translate('plans.repeat.action'),
      onPress: () => setSheetName('repeat'),
    },
    canEdit && {
      icon: CalendarArrowDown,
      label: translate('plans.move.action'),
      onPress: () => moveToNextLesson(plan),
    },
    {
      icon: Printer,
      label: translate('plans.print.action'),
      onPress: () => printDocument(buildPlanDocument({ lesson, plan }, references)),
    },
    canEdit && {
      icon: Trash,
      label: translate('plans.delete.action'),
      isDestructive: true,
      onPress: confirmAndDeletePlan,
    },
  ]);

  return (
    <>
      {isOpen && (
        <ActionMenu
          title={plan.subject}
          subtitle={formatLessonPosition(lesson)}
          actions={actions}
          onClose={onClose}
        />
      )}
      {sheetName === 'duplicate' && <DuplicatePlanSheet plan={plan} onClose={closeSheet} />}
      {sheetName === 'repeat' && <RepeatPlanSheet plan={plan} onClose={closeSheet} />}
    </>
  );
}
