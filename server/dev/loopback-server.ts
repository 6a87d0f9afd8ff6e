import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface LoopbackServer {
  url: string;
  close(): void;
}

/** Listens on an ephemeral port and returns it. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function startHttpServer(
  listener: RequestListener,
): Promise<LoopbackServer> {
  const server = createServer(listener);
  const port = await listenOnLoopback(server);
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    close: () => server.close().closeAllConnections(),
  };
}
