import { Filter } from 'firebase-admin/firestore';

import type { CallableInput } from '@/types/callables';

import { ADMINS, runAuthorized } from '../authorization';
import { querySchoolDocuments, requireSchoolDocument } from '../database/reads';
import { updateDocument, writeTombstone } from '../database/writes';
import { RefusalError } from '../refusal';

export function activateSemester(
  callerId: string,
  { semesterId }: CallableInput<'activateSemester'>,
): Promise<void> {
  return runAuthorized(callerId, ADMINS, async (scope) => {
    // Reading every semester makes concurrent activations conflict even when none is active yet.
    const semesters = await querySchoolDocuments(scope, 'semesters');
    if (!semesters.some(({ id }) => id === semesterId)) throw new RefusalError('notFound');

    for (const semester of semesters) {
      const active = semester.id === semesterId;
      if (semester.active !== active) {
        updateDocument(scope.transaction, 'semesters', semester, { active });
      }
    }
  });
}

export function deleteSemester(
  callerId: string,
  { semesterId }: CallableInput<'deleteSemester'>,
): Promise<void> {
  return runAuthorized(callerId, ADMINS, async (scope) => {
    const semester = await requireSchoolDocument(scope, 'semesters', semesterId);
    const filter = Filter.where('semesterId', '==', semesterId);
    const [timetables, periodTimes, bellSchedules, calendarDays] = await Promise.all([
      querySchoolDocuments(scope, 'timetables', filter),
      querySchoolDocuments(scope, 'periodTimes', filter),
      querySchoolDocuments(scope, 'bellSchedules', filter),
      querySchoolDocuments(scope, 'calendarDays', filter),
    ]);
    if (timetables.length > 0) throw new RefusalError('semesterHasTimetables');

    const { transaction } = scope;
    writeTombstone(transaction, 'semesters', semester);
    for (const periodTime of periodTimes) writeTombstone(transaction, 'periodTimes', periodTime);
    for (const schedule of bellSchedules) writeTombstone(transaction, 'bellSchedules', schedule);
    for (const day of calendarDays) writeTombstone(transaction, 'calendarDays', day);
  });
}
