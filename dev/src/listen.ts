import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

export interface Listener {
  port: number;
  url: string;
  /** Destroys the open connections, and keeps listening. */
  cutConnections(): void;
  stop(): Promise<void>;
}

/** Port 0 picks a free port. */
export async function listenOnLoopback(server: Server, requestedPort = 0): Promise<Listener> {
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(requestedPort, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  function cutConnections(): void {
    for (const socket of sockets) socket.destroy();
  }

  async function stop(): Promise<void> {
    const closed = once(server.close(), 'close');
    cutConnections();
    await closed;
  }

  return { port, url: `http://127.0.0.1:${port}`, cutConnections, stop };
}
