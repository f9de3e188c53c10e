import { compact } from 'es-toolkit/array/compact';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

import type { Attachment, StudentRecord } from '@/types/teaching';

import type { Edit } from '../types';

export type RecordWithAttachment = StudentRecord & { attachment: Attachment };

/** Returns the `attachment.id` of each element of `values` that has one. */
export function listAttachmentIds(values: readonly unknown[]): string[] {
  return compact(
    values.filter(isPlainObject).map((value) => (value.attachment as Attachment | null)?.id),
  );
}

/** A form's draft holds its fields under `values`. */
export function listDraftAttachmentIds(drafts: readonly unknown[]): string[] {
  return listAttachmentIds(drafts.filter(isPlainObject).map((draft) => draft.values));
}

export function listQueuedAttachmentIds(edits: readonly Edit[]): string[] {
  return listAttachmentIds(edits.map(({ root }) => root.after));
}

/** Returns the record that `edit` writes when the edit gives it a new attachment, otherwise null. */
export function findRecordToUpload({ root }: Edit): RecordWithAttachment | null {
  const [attachmentId] = listAttachmentIds([root.after]);
  const [previousAttachmentId] = listAttachmentIds([root.before]);
  const hasNewAttachment = attachmentId !== undefined && attachmentId !== previousAttachmentId;
  return hasNewAttachment ? (root.after as unknown as RecordWithAttachment) : null;
}
