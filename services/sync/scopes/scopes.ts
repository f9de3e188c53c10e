import type { CollectionName } from '@/types/collections';
import type { IsoDate } from '@/types/primitives';

import type { Scope, ScopeFilter, StoredDocument } from '../types';

/** Data that a screen needs beyond what the device always keeps. */
export type ScopeRequest =
  | { collection: 'goals' | 'goalEvaluations' | 'records'; studentId: string }
  | { collection: 'timetables' | 'slots'; semesterId: string }
  | { collection: 'announcementReads'; announcementId: string }
  | { collection: 'lessonPlans' | 'lessonLogs'; authorId: string }
  | { collection: 'lessonPlans'; startDate: IsoDate; endDate: IsoDate };

export function createDocumentScope(collection: CollectionName, id: string): Scope {
  return { kind: 'document', collection, id };
}

export function createIncrementalScope(
  collection: CollectionName,
  fieldValues: Record<string, string>,
): Scope {
  const filters = Object.entries(fieldValues).map(([field, value]): ScopeFilter => [
    field,
    '==',
    value,
  ]);
  return { kind: 'incremental', collection, filters };
}

export function resolveScopeRequest(request: ScopeRequest, schoolId: string): Scope {
  if ('startDate' in request) {
    const filters: ScopeFilter[] = [
      ['schoolId', '==', schoolId],
      ['date', '>=', request.startDate],
      ['date', '<=', request.endDate],
    ];
    return { kind: 'snapshot', collection: 'lessonPlans', filters };
  }
  const { collection, ...fieldValues } = request;
  return createIncrementalScope(collection, { schoolId, ...fieldValues });
}

export function getScopeKey(scope: Scope): string {
  const selector =
    scope.kind === 'document' ? scope.id : scope.filters.map((filter) => filter.join('')).join('&');
  return `${scope.collection}/${selector}`;
}

function matchesFilter(document: StoredDocument, [field, operator, value]: ScopeFilter): boolean {
  const actual = document[field];
  switch (operator) {
    case '==':
      return actual === value;
    case '>=':
      return typeof actual === 'string' && actual >= value;
    case '<=':
      return typeof actual === 'string' && actual <= value;
    case 'array-contains':
      return Array.isArray(actual) && actual.includes(value);
  }
}

export function matchesScope(scope: Scope, document: StoredDocument): boolean {
  return scope.kind === 'document'
    ? scope.id === document.id
    : scope.filters.every((filter) => matchesFilter(document, filter));
}
