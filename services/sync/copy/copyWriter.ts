import { createSerialRunner } from '@/lib/serialRunner';

import { reportError } from '../../errorReporting';
import type { CopyStorage } from './copyStorage';
import type { ScopeEntry } from './syncedCopy';

const FLUSH_DELAY_MS = 100;

/** Batches changed scopes and writes them to storage one at a time. */
export class CopyWriter {
  private readonly dirtyScopeKeys = new Set<string>();
  private readonly runSerially = createSerialRunner();
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly storage: CopyStorage,
    private readonly getEntry: (scopeKey: string) => ScopeEntry | undefined,
  ) {}

  markDirty(scopeKey: string): void {
    this.dirtyScopeKeys.add(scopeKey);
    this.timeout ??= setTimeout(() => void this.flushChanges(), FLUSH_DELAY_MS);
  }

  flushChanges(): Promise<void> {
    clearTimeout(this.timeout);
    this.timeout = undefined;
    return this.runSerially(() => this.writeDirtyScopes()).catch(reportError);
  }

  private async writeDirtyScopes(): Promise<void> {
    for (const scopeKey of [...this.dirtyScopeKeys]) {
      this.dirtyScopeKeys.delete(scopeKey);
      const entry = this.getEntry(scopeKey);
      await (entry ? this.storage.writeEntry(entry) : this.storage.removeEntry(scopeKey));
    }
  }
}
