import { getAttachmentChunkId } from '@/lib/documents/ids';
import { ServerError } from '@/services/serverError';
import { planCommit } from '@/services/sync/queue/commitPlan';
import { listWrites } from '@/services/sync/queue/writes';
import { matchesScope } from '@/services/sync/scopes/scopes';
import type { Edit, Scope, StoredDocument, SyncServer } from '@/services/sync/types';

/** The documents that all `FakeConnection`s share. */
export class FakeDatabase {
  /** Each applied edit, with the documents that its writes replaced. */
  readonly commits: { edit: Edit; replacedDocuments: (StoredDocument | null)[] }[] = [];
  /** Edits that deleted a document which another client had already deleted. */
  readonly redundantDeletionIds: string[] = [];
  readonly chunks = new Map<string, Uint8Array>();
  readonly connections = new Set<FakeConnection>();
  private readonly collections = new Map<string, Map<string, StoredDocument>>();
  private time = Date.UTC(2026, 8, 1);

  listDocuments(collection) {
    return [...(this.collections.get(collection)?.values() ?? [])];
  }

  getDocument({ collection, id }) {
    return this.collections.get(collection)?.get(id) ?? null;
  }

  writeDocument(collection, document, updatedAt = (this.time += 700)) {
    if (!this.collections.has(collection)) this.collections.set(collection, new Map());
    this.collections.get(collection).set(document.id, { ...document, updatedAt });
    for (const connection of this.connections) connection.notifyListeners(collection);
  }

  applyEdit(edit: Edit) {
    const root = this.getDocument(edit.root);
    if (edit.root.after.deleted && (!root || root.deleted)) this.redundantDeletionIds.push(edit.id);
    const plan = planCommit(edit, root);
    if (plan.action === 'write') {
      this.commits.push({
        edit,
        replacedDocuments: listWrites(edit).map((write) => this.getDocument(write)),
      });
      this.writeDocument(edit.root.collection, plan.root);
      for (const { collection, after } of edit.children) this.writeDocument(collection, after);
    }
    return plan.action === 'conflict' ? 'conflict' : 'applied';
  }
}

/** One client's connection, with injectable faults. */
export class FakeConnection implements SyncServer {
  nextCommitFault: 'lostAcknowledgement' | 'refusal' | null = null;
  /** Models listeners that lag behind requests. */
  isScopePaused = (_scope: Scope) => false;
  /** Models the security rules. */
  isScopeRefused = (_scope: Scope) => false;
  readCount = 0;
  private readonly listeners = new Set();

  constructor(
    private readonly database: FakeDatabase,
    public isOnline = true,
  ) {
    database.connections.add(this);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.notifyListeners();
  }

  notifyListeners(collection?: string) {
    for (const listener of this.listeners) {
      if (!collection || listener.scope.collection === collection)
        void this.deliverSnapshot(listener);
    }
  }

  refuseListeners() {
    for (const { observer } of this.listeners)
      observer.onError(new ServerError('permissionDenied'));
  }

  async fetchScope(scope: Scope) {
    this.assertOnline();
    if (this.isScopeRefused(scope)) throw new ServerError('permissionDenied');
    const documents = this.queryDocuments(scope, null);
    this.readCount += documents.length;
    return documents;
  }

  async fetchDocument(address) {
    this.assertOnline();
    return this.database.getDocument(address);
  }

  listenToScope(scope, cursor, observer) {
    const listener = { scope, cursor, observer };
    this.listeners.add(listener);
    void this.deliverSnapshot(listener);
    return () => this.listeners.delete(listener);
  }

  async commitEdit(edit: Edit) {
    this.assertOnline();
    const fault = this.nextCommitFault;
    this.nextCommitFault = null;
    const isReplay = this.database.commits.some((commit) => commit.edit.id === edit.id);
    if (fault === 'refusal' && !isReplay) throw new ServerError('permissionDenied');
    const outcome = this.database.applyEdit(edit);
    if (fault === 'lostAcknowledgement') throw new ServerError('unreachable');
    return outcome;
  }

  async writeChunk({ attachmentId, index, bytes }) {
    this.assertOnline();
    this.database.chunks.set(getAttachmentChunkId(attachmentId, index), bytes);
  }

  async fetchChunk(attachmentId: string, index: number) {
    this.assertOnline();
    const bytes = this.database.chunks.get(getAttachmentChunkId(attachmentId, index));
    if (!bytes) throw new ServerError('notFound');
    return bytes;
  }

  async deleteChunk(attachmentId: string, index: number) {
    this.assertOnline();
    this.database.chunks.delete(getAttachmentChunkId(attachmentId, index));
  }

  async resetConnection() {
    this.notifyListeners();
  }

  async closeConnection() {
    this.isOnline = false;
    this.database.connections.delete(this);
  }

  private assertOnline() {
    if (!this.isOnline) throw new ServerError('unreachable');
  }

  private queryDocuments(scope: Scope, cursor: number | null) {
    return this.database
      .listDocuments(scope.collection)
      .filter((document) => matchesScope(scope, document) && document.updatedAt > (cursor ?? 0));
  }

  private async deliverSnapshot(listener) {
    await Promise.resolve();
    if (!this.listeners.has(listener) || this.isScopePaused(listener.scope)) return;
    if (!this.isOnline) return listener.observer.onDisconnect();
    if (this.isScopeRefused(listener.scope)) {
      this.listeners.delete(listener);
      return listener.observer.onError(new ServerError('permissionDenied'));
    }
    const documents = this.queryDocuments(listener.scope, listener.cursor);
    this.readCount += documents.length;
    listener.observer.onDocuments(documents);
  }
}
