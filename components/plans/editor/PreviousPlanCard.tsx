import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useDocumentsById } from '@/hooks/data/useDocuments';
import { useOwnPlans } from '@/hooks/plans/useOwnPlans';
import type { PlanFormHandle } from '@/hooks/plans/usePlanForm';
import { useFormLink } from '@/hooks/plans/usePlanLinkFields';
import { useDialog } from '@/hooks/ui/useDialog';
import { formatDate } from '@/lib/format/dates';
import { filterReusableGoalIds, PLAN_SECTION_NAMES } from '@/lib/plans/planContent';
import { findPreviousPlan } from '@/lib/plans/planHistory';
import { translate } from '@/locales/translate';
import type { LessonPlan } from '@/types/teaching';

/** Offers the previous plan of the form's lesson as a starting point. */
export function PreviousPlanCard({ form }: { form: PlanFormHandle }): ReactElement | null {
  const link = useFormLink(form);
  const plans = useOwnPlans();
  const goalsById = useDocumentsById('goals');
  const { confirm } = useDialog();
  const [appliedPlanId, setAppliedPlanId] = useState<string | null>(null);
  const previousPlan = link && findPreviousPlan(plans, link);
  if (!previousPlan) return null;
  const date = formatDate(previousPlan.date, 'withWeekday');

  function confirmReplace(): Promise<boolean> {
    return confirm({
      title: translate('plans.lastTime.replaceTitle'),
      message: translate('plans.lastTime.replaceMessage', { date }),
      confirmLabel: translate('plans.lastTime.replace'),
      isDestructive: true,
    });
  }

  async function applyPlan(plan: LessonPlan): Promise<void> {
    const hasText = PLAN_SECTION_NAMES.some((name) => form.getValues(name).trim() !== '');
    if (hasText && !(await confirmReplace())) return;
    const goalIds = filterReusableGoalIds(plan.goalIds, form.getValues('studentIds'), goalsById);
    form.setValue('goalIds', goalIds, { shouldDirty: true });
    for (const name of PLAN_SECTION_NAMES) form.setValue(name, plan[name], { shouldDirty: true });
    setAppliedPlanId(plan.id);
  }

  if (previousPlan.id === appliedPlanId)
    return (
      <Banner
        tone="success"
        title={translate('plans.lastTime.applied', { date })}
        message={translate('plans.lastTime.appliedHint')}
      />
    );
  return (
    <ListCard>
      <ListRow
        title={translate('plans.lastTime.action')}
        titleColor="primary"
        subtitle={`${previousPlan.subject} · ${date}`}
        leading={<IconBox icon={History} />}
        onPress={() => applyPlan(previousPlan)}
      >
        {previousPlan.activities ? (
          <AppText numberOfLines={2}>{previousPlan.activities}</AppText>
        ) : null}
      </ListRow>
    </ListCard>
  );
}
