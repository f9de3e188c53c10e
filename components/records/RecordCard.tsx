import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement, useState } from 'react';

import { AttachmentView } from '@/components/attachments/AttachmentView';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { useMemberName } from '@/hooks/data/useMembers';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { formatDate } from '@/lib/format/dates';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';
import type { StudentRecord } from '@/types/teaching';

import { CATEGORY_APPEARANCE } from './categoryAppearance';
import { RecordMenu } from './RecordMenu';
import { RecordText } from './RecordText';

interface RecordCardProps {
  student: Student;
  record: StudentRecord;
}

export const RecordCard = memo(function RecordCard({
  student,
  record,
}: RecordCardProps): ReactElement {
  const { canWrite } = useWriteAccess(record);
  const getMemberName = useMemberName();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const date = formatDate(record.date, 'withWeekday');
  const authorName = getMemberName(record.authorId) || translate('records.unknownAuthor');
  return (
    <Card role="article" gap={10}>
      <Row>
        <IconBox {...CATEGORY_APPEARANCE[record.category]} />
        <Column flex gap={1}>
          <AppText variant="cardTitle">
            {translate(`records.categories.${record.category}`)}
          </AppText>
          <AppText variant="caption">{`${date} · ${authorName}`}</AppText>
        </Column>
        {canWrite && (
          <IconButton
            icon={Ellipsis}
            label={translate('records.actions', { date })}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </Row>
      {record.text !== '' && <RecordText text={record.text} />}
      {record.attachment && <AttachmentView attachment={record.attachment} />}
      {isMenuOpen && (
        <RecordMenu student={student} record={record} onClose={() => setIsMenuOpen(false)} />
      )}
    </Card>
  );
});
