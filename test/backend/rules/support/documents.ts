import { pick } from 'es-toolkit/object';
import {
  getAnnouncementReadId,
  getAttachmentChunkId,
  getLessonEvaluationId,
  getPeriodTimeId,
  getSlotId,
  getTimetableId,
} from '@/lib/documents/ids';
import { TOMBSTONE_FIELDS } from '@/lib/documents/metadata';
import type { PeriodTime } from '@/types/calendar';
import type { CollectionName } from '@/types/collections';
import type { AnnouncementRead } from '@/types/school';
import type { AttachmentChunk, GoalEvaluation } from '@/types/teaching';

/** Untyped, because tests write invalid values. An `undefined` value omits the field. */
export type TestFields = Record<string, unknown>;

export interface TestDocument extends TestFields {
  collection: string;
  id: string;
}

const ID_FUNCTIONS: Record<string, (document: never) => string> = {
  periodTimes: ({ semesterId, number }: PeriodTime) => getPeriodTimeId(semesterId, number),
  timetables: getTimetableId,
  slots: getSlotId,
  goalEvaluations: ({ id, period, ...evaluation }: GoalEvaluation) =>
    period === null ? id : getLessonEvaluationId({ ...evaluation, period }),
  attachmentChunks: ({ attachmentId, index }: AttachmentChunk) =>
    getAttachmentChunkId(attachmentId, index),
  announcementReads: ({ announcementId, userId }: AnnouncementRead) =>
    getAnnouncementReadId(announcementId, userId),
};

export function toTestDocument(collection: string, document: { id: string }): TestDocument {
  return { ...document, collection };
}

/** Applies `overrides`. A live document's derived id follows them, unless they contain an `id`. */
export function applyOverrides(document: TestDocument, overrides: TestFields): TestDocument {
  const merged = { ...document, ...overrides };
  const getId = ID_FUNCTIONS[document.collection];
  if (!getId || document.deleted || 'id' in overrides) return merged;
  return { ...merged, id: getId(merged as never) };
}

export function toTombstone(document: TestDocument): TestDocument {
  const { collection, id } = document;
  const retainedFields = TOMBSTONE_FIELDS[collection as CollectionName] ?? [];
  const fields = pick(document, ['schoolId', 'updatedAt', 'version', 'editIds', ...retainedFields]);
  return { ...fields, collection, id, deleted: true };
}

export function getPath({ collection, id }: TestDocument) {
  return `${collection}/${id}`;
}

export function createIds(count: number) {
  return Array.from({ length: count }, (_, index) => `id${index}`);
}
