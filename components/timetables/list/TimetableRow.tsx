import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACING } from '@/constants/theme';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import type { TimetableListItem } from '@/lib/timetables/listItems';
import {
  describeOwner,
  getOwnerTimetableId,
  isSchoolClass,
} from '@/lib/timetables/timetableOwners';
import { buildTimetableWeek } from '@/lib/timetables/timetableWeek';
import { translate } from '@/locales/translate';

import { WeekThumbnail } from '../WeekThumbnail';

export const TimetableRow = memo(function TimetableRow({
  owner,
  sectionLabel,
  semesterId,
}: TimetableListItem & { semesterId: string }): ReactElement {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const { canWrite } = useWriteAccess(owner);
  const { periods } = schedule.getSemesterSettings(semesterId);
  const { cells, clashes, orphanedSlots } = buildTimetableWeek(schedule, owner, semesterId);
  const timetableId = getOwnerTimetableId(owner, semesterId);

  const editButton = canWrite && isSchoolClass(owner) && (
    <IconButton
      icon={Pencil}
      label={translate('classes.editNamed', { name: owner.name })}
      onPress={() => navigation.navigate('ClassEditor', { classId: owner.id })}
    />
  );
  return (
    <Column>
      {sectionLabel && <SectionLabel label={sectionLabel} />}
      <ListCard>
        <ListRow
          title={owner.name}
          titleVariant="cardTitle"
          subtitle={describeOwner(schedule, owner)}
          leading={<WeekThumbnail periods={periods} cells={cells} />}
          actions={editButton}
          onPress={() => navigation.navigate('TimetableEditor', { timetableId })}
        >
          <Row wrap gap={SPACING.tiny} style={styles.badges}>
            <Badge
              label={
                cells.length > 0
                  ? translate('timetables.lessonCount', { count: cells.length })
                  : translate('timetables.list.notStarted')
              }
            />
            {clashes.length > 0 && (
              <Badge
                tone="error"
                icon={TriangleAlert}
                label={translate('timetables.clashCount', { count: clashes.length })}
              />
            )}
            {orphanedSlots.length > 0 && (
              <Badge
                tone="warning"
                label={translate('timetables.orphans.count', { total: orphanedSlots.length })}
              />
            )}
          </Row>
        </ListRow>
      </ListCard>
    </Column>
  );
});

const styles = StyleSheet.create({ badges: { marginTop: SPACING.tiny } });
