import { compact } from 'es-toolkit/array/compact';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { useMemberName } from '@/hooks/data/useMembers';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useMember } from '@/hooks/session/useSession';
import { describeEvaluationLesson, formatHistoryDate } from '@/lib/goals/descriptions';
import type { NumberedChange } from '@/lib/goals/history';
import { getLevelLabel } from '@/lib/goals/levels';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';
import type { Goal, GoalEvaluation } from '@/types/teaching';

import { LevelBox } from './LevelBox';

interface EvaluationRowProps {
  goal: Goal;
  evaluation: GoalEvaluation;
  onEdit: () => void;
}

export function EvaluationRow({ goal, evaluation, onEdit }: EvaluationRowProps): ReactElement {
  const today = useSchoolDate();
  const { userId } = useMember();
  const getMemberName = useMemberName();
  const { canWrite } = useWriteAccess(evaluation);
  const subtitleParts = [
    formatHistoryDate(evaluation.date, today),
    describeEvaluationLesson(evaluation),
    evaluation.authorId !== userId && getMemberName(evaluation.authorId),
  ];
  return (
    <ListRow
      leading={<LevelBox level={evaluation.level} />}
      title={getLevelLabel(goal, evaluation.level)}
      subtitle={compact(subtitleParts).join(' · ')}
      onPress={canWrite ? onEdit : undefined}
    >
      {evaluation.comment ? <AppText>{evaluation.comment}</AppText> : null}
    </ListRow>
  );
}

interface TeachingChangeRowProps {
  student: Student;
  change: NumberedChange;
  onEdit: () => void;
}

export function TeachingChangeRow({
  student,
  change,
  onEdit,
}: TeachingChangeRowProps): ReactElement {
  const today = useSchoolDate();
  const { canWrite } = useWriteAccess(student);
  const name = translate('goals.teachingChange.numbered', { number: change.number });
  return (
    <ListRow
      leading={<IconBox icon={Flag} tone="orange" />}
      title={change.note}
      subtitle={`${formatHistoryDate(change.date, today)} · ${name}`}
      onPress={canWrite ? onEdit : undefined}
    />
  );
}
