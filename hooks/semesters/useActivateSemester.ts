import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useDialog } from '@/hooks/ui/useDialog';
import { useToast } from '@/hooks/ui/useToast';
import { describeSemesterSwitch } from '@/lib/semesters/activation';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

import { useSemesterCallable } from './useSemesterCallable';
import { useTimetableCount } from './useTimetableCount';

interface SemesterActivation {
  activateSemester: () => Promise<void>;
  isPending: boolean;
}

/** When another semester is active, `activateSemester` first describes the switch in a dialog. */
export function useActivateSemester(semester: Semester): SemesterActivation {
  const { activeSemester, getSemesterSettings } = useCalendar();
  const today = useSchoolDate();
  const timetableCount = useTimetableCount(semester.id);
  const { invokeCallable, isPending } = useSemesterCallable('activateSemester', semester);
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const { name } = semester;

  async function confirmSwitch(): Promise<boolean> {
    if (!activeSemester) return true;
    const periodCount = getSemesterSettings(semester.id).periods.length;
    return confirm({
      title: translate('semesters.activation.title', { name }),
      message: describeSemesterSwitch({
        semester,
        activeSemester,
        today,
        periodCount,
        timetableCount,
      }),
      confirmLabel: translate('semesters.activation.action'),
    });
  }

  async function activateSemester(): Promise<void> {
    if (!(await confirmSwitch())) return;
    if (await invokeCallable()) showToast(translate('semesters.activation.done', { name }));
  }

  return { activateSemester, isPending };
}
