import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK_HOST } from '@/dev/settings';

export interface LocalServer {
  origin: string;
  close: () => void;
}

/** Listens on an ephemeral loopback port. */
export async function startServer(handleRequest: RequestListener): Promise<LocalServer> {
  const server = createServer(handleRequest).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    origin: `http://${LOOPBACK_HOST}:${port}`,
    close: () => server.close().closeAllConnections(),
  };
}
