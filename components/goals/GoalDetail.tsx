import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { LoadStatus } from '@/hooks/data/useScopes';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useEvaluationActions } from '@/hooks/goals/useEvaluationActions';
import { useGoalStanding } from '@/hooks/goals/useGoalStandings';
import type { NumberedChange } from '@/lib/goals/history';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';
import type { Goal, GoalEvaluation } from '@/types/teaching';

import { AchievedPrompt } from './AchievedPrompt';
import { CopyGoalSheet } from './CopyGoalSheet';
import { EvaluationSheet } from './EvaluationSheet';
import { GoalChartCard } from './GoalChartCard';
import { GoalDetailFooter } from './GoalDetailFooter';
import { GoalHint } from './GoalHint';
import { GoalHistoryList } from './GoalHistoryList';
import { GoalMenu } from './GoalMenu';
import { GoalSummaryCard } from './GoalSummaryCard';
import { TeachingChangeSheet } from './TeachingChangeSheet';

type OpenSheet =
  | { kind: 'menu' | 'copy' }
  | { kind: 'evaluation'; evaluation?: GoalEvaluation }
  | { kind: 'teachingChange'; change?: NumberedChange };

interface GoalDetailProps {
  student: Student;
  goal: Goal;
  loadStatus: LoadStatus;
}

export function GoalDetail({ student, goal, loadStatus }: GoalDetailProps): ReactElement {
  const navigation = useNavigation();
  const standing = useGoalStanding(goal);
  const { canWrite } = useWriteAccess();
  const { canWrite: canEditGoal } = useWriteAccess(student);
  const { promptGoalId, openPrompt, closePrompt, ...evaluationActions } = useEvaluationActions();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const closeSheet = (): void => setSheet(null);
  const addTeachingChange = (): void => setSheet({ kind: 'teachingChange' });
  const showPrompt = (): void => openPrompt(goal.id);
  const editGoal = (): void =>
    navigation.navigate('GoalEditor', { studentId: student.id, goalId: goal.id });
  const openReport = (): void => navigation.navigate('ProgressReport', { studentId: student.id });
  const teachingChangeAction = {
    icon: Flag,
    label: translate('goals.teachingChange.title'),
    onPress: addTeachingChange,
  };

  return (
    <ScreenFrame
      title={translate('goals.title')}
      subtitle={`${student.name} · ${translate(`goals.areas.${goal.area}`)}`}
      headerActions={compact([
        { icon: Printer, label: translate('reports.title'), onPress: openReport },
        canWrite && {
          icon: Ellipsis,
          label: translate('common.moreActions'),
          onPress: () => setSheet({ kind: 'menu' }),
        },
      ])}
      footer={
        <GoalDetailFooter
          student={student}
          goal={goal}
          onAddEvaluation={() => setSheet({ kind: 'evaluation' })}
        />
      }
    >
      <GoalHistoryList
        student={student}
        standing={standing}
        isLoading={loadStatus === 'loading'}
        onEditEntry={setSheet}
      >
        {loadStatus === 'unavailable' && (
          <Banner tone="warning" message={translate('goals.unavailable.partial')} />
        )}
        <GoalSummaryCard standing={standing} />
        {canEditGoal && (
          <GoalHint
            attention={standing.attention}
            onMarkAchieved={showPrompt}
            onAddTeachingChange={addTeachingChange}
            onEditGoal={editGoal}
          />
        )}
        {canWrite && !canEditGoal && goal.status === 'active' && (
          <ReadOnlyLine message={translate('goals.readOnly.notOwner')} />
        )}
        <GoalChartCard standing={standing} />
        <SectionLabel
          label={translate('goals.evaluation.section')}
          action={canEditGoal ? teachingChangeAction : undefined}
        />
      </GoalHistoryList>

      {sheet?.kind === 'menu' && (
        <GoalMenu
          goal={goal}
          canEditGoal={canEditGoal}
          onEditGoal={editGoal}
          onCopyGoal={() => setSheet({ kind: 'copy' })}
          onAchieved={showPrompt}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'copy' && <CopyGoalSheet goal={goal} onClose={closeSheet} />}
      {sheet?.kind === 'evaluation' && (
        <EvaluationSheet
          standing={standing}
          evaluation={sheet.evaluation}
          actions={evaluationActions}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'teachingChange' && (
        <TeachingChangeSheet
          student={student}
          goal={goal}
          change={sheet.change}
          onClose={closeSheet}
        />
      )}
      {promptGoalId ? <AchievedPrompt goalId={promptGoalId} onClose={closePrompt} /> : null}
    </ScreenFrame>
  );
}
