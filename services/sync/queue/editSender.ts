import { isSubscriptionActive } from '@/lib/access';
import type { School } from '@/types/school';

import { reportError } from '../../errorReporting';
import { isPermissionError, isTransientError, ServerError } from '../../serverError';
import type { AttachmentUploads } from '../attachments/attachmentUploads';
import { findRecordToUpload, listQueuedAttachmentIds } from '../attachments/references';
import type { ConnectionMonitor } from '../connectionMonitor';
import type { CopyWriter } from '../copy/copyWriter';
import type { SyncedCopy } from '../copy/syncedCopy';
import { RetryTimer } from '../retryTimer';
import type { Edit, SyncServer } from '../types';
import { combineEdits, type Conflict } from './conflicts';
import type { EditQueue } from './editQueue';
import { getAddressKey, listWrites } from './writes';

interface SenderDependencies {
  server: SyncServer;
  queue: EditQueue;
  copy: SyncedCopy;
  copyWriter: CopyWriter;
  uploads: AttachmentUploads;
  connectionMonitor: ConnectionMonitor;
}

/** Sends the queue to the server, one edit at a time. */
export class EditSender {
  private readonly retryTimer = new RetryTimer(() => void this.sendQueue());
  private isSending = false;
  private isStopped = false;

  constructor(private readonly dependencies: SenderDependencies) {}

  async sendQueue(): Promise<void> {
    if (this.isSending) return;
    const { queue, connectionMonitor } = this.dependencies;
    const postponedCalls: Edit[] = [];
    this.isSending = true;
    try {
      await this.rollBackAbandonedUploads();
      while (!this.isStopped) {
        const edit = queue.getNextEdit(postponedCalls);
        if (!edit) break;
        if ((await this.sendOrPostponeEdit(edit)) === 'postponed') {
          postponedCalls.push(edit);
          continue;
        }
        await this.rollBackAbandonedUploads();
        this.retryTimer.resetDelay();
        connectionMonitor.reportRequestResult(true);
      }
      connectionMonitor.reportQueueDrained();
      if (postponedCalls.length > 0 && !this.isStopped) this.retryTimer.scheduleRetry();
    } catch (error) {
      if (this.isStopped) return;
      if (isTransientError(error)) connectionMonitor.reportRequestResult(false);
      else reportError(error);
      this.retryTimer.scheduleRetry();
    } finally {
      this.isSending = false;
    }
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.cancelRetry();
  }

  /** Cloud Functions can be unreachable while Firestore is not, so a call does not end the pass. */
  private async sendOrPostponeEdit(edit: Edit): Promise<'sent' | 'postponed'> {
    try {
      await this.sendEdit(edit);
      return 'sent';
    } catch (error) {
      if (edit.call && isTransientError(error)) return 'postponed';
      throw error;
    }
  }

  private async sendEdit(edit: Edit): Promise<void> {
    const { server, queue, uploads } = this.dependencies;
    try {
      const record = findRecordToUpload(edit);
      const uploadResult = record && (await uploads.uploadAttachment(server, record));
      if (uploadResult === 'stopped') return;
      if (uploadResult === 'fileMissing') return await queue.refuseEdit(edit, 'fileMissing');

      const outcome = await server.commitEdit(edit);
      await (outcome === 'applied' ? this.completeEdit(edit) : this.recordConflict(edit));
    } catch (error) {
      // After `stop` the request may have run without this user's credentials.
      if (this.isStopped || isTransientError(error) || !(error instanceof ServerError)) throw error;
      reportError(error);
      const isExpired = isPermissionError(error) && (await this.isSubscriptionExpired(edit));
      await queue.refuseEdit(edit, error.reason, isExpired ? 'subscriptionExpired' : undefined);
    }
  }

  /** Reads the school from the server, because the copy is stale right after a reconnection. */
  private async isSubscriptionExpired(edit: Edit): Promise<boolean> {
    const { schoolId } = edit.root.after;
    if (typeof schoolId !== 'string') return false;
    // A removed member is refused this request too.
    const school = await this.dependencies.server
      .fetchDocument({ collection: 'schools', id: schoolId })
      .catch(() => null);
    return school !== null && !isSubscriptionActive(school as unknown as School, Date.now());
  }

  /** Stores the result before dequeuing, so the edit never disappears from the screen or the disk. */
  private async completeEdit(edit: Edit): Promise<void> {
    await this.fetchWrittenDocuments(edit);
    await this.dependencies.copyWriter.flushChanges();
    const record = findRecordToUpload(edit);
    if (record) await this.dependencies.uploads.removeUpload(record.attachment.id);
    await this.dependencies.queue.removeEdits([edit.id]);
  }

  /** Deletes the chunks of edits that were refused or discarded. */
  private rollBackAbandonedUploads(): Promise<void> {
    const { server, queue, uploads } = this.dependencies;
    return uploads.rollBackUploads(server, listQueuedAttachmentIds(queue.edits));
  }

  private async recordConflict(firstEdit: Edit): Promise<void> {
    const { queue } = this.dependencies;
    const chain = queue.getEditChain(firstEdit);
    if (chain.length === 0) return;
    const edit = chain.reduce(combineEdits);
    const serverDocuments = await this.fetchWrittenDocuments(edit);
    queue.addConflict({ editIds: chain.map(({ id }) => id), edit, serverDocuments });
  }

  private async fetchWrittenDocuments(edit: Edit): Promise<Conflict['serverDocuments']> {
    const { server, copy } = this.dependencies;
    // The root is read first: children older than it would be overwritten without a conflict.
    const root = await server.fetchDocument(edit.root);
    const documents = [
      root,
      ...(await Promise.all(edit.children.map((write) => server.fetchDocument(write)))),
    ];
    const documentsByKey: Conflict['serverDocuments'] = {};
    listWrites(edit).forEach((write, index) => {
      const document = documents[index] ?? null;
      documentsByKey[getAddressKey(write)] = document;
      if (document) copy.mergeFetchedDocument(write.collection, document);
    });
    return documentsByKey;
  }
}
