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

  function trackRequest(url: URL, body: string): void {
    const form = new URLSearchParams(body);
    if (!url.pathname.endsWith('/Listen/channel') || !form.has('ofs')) return;
    for (const [name, value] of form) {
      const targetId = name.endsWith('___data__') && JSON.parse(value).addTarget?.targetId;
      if (targetId) targetIds.add(targetId);
    }
    const sessionId = url.searchParams.get('SID');
    if (!sessionId) return;
    sessionsById.set(sessionId, {
      nextRequestUrl: incrementRequestId(url),
      sentMessageCount: Number(form.get('ofs')) + Number(form.get('count')),
    });
  }

  async function removeListeners(): Promise<void> {
    await Promise.all(
      [...sessionsById.values()].map((session) => removeTargets(session, [...targetIds])),
    );
    sessionsById.clear();
  }

  return { trackRequest, removeListeners };
}
