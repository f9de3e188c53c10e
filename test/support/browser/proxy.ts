import type { IncomingMessage, ServerResponse } from 'node:http';

import { LOOPBACK_HOST } from '@/dev/settings';

import {
  forwardBufferedRequest,
  forwardStreamedRequest,
  recordStreamedBodies,
  type BackendExchange,
} from './forwarding';
import { ChannelTracker, isForwardChannelRequest } from './listenChannels';
import { startServer, type LocalServer } from './servers';

const LOOPBACK_HOSTNAMES = [LOOPBACK_HOST, 'localhost'];

export interface NetworkProxy extends LocalServer {
  /** Returns an array to which each later backend request is appended. */
  recordExchanges: () => BackendExchange[];
  setBackendReachable: (isReachable: boolean) => void;
  removeListeners: () => Promise<void>;
}

/**
 * Starts the HTTP proxy of one browser context. It aborts every non-loopback request. Unlike
 * Playwright's routing, it can also drop streaming responses, such as Firestore's listen channel.
 */
export async function startProxy(appOrigin: string): Promise<NetworkProxy> {
  const openBackendResponses = new Set<ServerResponse>();
  const channelTracker = new ChannelTracker();
  let isBackendReachable = true;
  let recordedExchanges: BackendExchange[] | undefined;

  function forwardToBackend(url: URL, request: IncomingMessage, response: ServerResponse): void {
    openBackendResponses.add(response);
    response.on('close', () => openBackendResponses.delete(response));
    const exchange = { url, requestBody: '', responseBody: '' };
    recordedExchanges?.push(exchange);

    if (isForwardChannelRequest(request.method, url)) {
      const delivery = forwardBufferedRequest(exchange, request, response);
      void channelTracker.trackExchange(exchange, delivery);
    } else {
      const upstreamRequest = forwardStreamedRequest(url, request, response);
      if (recordedExchanges) recordStreamedBodies(exchange, request, upstreamRequest);
    }
  }

  const server = await startServer((request, response) => {
    const url = new URL(request.url ?? '');
    if (!LOOPBACK_HOSTNAMES.includes(url.hostname)) {
      response.destroy();
    } else if (url.origin === appOrigin) {
      forwardStreamedRequest(url, request, response);
    } else if (url.searchParams.get('TYPE') === 'terminate') {
      // Not forwarded: a terminated session would keep its listeners, and could not remove them.
      void channelTracker.closeSession(url.searchParams.get('SID') ?? '');
      response.end();
    } else if (isBackendReachable) {
      forwardToBackend(url, request, response);
    } else {
      response.destroy();
    }
  });

  function recordExchanges(): BackendExchange[] {
    recordedExchanges = [];
    return recordedExchanges;
  }

  function setBackendReachable(isReachable: boolean): void {
    isBackendReachable = isReachable;
    if (!isReachable) openBackendResponses.forEach((response) => response.destroy());
  }

  return {
    ...server,
    recordExchanges,
    setBackendReachable,
    removeListeners: () => channelTracker.closeAllSessions(),
  };
}
