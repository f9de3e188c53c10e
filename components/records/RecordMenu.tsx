import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { formatDate } from '@/lib/format/dates';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';
import type { StudentRecord } from '@/types/teaching';

interface RecordMenuProps {
  student: Student;
  record: StudentRecord;
  onClose: () => void;
}

export function RecordMenu({ student, record, onClose }: RecordMenuProps): ReactElement {
  const navigation = useNavigation();
  const { deleteRecord } = useRecordActions(student);
  return (
    <ActionMenu
      title={translate(`records.categories.${record.category}`)}
      subtitle={formatDate(record.date, 'long')}
      onClose={onClose}
      actions={[
        {
          icon: Pencil,
          label: translate('records.edit'),
          onPress: () =>
            navigation.navigate('RecordEditor', { studentId: student.id, recordId: record.id }),
        },
        {
          icon: Trash,
          label: translate('records.delete.action'),
          isDestructive: true,
          onPress: () => deleteRecord(record),
        },
      ]}
    />
  );
}
