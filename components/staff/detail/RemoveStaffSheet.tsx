import type { ReactElement } from 'react';

import { RequestFooter } from '@/components/members/RequestFooter';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { useCallable } from '@/hooks/data/useCallable';
import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';
import type { Staff } from '@/types/roster';

interface RemoveStaffSheetProps {
  staff: Staff;
  onRemoved: () => void;
  onClose: () => void;
}

export function RemoveStaffSheet({
  staff,
  onRemoved,
  onClose,
}: RemoveStaffSheetProps): ReactElement {
  const request = useCallable('removeStaff');
  const { showToast } = useToast();

  async function removeStaff(): Promise<void> {
    if (!(await request.call({ staffId: staff.id }))) return;
    showToast(translate('staff.remove.done', { name: staff.name }));
    onClose();
    onRemoved();
  }

  return (
    <Sheet
      title={translate('staff.remove.title', { name: staff.name })}
      onClose={onClose}
      footer={
        <RequestFooter
          request={request}
          variant="danger"
          label={translate('common.remove')}
          onPress={removeStaff}
        />
      }
    >
      <AppText>{translate('staff.remove.message')}</AppText>
    </Sheet>
  );
}
