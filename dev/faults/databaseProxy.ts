import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface DatabaseProxy {
  url: string;
  /** Resets every connection, and each new one. */
  refuse(): void;
  /** Passes nothing more on any connection, ever, and tells neither end. New ones hang too. */
  hang(): void;
  /** New connections work again. */
  mend(): void;
  untilSomeoneConnects(): Promise<unknown>;
  close(): void;
}

/** A stretch of network, on loopback, between a server and its database. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const silenced = new WeakSet<Socket>();

  const track = (socket: Socket): Socket => {
    sockets.add(socket);
    return socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
  };
  const pass = (from: Socket, to: Socket): void => {
    from.on('data', (data) => silenced.has(from) || to.write(data));
    from.on('end', () => silenced.has(from) || to.end());
    from.on('error', () => silenced.has(from) || to.destroy());
  };
  const relay = (server: Socket): void => {
    const database = track(connect({ host: hostname, port: Number(port || 5432), noDelay: true }));
    pass(server, database);
    pass(database, server);
  };

  let treat = relay;
  const treatAll = (treatment: (socket: Socket) => void): void => {
    treat = treatment;
    sockets.forEach(treatment);
  };
  const proxy = createServer({ allowHalfOpen: true, noDelay: true }, (socket) =>
    treat(track(socket)),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const refuse = (): void => treatAll((socket) => socket.destroy());
  return {
    url: url.href,
    refuse,
    hang: () => treatAll((socket) => silenced.add(socket)),
    mend: () => {
      treat = relay;
    },
    untilSomeoneConnects: () => once(proxy, 'connection'),
    close: () => {
      proxy.close();
      refuse();
    },
  };
}
