import {
  request as sendRequest,
  type ClientRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';

import { LOOPBACK_HOST } from '@/dev/settings';

import { createChannelTracker } from './listenChannels';
import { startServer, type LocalServer } from './servers';

const LOOPBACK_HOSTNAMES = [LOOPBACK_HOST, 'localhost'];

/** One backend request. Its fields are updated while it streams. */
export interface BackendExchange {
  url: URL;
  requestBody: string;
  responseBody: string;
}

export interface NetworkProxy extends LocalServer {
  /** Returns an array to which each later backend request is appended. */
  recordExchanges: () => BackendExchange[];
  setBackendReachable: (isReachable: boolean) => void;
  removeListeners: () => Promise<void>;
}

function forwardRequest(
  url: URL,
  request: IncomingMessage,
  response: ServerResponse,
): ClientRequest {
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
  return request.pipe(upstreamRequest);
}

function recordExchange(
  url: URL,
  request: IncomingMessage,
  upstreamRequest: ClientRequest,
): BackendExchange {
  const exchange = { url, requestBody: '', responseBody: '' };
  request.on('data', (chunk) => (exchange.requestBody += chunk));
  upstreamRequest.on('response', (response) => {
    response.on('data', (chunk) => (exchange.responseBody += chunk));
  });
  return exchange;
}

/**
 * Starts the HTTP proxy of one browser context. It aborts every non-loopback request. Unlike
 * Playwright's routing, it can also drop streaming responses, such as Firestore's listen channel.
 */
export async function startProxy(appOrigin: string): Promise<NetworkProxy> {
  const openBackendResponses = new Set<ServerResponse>();
  const { trackRequest, removeListeners } = createChannelTracker();
  let isBackendReachable = true;
  let recordedExchanges: BackendExchange[] | undefined;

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
    const upstreamRequest = forwardRequest(url, request, response);
    if (isBackendRequest) recordedExchanges?.push(recordExchange(url, request, upstreamRequest));
  });

  function recordExchanges(): BackendExchange[] {
    recordedExchanges = [];
    return recordedExchanges;
  }

  function setBackendReachable(isReachable: boolean): void {
    isBackendReachable = isReachable;
    if (!isReachable) openBackendResponses.forEach((response) => response.destroy());
  }

  return { ...server, recordExchanges, setBackendReachable, removeListeners };
}
