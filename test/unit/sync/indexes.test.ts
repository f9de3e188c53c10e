import { uniqBy } from 'es-toolkit/array';

import indexConfig from '@/firestore.indexes.json';
import { planScopes } from '@/services/sync/scopes/scopePlan';
import { getScopeKey, resolveScopeRequest } from '@/services/sync/scopes/scopes';
import { EMPTY_TABLES } from '@/services/sync/tables';
import { buildMembership, buildSemester, buildStaff, buildStudent } from '@/test/support/builders';

// The emulator does not enforce composite indexes, so queries are compared with the index file.

function createTable(document) {
  return { documents: [document], byId: new Map([[document.id, document]]) };
}

function listPlannedScopes(role) {
  const { coreScopes, historyScopes } = planScopes('teacher1', {
    ...EMPTY_TABLES,
    memberships: createTable(buildMembership({ role, staffId: 'staff1' })),
    semesters: createTable(buildSemester({ active: true })),
    students: createTable(buildStudent()),
    staff: createTable(buildStaff({ studentIds: ['student1'] })),
  });
  return [...coreScopes, ...historyScopes];
}

function getRequiredIndexFields({ kind, filters }) {
  const fields = filters.map(([fieldPath, operator]) =>
    operator === 'array-contains'
      ? { fieldPath, arrayConfig: 'CONTAINS' }
      : { fieldPath, order: 'ASCENDING' },
  );
  if (kind === 'incremental') fields.push({ fieldPath: 'updatedAt', order: 'ASCENDING' });
  return uniqBy(fields, ({ fieldPath }) => fieldPath);
}

const onDemandScopes = [
  { collection: 'announcementReads', announcementId: 'announcement1' },
  { collection: 'lessonPlans', startDate: '2026-10-01', endDate: '2026-10-02' },
].map((request) => resolveScopeRequest(request, 'school1'));

const queryScopes = uniqBy(
  [...['admin', 'teacher', 'staff'].flatMap(listPlannedScopes), ...onDemandScopes],
  getScopeKey,
).filter(({ kind }) => kind !== 'document');

test.each(queryScopes.map((scope) => [getScopeKey(scope), scope]))(
  '%s has a composite index',
  (_key, scope) => {
    expect(indexConfig.indexes).toContainEqual({
      collectionGroup: scope.collection,
      queryScope: 'COLLECTION',
      fields: getRequiredIndexFields(scope),
    });
  },
);
