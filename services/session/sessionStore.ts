import { createStore } from 'zustand/vanilla';

import type { SyncEngine } from '../sync/syncEngine';

export interface Account {
  userId: string;
  email: string;
  displayName: string;
}

export interface SessionState {
  isStarting: boolean;
  account: Account | null;
  engine: SyncEngine | null;
}

export const sessionStore = createStore<SessionState>(() => ({
  isStarting: true,
  account: null,
  engine: null,
}));

export function getSyncEngine(): SyncEngine {
  const { engine } = sessionStore.getState();
  if (!engine) throw new Error('getSyncEngine requires a signed-in user');
  return engine;
}
