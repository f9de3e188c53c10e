import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import type { SuccessionState } from '@/hooks/members/useSuccession';
import { translate } from '@/locales/translate';

/** Renders nothing when `succession` requires no successor. */
export function SuccessorField({
  succession,
}: {
  succession: SuccessionState;
}): ReactElement | null {
  const { transfersAdminRole, caseloadSummary, candidates } = succession;
  if (!succession.isSuccessorRequired) return null;

  const hints = compact([
    transfersAdminRole && translate('members.successor.adminHint'),
    caseloadSummary && translate('members.successor.caseloadHint', { caseload: caseloadSummary }),
  ]);
  return (
    <SelectField
      label={translate(
        transfersAdminRole ? 'members.successor.adminLabel' : 'members.successor.teacherLabel',
      )}
      placeholder={translate('members.successor.placeholder')}
      hint={hints.join(' ')}
      error={succession.successorError}
      options={candidates.map(({ userId, displayName, role }) => ({
        value: userId,
        label: displayName,
        description: translate(`school.roles.${role}`),
      }))}
      value={succession.successorId}
      onChange={succession.selectSuccessor}
    />
  );
}
