import { useState } from 'react';

import { useSchoolData } from '@/hooks/data/useDocuments';
import { useMembers } from '@/hooks/data/useMembers';
import { useMember } from '@/hooks/session/useSession';
import {
  CASELOAD_COLLECTIONS,
  planSuccession,
  type Succession,
  type SuccessionRequest,
} from '@/lib/members/succession';
import { translate } from '@/locales/translate';

export interface SuccessionState extends Succession {
  isSuccessorRequired: boolean;
  /** Null unless a successor is required and the selected member is still a candidate. */
  successorId: string | null;
  selectSuccessor: (userId: string) => void;
  /** Returns false, and sets `successorError`, when a required successor is missing. */
  validateSuccessor: () => boolean;
  successorError: string | undefined;
}

/** The hand-over that a role change or departure causes, and the selection of its successor. */
export function useSuccession(request: SuccessionRequest): SuccessionState {
  const { userId } = useMember();
  const succession = planSuccession(request, useMembers(), useSchoolData(CASELOAD_COLLECTIONS));
  const [selectedId, selectSuccessor] = useState<string | null>(null);
  const [isValidated, setIsValidated] = useState(false);

  // The server passes the caseload of a member who leaves voluntarily to an administrator.
  const isLeaving = request.nextRole === null && request.member.userId === userId;
  const isSuccessorRequired =
    succession.transfersAdminRole || (succession.caseloadSummary !== null && !isLeaving);
  const isCandidateSelected = succession.candidates.some((member) => member.userId === selectedId);
  const isValid = !isSuccessorRequired || isCandidateSelected;

  function validateSuccessor(): boolean {
    setIsValidated(true);
    return isValid;
  }

  return {
    ...succession,
    isSuccessorRequired,
    successorId: isSuccessorRequired && isCandidateSelected ? selectedId : null,
    selectSuccessor,
    validateSuccessor,
    successorError: isValidated && !isValid ? translate('refusals.successorRequired') : undefined,
  };
}
