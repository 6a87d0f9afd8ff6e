import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback, LOOPBACK_HOST } from '../../dev/loopback-server.js';

/** Forwards connections to the test database, and can drop them as an outage would. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isOnline = true;
  const server = createServer(socket => {
    if (!isOnline) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () =>
      sockets.delete(socket),
    );
  }).unref();
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `${LOOPBACK_HOST}:${await listenOnLoopback(server)}`;
  return {
    url: proxyUrl.href,
    startOutage() {
      isOnline = false;
      sockets.forEach(socket => socket.destroy());
    },
    /** Stops forwarding on the open connections without closing them. */
    suspendConnections() {
      sockets.forEach(socket => socket.unpipe());
    },
    endOutage() {
      isOnline = true;
    },
  };
}
