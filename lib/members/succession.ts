import { translate } from '@/locales/translate';
import type { SchoolData } from '@/types/collections';
import type { Role } from '@/types/primitives';
import type { Membership } from '@/types/school';

/** The collections whose documents pass to a successor. */
export const CASELOAD_COLLECTIONS = ['students', 'schoolClasses', 'staff'] as const;

type CaseloadData = SchoolData<(typeof CASELOAD_COLLECTIONS)[number]>;

export interface SuccessionRequest {
  member: Membership;
  /** Null when the membership ends. */
  nextRole: Role | null;
}

export interface Succession {
  isOnlyMember: boolean;
  /** True when the last administrator gives up that role, which the successor then receives. */
  transfersAdminRole: boolean;
  /** Such as "5 students and 1 class". Null when no document changes owner. */
  caseloadSummary: string | null;
  /** The members whom the server accepts as the successor. */
  candidates: Membership[];
}

function summarizeCaseload(data: CaseloadData, userId: string): string | null {
  const parts = CASELOAD_COLLECTIONS.flatMap((name) => {
    const count = data[name].filter(({ ownerTeacherId }) => ownerTeacherId === userId).length;
    return count > 0 ? [translate(`members.caseload.${name}`, { count })] : [];
  });
  const lastPart = parts.pop();
  if (!lastPart) return null;
  if (parts.length === 0) return lastPart;
  return translate('members.caseload.list', { items: parts.join(', '), lastItem: lastPart });
}

/** Predicts what the server hands over when `member` takes `nextRole`. `members` are the active ones. */
export function planSuccession(
  { member, nextRole }: SuccessionRequest,
  members: readonly Membership[],
  data: CaseloadData,
): Succession {
  const otherMembers = members.filter(({ userId }) => userId !== member.userId);
  const isLastAdmin = member.role === 'admin' && !otherMembers.some(({ role }) => role === 'admin');
  const transfersAdminRole = isLastAdmin && nextRole !== 'admin';
  const keepsCaseload = nextRole === 'admin' || nextRole === 'teacher';
  return {
    isOnlyMember: otherMembers.length === 0,
    transfersAdminRole,
    caseloadSummary: keepsCaseload ? null : summarizeCaseload(data, member.userId),
    candidates: otherMembers.filter(({ role }) => transfersAdminRole || role !== 'staff'),
  };
}
