import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { Fragment, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { GOAL_STATUSES } from '@/constants/enums';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useGoalScopes, useGoalStandings } from '@/hooks/goals/useGoalStandings';
import type { GoalStanding } from '@/lib/goals/standing';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

import { GoalCard } from './GoalCard';
import { GoalPrintButtons } from './GoalPrintButtons';
import { GoalsUnavailable } from './GoalsUnavailable';

export function StudentGoalsTab({ student }: { student: Student }): ReactElement {
  const navigation = useNavigation();
  const loadStatus = useGoalScopes([student.id]);
  const standings = useGoalStandings(student.id);
  const { canWrite, readOnlyReason } = useWriteAccess(student);
  const readOnlyMessage = readOnlyReason && translate(`goals.readOnly.${readOnlyReason}`);
  const newGoalAction = {
    icon: Plus,
    label: translate('goals.newGoal'),
    onPress: () => navigation.navigate('GoalEditor', { studentId: student.id }),
  };

  if (standings.length === 0) {
    // A student who was created offline has no loaded scope, and can still be given a first goal.
    if (loadStatus === 'loading' || (loadStatus === 'unavailable' && !canWrite))
      return <GoalsUnavailable status={loadStatus} />;
    return (
      <EmptyState
        icon={Target}
        title={translate('goals.empty.title')}
        message={readOnlyMessage ?? translate('goals.empty.message', { name: student.name })}
        action={canWrite ? newGoalAction : undefined}
      />
    );
  }

  return (
    <Column>
      {loadStatus === 'unavailable' && (
        <Banner tone="warning" message={translate('goals.unavailable.partial')} />
      )}
      <GoalPrintButtons student={student} standings={standings} />
      {GOAL_STATUSES.map((status) => (
        <Fragment key={status}>
          <GoalSection
            label={translate(`goals.statuses.${status}`)}
            standings={standings.filter(({ goal }) => goal.status === status)}
          />
          {status === 'active' && canWrite && <Button variant="dashed" {...newGoalAction} />}
        </Fragment>
      ))}
      {readOnlyMessage ? <ReadOnlyLine message={readOnlyMessage} /> : null}
    </Column>
  );
}

function GoalSection({
  label,
  standings,
}: {
  label: string;
  standings: GoalStanding[];
}): ReactElement | null {
  if (standings.length === 0) return null;
  return (
    <>
      <SectionLabel
        label={translate('goals.sectionWithCount', { label, total: standings.length })}
      />
      {standings.map((standing) => (
        <GoalCard key={standing.goal.id} standing={standing} />
      ))}
    </>
  );
}
