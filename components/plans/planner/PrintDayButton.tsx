import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { usePlanningData } from '@/hooks/plans/usePlanningData';
import { usePlanReferences } from '@/hooks/plans/usePlanReferences';
import { useGoalScopes } from '@/hooks/goals/useGoalStandings';
import { usePrint } from '@/hooks/printing/usePrint';
import { useMember } from '@/hooks/session/useSession';
import { formatDate } from '@/lib/format/dates';
import { buildDayDocument } from '@/lib/plans/planDocuments';
import { getPlannerDay, listOwnPlans } from '@/lib/plans/planner';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';

/** Prints all plans of `date`, regardless of the student filter. */
export function PrintDayButton({ date }: { date: IsoDate }): ReactElement {
  const data = usePlanningData();
  const references = usePlanReferences();
  const { displayName } = useMember();
  const { printDocument } = usePrint();
  const goalsStatus = useGoalScopes(listOwnPlans(data, date).flatMap((plan) => plan.studentIds));
  return (
    <Button
      variant="text"
      icon={Printer}
      label={translate('common.print')}
      aria-label={translate('plans.planner.printDay', { weekday: formatDate(date, 'weekdayLong') })}
      disabled={goalsStatus === 'loading'}
      onPress={() =>
        printDocument(buildDayDocument(getPlannerDay(data, date), displayName, references))
      }
    />
  );
}
