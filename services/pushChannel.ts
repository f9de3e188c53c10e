import type { PushPayload } from '@/types/push';

/** Vendor-neutral push transport. An entry point may pass an implementation to the app or backend. */
export interface PushChannel {
  /** Registers this device for the signed-in user. Resolves to its push token, if it has one. */
  register(): Promise<string | null>;
  /**
   * Ends delivery to this device and invalidates its token. Runs after the sign-out, so it cannot
   * rely on the user's credentials. It is called again if it rejects.
   */
  unregister(): Promise<void>;
  /** Returns a function that removes `handler`. */
  onReceive(handler: (payload: PushPayload) => void): () => void;
  send(userIds: string[], payload: PushPayload): Promise<void>;
}

/** The part of the channel that the app calls. */
export type PushReceiver = Pick<PushChannel, 'register' | 'unregister' | 'onReceive'>;

/** The part of the channel that the backend calls. */
export type PushSender = Pick<PushChannel, 'send'>;
