import type { StoreApi } from 'zustand/vanilla';

import type { Membership } from '@/types/school';
import type { Attachment } from '@/types/teaching';

import { reportError } from '../errorReporting';
import { AccessMonitor } from './accessMonitor';
import { AttachmentManager } from './attachments/attachmentManager';
import type { AttachmentStorage } from './attachments/types';
import { ConnectionMonitor } from './connectionMonitor';
import { CopyStorage } from './copy/copyStorage';
import { CopyWriter } from './copy/copyWriter';
import { SyncedCopy, type ScopeEntry } from './copy/syncedCopy';
import { Drafts } from './drafts';
import { rebaseConflict } from './queue/conflicts';
import { EditQueue } from './queue/editQueue';
import { EditSender } from './queue/editSender';
import { RefusedEdits } from './queue/refusedEdits';
import { buildEdit, listWrites, type EditRequest } from './queue/writes';
import { ScopeManager } from './scopes/scopeManager';
import { StatePublisher } from './statePublisher';
import type { SyncState } from './syncStore';
import type { Edit, KeyValueStorage, Scope, SyncServer } from './types';
import { UserStorage } from './userStorage';

export interface SyncEngineOptions {
  userId: string;
  storage: KeyValueStorage;
  attachmentStorage: AttachmentStorage;
  store: StoreApi<SyncState>;
  createId: () => string;
}

/** One user's offline copy, edit queue and drafts. It works from storage until `connectServer`. */
export class SyncEngine {
  readonly drafts: Drafts;
  readonly access: AccessMonitor;
  readonly connectionMonitor: ConnectionMonitor;
  private readonly userStorage: UserStorage;
  private readonly copy: SyncedCopy;
  private readonly copyStorage: CopyStorage;
  private readonly copyWriter: CopyWriter;
  private readonly scopeManager: ScopeManager;
  private readonly refusedEdits: RefusedEdits;
  private readonly queue: EditQueue;
  private readonly attachments: AttachmentManager;
  private readonly publisher: StatePublisher;
  private connection: { server: SyncServer; sender: EditSender } | null = null;

  constructor(private readonly options: SyncEngineOptions) {
    this.userStorage = new UserStorage(options.storage, options.userId);
    this.copy = new SyncedCopy((entry, hasDocumentChanges) =>
      this.handleCopyChange(entry, hasDocumentChanges),
    );
    this.connectionMonitor = new ConnectionMonitor(options.store, {
      restartListeners: () => void this.connection?.server.resetConnection().catch(reportError),
      onConnect: () => {
        this.scopeManager.retryFailedSubscriptions();
        this.sendQueue();
      },
    });
    this.scopeManager = new ScopeManager(options.userId, this.copy, (isConnected) =>
      this.connectionMonitor.reportListenerState(isConnected),
    );
    this.copyStorage = new CopyStorage(this.userStorage, () =>
      this.scopeManager.getRetentionPolicy(),
    );
    this.copyWriter = new CopyWriter(this.copyStorage, (scopeKey) => this.copy.getEntry(scopeKey));

    const storage = { userStorage: this.userStorage, copyStorage: this.copyStorage };
    this.refusedEdits = new RefusedEdits(storage, () => this.publisher.publishState());
    this.queue = new EditQueue(storage, this.refusedEdits, (edits) =>
      this.handleQueueChange(edits),
    );
    this.drafts = new Drafts(storage, this.refusedEdits, () => this.pruneAttachments());
    this.access = new AccessMonitor(this.drafts, options.attachmentStorage);

    const { copy, queue, drafts, refusedEdits, scopeManager } = this;
    this.attachments = new AttachmentManager({ ...options, storage, queue, drafts });
    this.publisher = new StatePublisher(
      options.store,
      { copy, queue, refusedEdits, scopeManager },
      () => {
        if (scopeManager.isMembershipLoaded()) this.access.applyMembership(this.getMembership());
        this.pruneAttachments();
      },
    );
  }

  async start(): Promise<void> {
    // Attachments load before the queue and drafts, so another tab's files are never seen unreferenced.
    await Promise.all([
      this.attachments.loadState().catch(reportError),
      this.copyStorage
        .readEntries()
        .then((entries) => this.copy.restoreEntries(entries), reportError),
    ]);
    await this.reloadQueue();
    await this.drafts.loadDrafts().catch(reportError);
    this.publisher.start();
  }

  async stop(): Promise<void> {
    this.publisher.stop();
    this.attachments.stop();
    this.scopeManager.setServer(null);
    const { connection } = this;
    this.connection = null;
    connection?.sender.stop();
    await Promise.all([this.copyWriter.flushChanges(), connection?.server.closeConnection()]);
  }

