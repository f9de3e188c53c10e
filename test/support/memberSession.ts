import type { CollectionName, SchoolData } from '@/types/collections';

import { buildMembership, buildSchool } from './builders';
import { setSignedInState } from './syncStore';

/** Signs in `teacher1` to the default school, which contains `data`. */
export function startMemberSession(data: Partial<SchoolData<CollectionName>> = {}) {
  setSignedInState('teacher1', {
    schools: [buildSchool()],
    memberships: [buildMembership()],
    ...data,
  });
}
