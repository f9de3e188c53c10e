import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { usePlanningData } from '@/hooks/plans/usePlanningData';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { listPreviousWeekPlans } from '@/lib/plans/planCopies';
import { getWeekStart } from '@/lib/time/dates';
import { translate } from '@/locales/translate';

import { CopyWeekSheet } from '../reuse/CopyWeekSheet';
import type { WeekSelectionProps } from '../WeekNavigator';

export function WeekActions({ date, onDateChange }: WeekSelectionProps): ReactElement | null {
  const data = usePlanningData();
  const today = useSchoolDate();
  const { canWrite } = useWriteAccess();
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  const canCopy = canWrite && listPreviousWeekPlans(data, date).length > 0;
  const isCurrentWeek = getWeekStart(date) === getWeekStart(today);

  if (!canCopy && isCurrentWeek) return null;
  return (
    <Row wrap gap={SPACING.small}>
      {canCopy && (
        <Button
          compact
          variant="dashed"
          icon={Copy}
          label={translate('plans.copy.week')}
          onPress={() => setIsCopySheetOpen(true)}
          style={styles.button}
        />
      )}
      {!isCurrentWeek && (
        <Button
          compact
          variant="secondary"
          label={translate('plans.week.current')}
          onPress={() => onDateChange(today)}
          style={styles.button}
        />
      )}
      {isCopySheetOpen && <CopyWeekSheet date={date} onClose={() => setIsCopySheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, alignSelf: 'stretch' } });
