import { request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';

import { LOOPBACK_HOST } from '@/dev/settings';

import { createChannelTracker } from './listenChannels';
import { startServer, type LocalServer } from './servers';

const LOOPBACK_HOSTNAMES = [LOOPBACK_HOST, 'localhost'];

export interface NetworkProxy extends LocalServer {
  setBackendReachable: (isReachable: boolean) => void;
  removeListeners: () => Promise<void>;
}

function forwardRequest(url: URL, request: IncomingMessage, response: ServerResponse): void {
  const { method, headers } = request;
  const upstreamRequest = sendRequest(url, {
    hostname: LOOPBACK_HOST,
    method,
    headers,
    agent: false,
  });
  upstreamRequest.on('response', (upstreamResponse) => {
    response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers).flushHeaders();
    upstreamResponse.on('error', () => response.destroy()).pipe(response);
  });
  upstreamRequest.on('error', () => response.destroy());
  response.on('close', () => upstreamRequest.destroy());
  request.pipe(upstreamRequest);
}

/**
 * Starts the HTTP proxy of one browser context. It aborts every non-loopback request. Unlike
 * Playwright's routing, it can also drop streaming responses, such as Firestore's listen channel.
 */
export async function startProxy(appOrigin: string): Promise<NetworkProxy> {
  const openBackendResponses = new Set<ServerResponse>();
  const { trackRequest, removeListeners } = createChannelTracker();
  let isBackendReachable = true;

  const server = await startServer((request, response) => {
    const url = new URL(request.url ?? '');
    const isBackendRequest = url.origin !== appOrigin;
    if (!LOOPBACK_HOSTNAMES.includes(url.hostname) || (isBackendRequest && !isBackendReachable)) {
      response.destroy();
      return;
    }
    // A terminated session would keep its listeners, and could no longer remove them.
    if (url.searchParams.get('TYPE') === 'terminate') {
      response.end();
      return;
    }
    if (isBackendRequest) {
      const chunks: Buffer[] = [];
      request.on('data', (chunk) => chunks.push(chunk));
      request.on('end', () => trackRequest(url, Buffer.concat(chunks).toString()));
      openBackendResponses.add(response);
      response.on('close', () => openBackendResponses.delete(response));
    }
    forwardRequest(url, request, response);
  });

  function setBackendReachable(isReachable: boolean): void {
    isBackendReachable = isReachable;
    if (!isReachable) openBackendResponses.forEach((response) => response.destroy());
  }

  return { ...server, setBackendReachable, removeListeners };
}
