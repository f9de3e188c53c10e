import { type NavigationProp, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { CaseloadOverview } from '@/components/goals/CaseloadOverview';
import { WeekPlanner } from '@/components/plans/planner/WeekPlanner';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useBodyStyle } from '@/components/ui/screenLayout';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { isIsoDate } from '@/lib/time/dates';
import { getDefaultDate } from '@/lib/today/defaultDate';
import { translate } from '@/locales/translate';
import type { TabParamList } from '@/types/routes';

const VIEWS = ['planner', 'goals'] as const;

export function PlansScreen(): ReactElement {
  const bodyStyle = useBodyStyle();
  const navigation = useNavigation();
  const { setParams } = useNavigation<NavigationProp<TabParamList, 'Plans'>>();
  const params = useRouteParams<'Plans'>();
  const { canWrite } = useWriteAccess();
  const defaultDate = getDefaultDate(useCalendar(), useSchoolDate());
  const date = params.date && isIsoDate(params.date) ? params.date : defaultDate;
  const view = params.view === 'goals' ? 'goals' : 'planner';
  const newPlanAction = {
    icon: Plus,
    label: translate('plans.newPlan'),
    onPress: () => navigation.navigate('PlanEditor', { date }),
  };

  return (
    <ScreenFrame
      title={translate('plans.title')}
      headerActions={[
        {
          icon: Search,
          label: translate('plans.search.title'),
          onPress: () => navigation.navigate('PlanSearch'),
        },
        ...(canWrite ? [newPlanAction] : []),
      ]}
      headerContent={
        <SegmentedTabs
          variant="header"
          label={translate('plans.views.label')}
          options={VIEWS.map((value) => ({ value, label: translate(`plans.views.${value}`) }))}
          value={view}
          onChange={(selectedView) => setParams({ view: selectedView })}
        />
      }
    >
      {view === 'goals' ? (
        <CaseloadOverview />
      ) : (
        <ScrollBody contentStyle={bodyStyle}>
          <WeekPlanner
            date={date}
            onDateChange={(selectedDate) => setParams({ date: selectedDate })}
          />
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}
