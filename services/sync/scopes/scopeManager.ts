import { orderBy } from 'es-toolkit/array/orderBy';
import { partition } from 'es-toolkit/array/partition';

import { reportError } from '../../errorReporting';
import { isPermissionError } from '../../serverError';
import type { RetentionPolicy } from '../copy/eviction';
import type { SyncedCopy } from '../copy/syncedCopy';
import type { Tables } from '../tables';
import type { Scope, SyncServer } from '../types';
import { canCacheScope, planScopes, type ScopePlan } from './scopePlan';
import { createDocumentScope, getScopeKey } from './scopes';
import { ScopeSubscription } from './scopeSubscription';

/** The number of on-demand scopes that stay stored and synced after their screens close. */
export const CACHED_SCOPE_LIMIT = 24;

/** Decides which scopes the device holds, and keeps a subscription open for each. */
export class ScopeManager {
  private plan: ScopePlan = { coreScopes: [], historyScopes: [], priorityOwnerIds: [] };
  private readonly retainedScopes = new Set<Scope>();
  private readonly subscriptions = new Map<string, ScopeSubscription>();
  private readonly membershipScope: Scope;
  private server: SyncServer | null = null;
  private isFetchingMembership = false;

  constructor(
    private readonly userId: string,
    private readonly copy: SyncedCopy,
    private readonly onConnectionChange: (isConnected: boolean) => void,
  ) {
    this.membershipScope = createDocumentScope('memberships', userId);
  }

  setServer(server: SyncServer | null): void {
    this.updateSubscriptions(new Map());
    this.server = server;
  }

  retainScope(scope: Scope): void {
    this.retainedScopes.add(scope);
  }

  releaseScope(scope: Scope): void {
    this.retainedScopes.delete(scope);
    this.copy.markUsed(scope);
  }

  retryFailedSubscriptions(): void {
    this.subscriptions.forEach((subscription) => subscription.retryTimer.runPendingRetry());
  }

  isMembershipLoaded(): boolean {
    return this.copy.isLoaded(this.membershipScope);
  }

  isCoreLoaded(): boolean {
    return this.plan.coreScopes.every((scope) => this.copy.isLoaded(scope));
  }

  getRetentionPolicy(): RetentionPolicy {
    const { coreScopes, historyScopes, priorityOwnerIds } = this.plan;
    return {
      coreScopeKeys: new Set(coreScopes.map(getScopeKey)),
      historyScopeKeys: new Set(historyScopes.map(getScopeKey)),
      priorityOwnerIds: new Set(priorityOwnerIds),
    };
  }

  /** Subscribes to what the user needs according to `tables`, and drops what they may not read. */
  reconcileScopes(tables: Tables): void {
    const previousAssignment = this.plan.assignment;
    this.plan = planScopes(this.userId, tables);
    // The subscriptions restart below, which makes the server check each student's access again.
    if (previousAssignment?.updatedAt !== this.plan.assignment?.updatedAt)
      previousAssignment?.scopes.forEach((scope) => this.removeSubscription(getScopeKey(scope)));

    const member = tables.memberships.byId.get(this.userId);
    const neededScopes = [
      ...this.plan.coreScopes,
      ...[...this.retainedScopes].filter((scope) => canCacheScope(scope, member)),
      ...this.listStartableHistoryScopes(),
    ];
    const scopesByKey = new Map(neededScopes.map((scope) => [getScopeKey(scope), scope]));

    // Without the membership, "may not read" is indistinguishable from "not known yet".
    if (this.isMembershipLoaded()) {
      const unneededEntries = this.copy.listEntries().filter(({ key }) => !scopesByKey.has(key));
      const [cacheableEntries, forbiddenEntries] = partition(
        orderBy(unneededEntries, ['lastUsedAt'], ['desc']),
        ({ scope }) => scope.kind === 'incremental' && canCacheScope(scope, member),
      );
      const excessEntries = cacheableEntries.splice(CACHED_SCOPE_LIMIT);
      for (const { scope } of [...forbiddenEntries, ...excessEntries]) this.copy.removeScope(scope);
      for (const { key, scope } of cacheableEntries) scopesByKey.set(key, scope);
    }
    neededScopes.forEach((scope) => this.copy.addScope(scope));
    this.updateSubscriptions(scopesByKey);
  }

  /** New history scopes wait for the core scopes, whose pages they would otherwise delay. */
  private listStartableHistoryScopes(): Scope[] {
    const { historyScopes } = this.plan;
    if (this.isCoreLoaded()) return historyScopes;
    return historyScopes.filter((scope) => this.copy.getEntry(getScopeKey(scope)));
  }

  private handleRefusal(scope: Scope, error: unknown): void {
    const key = getScopeKey(scope);
    const isAssignmentScope = this.plan.assignment?.scopes.map(getScopeKey).includes(key);
    if (isAssignmentScope && isPermissionError(error)) {
      // The student is archived. The subscription stays stopped until the assignment changes.
      this.subscriptions.get(key)?.stop();
      this.copy.clearScope(scope);
    } else {
      reportError(error);
    }
    void this.fetchMembership();
  }

  /** A refused scope can mean a removal, which the membership listener does not always deliver. */
  private async fetchMembership(): Promise<void> {
    const { server } = this;
    if (!server || this.isFetchingMembership) return;
    this.isFetchingMembership = true;
    // A failed request is repeated when the scope's retry is refused again.
    const membership = await server
      .fetchDocument({ collection: 'memberships', id: this.userId })
      .catch(() => null);
    this.isFetchingMembership = false;
    if (membership && this.server === server)
      this.copy.mergeFetchedDocument('memberships', membership);
  }

  private removeSubscription(scopeKey: string): void {
    this.subscriptions.get(scopeKey)?.stop();
    this.subscriptions.delete(scopeKey);
  }

  private updateSubscriptions(scopesByKey: Map<string, Scope>): void {
    for (const key of this.subscriptions.keys()) {
      if (!scopesByKey.has(key)) this.removeSubscription(key);
    }
    if (!this.server) return;
    for (const [key, scope] of scopesByKey) {
      if (this.subscriptions.has(key)) continue;
      // The membership listener is always open and always permitted, so it signals connectivity.
      const onConnectionChange =
        key === getScopeKey(this.membershipScope) ? this.onConnectionChange : undefined;
      const subscription = new ScopeSubscription(
        scope,
        this.server,
        this.copy,
        (error) => this.handleRefusal(scope, error),
        onConnectionChange,
      );
      this.subscriptions.set(key, subscription);
      void subscription.start();
    }
  }
}
