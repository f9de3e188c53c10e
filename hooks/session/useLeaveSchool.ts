import { useCallable } from '@/hooks/data/useCallable';
import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';
import { resetSession } from '@/services/session/sessionLifecycle';
import type { CallableInput } from '@/types/callables';

import { useConfirmDataLoss } from './useConfirmDataLoss';
import { useSchool } from './useSession';

interface LeaveSchoolState {
  /** Warns about unsynced edits, ends the membership and then erases the device's data. */
  leaveSchool: (input: CallableInput<'leaveSchool'>) => Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
}

export function useLeaveSchool(): LeaveSchoolState {
  const school = useSchool();
  const { call, isPending, errorMessage } = useCallable('leaveSchool');
  const confirmDataLoss = useConfirmDataLoss('leaveSchool');
  const { showToast } = useToast();

  async function leaveSchool(input: CallableInput<'leaveSchool'>): Promise<void> {
    if (!(await confirmDataLoss())) return;
    if (!(await call(input))) return;
    await resetSession();
    showToast(translate('account.leave.done', { schoolName: school.name }));
  }

  return { leaveSchool, isPending, errorMessage };
}
