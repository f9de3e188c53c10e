import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { SuccessorField } from '@/components/members/SuccessorField';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import type { SuccessionState } from '@/hooks/members/useSuccession';
import { translate } from '@/locales/translate';

interface DepartureDetailsProps {
  message: string;
  succession: SuccessionState;
}

/** The consequences of the user's own departure, and the successor field if one is required. */
export function DepartureDetails({ message, succession }: DepartureDetailsProps): ReactElement {
  const { caseloadSummary, isSuccessorRequired } = succession;
  return (
    <>
      <AppText>{message}</AppText>
      {caseloadSummary !== null && !isSuccessorRequired && (
        <Banner
          icon={UsersRound}
          message={translate('account.caseloadNote', { caseload: caseloadSummary })}
        />
      )}
      <SuccessorField succession={succession} />
    </>
  );
}