  /** Erases the synced copy, but keeps the queue and drafts for the user's next sign-in. */
  async eraseCopy(): Promise<void> {
    for (const { scope } of this.copy.listEntries()) this.copy.removeScope(scope);
    await Promise.all([
      this.copyWriter.flushChanges(),
      this.attachments.pruneFiles([]),
      this.options.attachmentStorage.removeTemporaryFiles(),
    ]);
  }

  async eraseAllData(): Promise<void> {
    await Promise.all([
      this.userStorage.eraseEntries(),
      this.options.attachmentStorage.removeAllFiles(),
    ]);
  }

  /** Stops sending and deletes the chunks of unfinished uploads. Call it while still signed in. */
  async abortUploads(): Promise<void> {
    if (!this.connection) return;
    this.connection.sender.stop();
    await this.attachments.uploads.abortUploads(this.connection.server);
  }

  connectServer(server: SyncServer): void {
    const { queue, copy, copyWriter, connectionMonitor } = this;
    const { uploads } = this.attachments;
    this.connection = {
      server,
      sender: new EditSender({ server, queue, copy, copyWriter, uploads, connectionMonitor }),
    };
    this.scopeManager.setServer(server);
    this.options.store.setState({ hasServer: true });
    this.publisher.publishState();
    this.sendQueue();
  }

  /** Keeps `scope` loaded and current until the returned function is called. */
  retainScope(scope: Scope): () => void {
    this.scopeManager.retainScope(scope);
    this.publisher.schedulePublish();
    return () => {
      this.scopeManager.releaseScope(scope);
      this.publisher.schedulePublish();
    };
  }

  /** Resolves once the edits are stored on the device. Rejects when its storage is full. */
  async saveEdits(requests: readonly EditRequest[]): Promise<void> {
    const schoolId = this.getMembership()?.schoolId;
    if (!schoolId) throw new Error('saveEdits requires a loaded membership');
    const firstSequence = this.queue.getNextSequence();
    await this.queue.addEdits(
      requests.map((request, index) =>
        buildEdit(request, {
          id: this.options.createId(),
          sequence: firstSequence + index,
          schoolId,
        }),
      ),
    );
    this.sendQueue();
  }

  /** Adds the typed text in `formValues` to "Not saved", after a role change closed its form. */
  keepInterruptedText(formValues: unknown): Promise<void> {
    return this.refusedEdits.addInterruptedForm(this.options.createId(), formValues);
  }

  /** Stores a picked file for the draft or edit that will reference it. Rejects when storage is full. */
  stageAttachment(attachmentId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    return this.attachments.files.stageFile(attachmentId, bytes);
  }

  /** Resolves to the URI of the attachment's local file, which is downloaded if necessary. */
  loadAttachment(attachment: Attachment): Promise<string> {
    return this.attachments.downloads.loadFile(this.connection?.server ?? null, attachment);
  }

  async reapplyEdit(id: string, keysToKeepTheirs: readonly string[]): Promise<void> {
    const conflict = this.queue.conflicts.find(({ edit }) => edit.id === id);
    if (!conflict) return;
    await this.queue.removeEdits(
      conflict.editIds,
      rebaseConflict(conflict, keysToKeepTheirs, this.options.createId()),
    );
    this.sendQueue();
  }

  /** Discards a conflicting or a refused edit. */
  async discardEdit(id: string): Promise<void> {
    const conflict = this.queue.conflicts.find(({ edit }) => edit.id === id);
    await (conflict ? this.queue.removeEdits(conflict.editIds) : this.refusedEdits.removeItem(id));
    this.sendQueue();
  }

  async reloadQueue(): Promise<void> {
    await this.refusedEdits.loadItems().catch(reportError);
    await this.queue.loadEdits().catch(reportError);
    this.sendQueue();
  }

  private getMembership(): Membership | undefined {
    return this.publisher.tables.memberships.byId.get(this.options.userId);
  }

  private sendQueue(): void {
    void this.connection?.sender.sendQueue();
  }

  private handleCopyChange(entry: ScopeEntry, hasDocumentChanges: boolean): void {
    if (hasDocumentChanges) this.publisher.invalidateCollection(entry.scope.collection);
    this.publisher.schedulePublish();
    this.copyWriter.markDirty(entry.key);
  }

  private handleQueueChange(changedEdits: Edit[]): void {
    for (const { collection } of changedEdits.flatMap(listWrites))
      this.publisher.invalidateCollection(collection);
    this.publisher.publishState();
  }

  private pruneAttachments(): void {
    this.attachments.pruneFiles(this.publisher.tables.records.documents).catch(reportError);
  }
}
