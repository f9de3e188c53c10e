interface ChannelSession {
  /** The URL of the session's next forward-channel request. */
  nextRequestUrl: URL;
  sentMessageCount: number;
}

function incrementRequestId(url: URL): URL {
  const nextUrl = new URL(url);
  nextUrl.searchParams.set('RID', String(Number(url.searchParams.get('RID')) + 1));
  return nextUrl;
}

async function removeTargets(session: ChannelSession, targetIds: number[]): Promise<void> {
  const database = session.nextRequestUrl.searchParams.get('database');
  const body = new URLSearchParams([
    ['count', String(targetIds.length)],
    ['ofs', String(session.sentMessageCount)],
    ...targetIds.map((removeTarget, index) => [
      `req${index}___data__`,
      JSON.stringify({ database, removeTarget }),
    ]),
  ]);
  await fetch(session.nextRequestUrl, { method: 'POST', body });
}

/**
 * Tracks the Firestore WebChannel sessions of one browser context. The emulator keeps evaluating
 * the listeners of a closed page on every write, until a `removeTarget` message removes them.
 */
export function createChannelTracker() {
  const sessionsById = new Map<string, ChannelSession>();
  const targetIds = new Set<number>();
  let handshake: ChannelSession | undefined;

  function trackMessages(url: URL, form: URLSearchParams): void {
    for (const [name, value] of form) {
      const targetId = name.endsWith('___data__') && JSON.parse(value).addTarget?.targetId;
      if (targetId) targetIds.add(targetId);
    }
    const session = {
      nextRequestUrl: incrementRequestId(url),
      sentMessageCount: Number(form.get('ofs')) + Number(form.get('count')),
    };
    const sessionId = url.searchParams.get('SID');
    if (sessionId) sessionsById.set(sessionId, session);
    else handshake = session;
  }

  /** The handshake can add targets too, before the session has an id. The back channel carries it. */
  function trackBackChannel(url: URL): void {
    const sessionId = url.searchParams.get('SID');
    if (!handshake || !sessionId || sessionsById.has(sessionId)) return;
    handshake.nextRequestUrl.searchParams.set('SID', sessionId);
    handshake.nextRequestUrl.searchParams.set('AID', '0');
    sessionsById.set(sessionId, handshake);
    handshake = undefined;
  }

  function trackRequest(url: URL, body: string): void {
    if (!url.pathname.endsWith('/Listen/channel')) return;
    const form = new URLSearchParams(body);
    if (form.has('ofs')) trackMessages(url, form);
    else trackBackChannel(url);
  }

  async function removeListeners(): Promise<void> {
    await Promise.all(
      [...sessionsById.values()].map((session) => removeTargets(session, [...targetIds])),
    );
    sessionsById.clear();
  }

  return { trackRequest, removeListeners };
}
