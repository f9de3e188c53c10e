import { isTransientError } from '../../serverError';
import { getNewestUpdateTime, type SyncedCopy } from '../copy/syncedCopy';
import { RetryTimer } from '../retryTimer';
import type { Scope, StoredDocument, SyncServer } from '../types';

/**
 * Concurrent transactions can commit out of `updatedAt` order. The cursor trails the newest
 * document by this margin until the listener has stayed connected for as long.
 */
export const CURSOR_MARGIN_MS = 2_000;

/** Keeps one scope of the synced copy up to date. */
export class ScopeSubscription {
  readonly retryTimer = new RetryTimer(() => void this.start());
  private removeListener: (() => void) | null = null;
  private cursorTimeout: ReturnType<typeof setTimeout> | undefined;
  private newestUpdateTime = 0;
  private isStopped = false;

  constructor(
    private readonly scope: Scope,
    private readonly server: SyncServer,
    private readonly copy: SyncedCopy,
    /** The request is retried unless this callback stops the subscription. */
    private readonly onRefusal: (error: unknown) => void,
    private readonly onConnectionChange?: (isConnected: boolean) => void,
  ) {}

  async start(): Promise<void> {
    const { scope, server, copy } = this;
    try {
      if (scope.kind === 'incremental' && copy.getCursor(scope) === null) {
        const documents = await server.fetchScope(scope);
        if (this.isStopped) return;
        this.mergeDocuments(documents);
      }
      this.removeListener = server.listenToScope(scope, copy.getCursor(scope), {
        onDocuments: (documents) => this.handleSnapshot(documents),
        onDisconnect: () => this.handleDisconnect(),
        onError: (error) => this.handleError(error),
      });
    } catch (error) {
      this.handleError(error);
    }
  }

  stop(): void {
    this.isStopped = true;
    this.removeListener?.();
    this.retryTimer.cancelRetry();
    clearTimeout(this.cursorTimeout);
  }

  private mergeDocuments(documents: StoredDocument[]): void {
    this.newestUpdateTime = Math.max(this.newestUpdateTime, getNewestUpdateTime(documents));
    this.copy.mergeDocuments(this.scope, documents);
    this.copy.advanceCursor(this.scope, Math.max(0, this.newestUpdateTime - CURSOR_MARGIN_MS));
  }

  private handleSnapshot(documents: StoredDocument[]): void {
    this.retryTimer.resetDelay();
    if (this.scope.kind === 'incremental') {
      this.mergeDocuments(documents);
      clearTimeout(this.cursorTimeout);
      this.cursorTimeout = setTimeout(
        () => this.copy.advanceCursor(this.scope, this.newestUpdateTime),
        CURSOR_MARGIN_MS,
      );
    } else {
      this.copy.replaceDocuments(this.scope, documents);
    }
    this.onConnectionChange?.(true);
  }

  private handleDisconnect(): void {
    clearTimeout(this.cursorTimeout);
    this.onConnectionChange?.(false);
  }

  private handleError(error: unknown): void {
    if (this.isStopped) return;
    clearTimeout(this.cursorTimeout);
    this.retryTimer.scheduleRetry();
    if (!isTransientError(error)) this.onRefusal(error);
  }
}
