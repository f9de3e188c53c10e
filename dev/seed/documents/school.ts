import { getFutureInstant, getPastInstant, getSeedId, type SeedContext } from '../context';
import type { MemberDefinition, StaffDefinition } from '../definitions';
import type { Draft, Drafts } from '../types';

const SCHOOL_AGE_DAYS = 190;
const SUBSCRIPTION_REMAINING_DAYS = 175;

interface SchoolDefinition {
  name: string;
  seatLimit: number;
  members: readonly MemberDefinition[];
  staff: readonly StaffDefinition[];
}

export function buildSchoolAndMembers(
  context: SeedContext,
  { name, seatLimit, members, staff }: SchoolDefinition,
): Drafts<'schools' | 'memberships'> {
  const createdAt = getPastInstant(context, SCHOOL_AGE_DAYS);
  const school: Draft<'schools'> = {
    id: context.schoolId,
    name,
    timeZone: context.timeZone,
    subscriptionCode: '7KQM',
    subscriptionStatus: 'active',
    subscriptionEndsAt: getFutureInstant(context, SUBSCRIPTION_REMAINING_DAYS),
    seatLimit,
    seatCount: members.length,
    createdAt,
  };
  const memberships = members.map(({ key, displayName, role }): Draft<'memberships'> => {
    const userId = getSeedId(context, key);
    const linkedStaff = staff.find(({ memberKey }) => memberKey === key);
    const staffId = linkedStaff ? getSeedId(context, linkedStaff.key) : null;
    return {
      id: userId,
      userId,
      displayName,
      role,
      status: 'active',
      staffId,
      joinedAt: createdAt,
    };
  });
  return { schools: [school], memberships };
}
