import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useTaughtOwners } from '@/hooks/timetables/useTimetableOwners';
import { getOwnerSlots } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

interface SemesterNoticesProps {
  semester: Semester;
  onSemesterChange: (semesterId: string) => void;
  /** Undefined when the user cannot copy into `semester`. */
  onCopySemester: (() => void) | undefined;
}

export function SemesterNotices({
  semester,
  onSemesterChange,
  onCopySemester,
}: SemesterNoticesProps): ReactElement {
  const schedule = useSchedule();
  const owners = useTaughtOwners();
  const { activeSemester } = schedule;
  const areAllTimetablesEmpty =
    owners.length > 0 &&
    owners.every((owner) => getOwnerSlots(schedule, owner, semester.id).length === 0);
  return (
    <>
      {!semester.active && (
        <Banner
          icon={CalendarRange}
          message={translate('timetables.list.inactiveSemester', { name: semester.name })}
          action={
            activeSemester
              ? {
                  label: translate('timetables.list.showActive'),
                  onPress: () => onSemesterChange(activeSemester.id),
                }
              : undefined
          }
        />
      )}
      {onCopySemester && areAllTimetablesEmpty && (
        <Button
          variant="dashed"
          icon={CopyPlus}
          label={translate('timetables.copySemester.title')}
          onPress={onCopySemester}
        />
      )}
    </>
  );
}
