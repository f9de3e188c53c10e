import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { usePrint } from '@/hooks/printing/usePrint';
import type { GoalStanding } from '@/lib/goals/standing';
import { renderDataSheet } from '@/lib/reports/dataSheet';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

interface GoalPrintButtonsProps {
  student: Student;
  standings: readonly GoalStanding[];
}

export function GoalPrintButtons({ student, standings }: GoalPrintButtonsProps): ReactElement {
  const navigation = useNavigation();
  const { printDocument } = usePrint();
  const activeGoals = standings.map(({ goal }) => goal).filter(({ status }) => status === 'active');
  return (
    <Row wrap gap={SPACING.small}>
      <Button
        compact
        variant="secondary"
        icon={Printer}
        label={translate('reports.title')}
        onPress={() => navigation.navigate('ProgressReport', { studentId: student.id })}
        style={styles.button}
      />
      {activeGoals.length > 0 && (
        <Button
          compact
          variant="secondary"
          icon={ClipboardList}
          label={translate('reports.dataSheet.action')}
          onPress={() => printDocument(renderDataSheet(student, activeGoals))}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.small } });
