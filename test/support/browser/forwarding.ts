import { once } from 'node:events';
import {
  request as sendRequest,
  type ClientRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '@/dev/settings';

/** Bounds the requests that a context's teardown waits for. */
export const EXCHANGE_TIMEOUT_MS = 90_000;

/** One proxied request. Its bodies are filled in while it is forwarded. */
export interface BackendExchange {
  url: URL;
  requestBody: string;
  responseBody: string;
}

function createUpstreamRequest(url: URL, { method, headers }: IncomingMessage): ClientRequest {
  return sendRequest(url, { hostname: LOOPBACK_HOST, method, headers, agent: false });
}

/** Streams both bodies, and aborts the upstream request when the browser disconnects. */
export function forwardStreamedRequest(
  url: URL,
  request: IncomingMessage,
  response: ServerResponse,
): ClientRequest {
  const upstreamRequest = createUpstreamRequest(url, request);
  upstreamRequest.on('response', (upstreamResponse) => {
    response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers).flushHeaders();
    upstreamResponse.on('error', () => response.destroy()).pipe(response);
  });
  upstreamRequest.on('error', () => response.destroy());
  response.on('close', () => upstreamRequest.destroy());
  return request.pipe(upstreamRequest);
}

export function recordStreamedBodies(
  exchange: BackendExchange,
  request: IncomingMessage,
  upstreamRequest: ClientRequest,
): void {
  request.on('data', (chunk) => (exchange.requestBody += chunk));
  upstreamRequest.on('response', (response) => {
    response.on('data', (chunk) => (exchange.responseBody += chunk));
  });
}

/** Completes `exchange` even if the browser disconnects. Resolves to whether it got the response. */
export async function forwardBufferedRequest(
  exchange: BackendExchange,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<boolean> {
  try {
    exchange.requestBody = await readText(request);
    const upstreamRequest = createUpstreamRequest(exchange.url, request).end(exchange.requestBody);
    upstreamRequest.setTimeout(EXCHANGE_TIMEOUT_MS, () => upstreamRequest.destroy());
    const [upstreamResponse] = await once(upstreamRequest, 'response');
    exchange.responseBody = await readText(upstreamResponse);
    if (response.destroyed) return false;
    response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
    response.end(exchange.responseBody);
    return true;
  } catch {
    response.destroy();
    return false;
  }
}
