import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useDocumentsBy } from '@/hooks/data/useDocuments';
import { useMember } from '@/hooks/session/useSession';
import { translate } from '@/locales/translate';
import type { Membership } from '@/types/school';

import { RoleBadge } from './RoleBadge';

interface MemberCardProps {
  member: Membership;
  onSelect: (member: Membership) => void;
}

export const MemberCard = memo(function MemberCard({
  member,
  onSelect,
}: MemberCardProps): ReactElement {
  const { userId, displayName, role } = member;
  const isCurrentUser = useMember().userId === userId;
  const students = useDocumentsBy('students', 'ownerTeacherId', userId);
  const studentCount = students.filter(({ archived }) => !archived).length;
  return (
    <ListCard>
      <ListRow
        title={isCurrentUser ? translate('members.ownName', { name: displayName }) : displayName}
        leading={<Avatar name={displayName} />}
        onPress={() => onSelect(member)}
      >
        <Row wrap gap={SPACING.small} style={styles.details}>
          <RoleBadge memberRole={role} />
          {studentCount > 0 && (
            <AppText variant="caption">
              {translate('members.caseload.students', { count: studentCount })}
            </AppText>
          )}
        </Row>
      </ListRow>
    </ListCard>
  );
});

const styles = StyleSheet.create({ details: { marginTop: 2 } });
