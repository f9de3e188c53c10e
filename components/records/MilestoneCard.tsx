import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBox } from '@/components/ui/IconBox';
import { Column, Row } from '@/components/ui/Layout';
import { formatDate } from '@/lib/format/dates';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';
import type { Goal } from '@/types/teaching';

export function MilestoneCard({ goal, date }: { goal: Goal; date: IsoDate }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      tone="success"
      onPress={() =>
        navigation.navigate('GoalDetail', { studentId: goal.studentId, goalId: goal.id })
      }
    >
      <Row>
        <IconBox icon={Trophy} tone="success" />
        <Column flex gap={1}>
          <AppText variant="caption" weight="semibold" tone="success">
            {`${translate('records.milestone')} · ${formatDate(date, 'withWeekday')}`}
          </AppText>
          <AppText variant="cardTitle" numberOfLines={4}>
            {goal.text}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} tone="success" />
      </Row>
    </Card>
  );
}
