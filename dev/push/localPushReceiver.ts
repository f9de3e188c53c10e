import { delay } from 'es-toolkit/promise';

import type { PushReceiver } from '@/services/pushChannel';
import type { PushPayload } from '@/types/push';

import { DEV_PROJECT_ID } from '../settings';
import { getInboxPath, MESSAGE_COLLECTION } from './inbox';

const POLL_INTERVAL_MILLIS = 3_000;

const RECENT_MESSAGES_QUERY = {
  from: [{ collectionId: MESSAGE_COLLECTION }],
  orderBy: [{ field: { fieldPath: 'sentAt' }, direction: 'DESCENDING' }],
  limit: 20,
};

interface ReceiverOptions {
  /** `host:port` of the Firestore emulator. */
  firestoreHost: string;
  getUserId: () => string | undefined;
}

interface StoredMessage {
  name: string;
  fields: { payload: { stringValue: string } };
}

/**
 * Returns the newest messages, oldest first. The emulator's REST API needs no Firestore SDK, and
 * its `owner` token is exempt from the rules, which therefore need no entry for this stand-in.
 */
async function fetchMessages(firestoreHost: string, userId: string): Promise<StoredMessage[]> {
  const documentsUrl = `http://${firestoreHost}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(`${documentsUrl}/${getInboxPath(userId)}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ structuredQuery: RECENT_MESSAGES_QUERY }),
  });
  if (!response.ok) throw new Error(`runQuery returned HTTP ${response.status}`);
  const results = (await response.json()) as { document?: StoredMessage }[];
  return results.flatMap(({ document }) => document ?? []).reverse();
}

/** Delivers the messages that `localPushSender` stores for the signed-in user after subscribing. */
export function createLocalPushReceiver({
  firestoreHost,
  getUserId,
}: ReceiverOptions): PushReceiver {
  function onReceive(handler: (payload: PushPayload) => void): () => void {
    let isSubscribed = true;
    let previousPoll: { userId: string; messageNames: string[] } | undefined;

    async function deliverNewMessages(): Promise<void> {
      const userId = getUserId();
      if (!userId) return;
      // A request fails while the device is offline; a later poll returns the same messages.
      const messages = await fetchMessages(firestoreHost, userId).catch(() => null);
      if (!messages || !isSubscribed || userId !== getUserId()) return;

      const messageNames = messages.map(({ name }) => name);
      const knownNames = previousPoll?.userId === userId ? previousPoll.messageNames : messageNames;
      previousPoll = { userId, messageNames };
      for (const { name, fields } of messages) {
        if (!knownNames.includes(name)) handler(JSON.parse(fields.payload.stringValue));
      }
    }

    async function pollInbox(): Promise<void> {
      while (isSubscribed) {
        await deliverNewMessages();
        await delay(POLL_INTERVAL_MILLIS);
      }
    }

    void pollInbox();
    return () => {
      isSubscribed = false;
    };
  }

  // Each poll reads the inbox of the signed-in user, so the device has no token to issue or revoke.
  return { register: async () => null, unregister: async () => {}, onReceive };
}
