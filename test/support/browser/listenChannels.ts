import { createSerialRunner } from '@/lib/serialRunner';

import { EXCHANGE_TIMEOUT_MS, type BackendExchange } from './forwarding';

/** The first message of a handshake response: `[[0,["c","SESSION_ID",…]]]`. */
const SESSION_ID_PATTERN = /\["c","([^"]+)"/;

interface ChannelSession {
  /** The URL of the session's latest forward-channel request. */
  lastRequestUrl: URL;
  sentMessageCount: number;
  targetIds: number[];
}

export function isForwardChannelRequest(method: string | undefined, url: URL): boolean {
  return method === 'POST' && url.pathname.endsWith('/Listen/channel');
}

function listAddedTargetIds(form: URLSearchParams): number[] {
  return [...form]
    .filter(([name]) => name.endsWith('___data__'))
    .flatMap(([, message]) => JSON.parse(message).addTarget?.targetId ?? []);
}

async function removeTargets(sessionId: string, session: ChannelSession): Promise<void> {
  const url = new URL(session.lastRequestUrl);
  url.searchParams.set('SID', sessionId);
  url.searchParams.set('RID', String(Number(url.searchParams.get('RID')) + 1));
  url.searchParams.set('AID', url.searchParams.get('AID') ?? '0');
  const database = url.searchParams.get('database');
  const body = new URLSearchParams([
    ['count', String(session.targetIds.length)],
    ['ofs', String(session.sentMessageCount)],
    ...session.targetIds.map((removeTarget, index) => [
      `req${index}___data__`,
      JSON.stringify({ database, removeTarget }),
    ]),
  ]);
  // A leftover listener only slows the emulator, so a failure must not fail the test.
  await fetch(url, {
    method: 'POST',
    body,
    signal: AbortSignal.timeout(EXCHANGE_TIMEOUT_MS),
  }).catch((error) => console.warn(`removeTarget failed for session ${sessionId}: ${error}`));
}

/**
 * Tracks the Firestore WebChannel sessions of one browser context. The emulator keeps evaluating
 * the listeners of a closed session, until `removeTarget` messages remove them.
 */
export class ChannelTracker {
  private readonly sessionsById = new Map<string, ChannelSession>();
  private readonly runSerially = createSerialRunner();

  /** `delivery` resolves when `exchange` is complete, to whether the browser got its response. */
  trackExchange(exchange: BackendExchange, delivery: Promise<boolean>): Promise<void> {
    return this.runSerially(async () => {
      const isDelivered = await delivery;
      const newSessionId = SESSION_ID_PATTERN.exec(exchange.responseBody)?.[1];
      const sessionId = newSessionId ?? exchange.url.searchParams.get('SID');
      if (sessionId && exchange.responseBody) this.updateSession(sessionId, exchange);
      // The browser cannot terminate a session whose id it never received.
      if (newSessionId && !isDelivered) await this.removeSession(newSessionId);
    });
  }

  closeSession(sessionId: string): Promise<void> {
    return this.runSerially(() => this.removeSession(sessionId));
  }

  closeAllSessions(): Promise<void> {
    return this.runSerially(async () => {
      for (const sessionId of this.sessionsById.keys()) await this.removeSession(sessionId);
    });
  }

  private updateSession(sessionId: string, { url, requestBody }: BackendExchange): void {
    const form = new URLSearchParams(requestBody);
    const previousTargetIds = this.sessionsById.get(sessionId)?.targetIds ?? [];
    this.sessionsById.set(sessionId, {
      lastRequestUrl: url,
      sentMessageCount: Number(form.get('ofs')) + Number(form.get('count')),
      targetIds: [...previousTargetIds, ...listAddedTargetIds(form)],
    });
  }

  private async removeSession(sessionId: string): Promise<void> {
    const session = this.sessionsById.get(sessionId);
    this.sessionsById.delete(sessionId);
    if (session) await removeTargets(sessionId, session);
  }
}
