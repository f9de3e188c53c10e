import { compact } from 'es-toolkit/array/compact';

import { type LoadStatus, type ScopeRequest, useScopes } from '../data/useScopes';

/** Loads the timetables and slots of a semester. Without `semesterId`, it loads nothing. */
export function useSemesterTimetables(semesterId: string | undefined): LoadStatus {
  return useScopes(
    compact([semesterId]).flatMap((id): ScopeRequest[] => [
      { collection: 'timetables', semesterId: id },
      { collection: 'slots', semesterId: id },
    ]),
  );
}
