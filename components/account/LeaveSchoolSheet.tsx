import type { ReactElement } from 'react';

import { RequestFooter } from '@/components/members/RequestFooter';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { useSuccession } from '@/hooks/members/useSuccession';
import { useLeaveSchool } from '@/hooks/session/useLeaveSchool';
import { useMember, useSchool } from '@/hooks/session/useSession';
import { translate } from '@/locales/translate';

import { DepartureDetails } from './DepartureDetails';

export function LeaveSchoolSheet({ onClose }: { onClose: () => void }): ReactElement {
  const school = useSchool();
  const succession = useSuccession({ member: useMember(), nextRole: null });
  const { leaveSchool, ...request } = useLeaveSchool();

  async function submitDeparture(): Promise<void> {
    if (succession.validateSuccessor()) await leaveSchool({ successorId: succession.successorId });
  }

  const sheetProps = { title: translate('account.leave.title'), subtitle: school.name, onClose };
  if (succession.isOnlyMember) {
    return (
      <Sheet {...sheetProps}>
        <Banner message={translate('refusals.onlyMember')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      footer={
        <RequestFooter
          variant="danger"
          request={request}
          label={translate('account.leave.submit')}
          onPress={submitDeparture}
        />
      }
    >
      <DepartureDetails message={translate('account.leave.message')} succession={succession} />
    </Sheet>
  );
}
