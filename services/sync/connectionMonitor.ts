import type { StoreApi } from 'zustand/vanilla';

import type { SyncState } from './syncStore';

interface ConnectionCallbacks {
  /** Reconnects the listeners without waiting for the SDK's backoff. */
  restartListeners: () => void;
  onConnect: () => void;
}

/** Sets the store's `isOffline`. Any failure starts the offline state; only a snapshot ends it. */
export class ConnectionMonitor {
  private isRestartPending = false;
  private hasLastRequestFailed = false;

  constructor(
    private readonly store: StoreApi<SyncState>,
    private readonly callbacks: ConnectionCallbacks,
  ) {}

  reportListenerState(isConnected: boolean): void {
    this.store.setState({ isOffline: !isConnected });
    if (isConnected) {
      this.isRestartPending = false;
      this.callbacks.onConnect();
    }
  }

  /** Takes a hint from the device or the user. */
  reportConnectivity(isConnected: boolean): void {
    if (!isConnected) {
      this.isRestartPending = false;
      this.store.setState({ isOffline: true });
    } else if (this.store.getState().isOffline) {
      this.isRestartPending = true;
      this.callbacks.restartListeners();
    }
  }

  /** Ignores a success during a restart, because another restart would abort its handshake. */
  reportRequestResult(isSuccess: boolean): void {
    this.hasLastRequestFailed = !isSuccess;
    if (isSuccess && this.isRestartPending) return;
    this.reportConnectivity(isSuccess);
  }

  /** After a failed request, a drained queue means that another tab sent the edit. */
  reportQueueDrained(): void {
    if (this.hasLastRequestFailed) this.reportRequestResult(true);
  }
}
