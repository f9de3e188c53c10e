import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Presentation from 'lucide-react-native/icons/presentation';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useTaughtOwners } from '@/hooks/timetables/useTimetableOwners';
import {
  describeOwner,
  getOwnerSlots,
  getOwnerTimetableId,
} from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

interface NewTimetableMenuProps {
  semester: Semester;
  /** Undefined when there is no earlier semester. */
  onCopySemester: (() => void) | undefined;
  onClose: () => void;
}

export function NewTimetableMenu({
  semester,
  onCopySemester,
  onClose,
}: NewTimetableMenuProps): ReactElement {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const ownersWithoutSlots = useTaughtOwners().filter(
    (owner) => getOwnerSlots(schedule, owner, semester.id).length === 0,
  );

  const actions: MenuAction[] = compact([
    {
      icon: Presentation,
      label: translate('classes.new'),
      description: translate('timetables.create.classHint'),
      onPress: () => navigation.navigate('ClassEditor', { timetableSemesterId: semester.id }),
    },
    {
      icon: UserRoundPlus,
      label: translate('timetables.create.student'),
      description: translate('timetables.create.studentHint'),
      onPress: () => navigation.navigate('StudentEditor', { timetableSemesterId: semester.id }),
    },
    onCopySemester && {
      icon: CopyPlus,
      label: translate('timetables.copySemester.title'),
      description: translate('timetables.copySemester.description'),
      onPress: onCopySemester,
    },
    ...ownersWithoutSlots.map((owner) => ({
      icon: CalendarPlus,
      label: translate('timetables.create.forOwner', { name: owner.name }),
      description: describeOwner(schedule, owner),
      onPress: () =>
        navigation.navigate('TimetableEditor', {
          timetableId: getOwnerTimetableId(owner, semester.id),
        }),
    })),
  ]);

  return (
    <ActionMenu
      title={translate('timetables.create.title')}
      subtitle={semester.name}
      actions={actions}
      onClose={onClose}
    />
  );
}
