import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';

/** A loopback proxy in front of the service at `targetUrl`, to simulate that service's outages. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const clientSockets = new Set<Socket>();

  const proxy = net.createServer((client) => {
    const upstream = net.connect(Number(target.port || 5432), target.hostname);
    clientSockets.add(client);
    for (const socket of [client, upstream]) {
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        client.destroy();
        upstream.destroy();
        clientSockets.delete(client);
      });
    }
    client.pipe(upstream).pipe(client);
  });

  async function listen(port: number) {
    await once(proxy.listen(port, '127.0.0.1'), 'listening');
    return (proxy.address() as AddressInfo).port;
  }

  const port = await listen(0);
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${port}`;

  return {
    /** `targetUrl` with the proxy's host and port. */
    url: url.href,
    /** Drops every connection and refuses new ones until `restart`. */
    async stop() {
      const closed = new Promise((resolve) => proxy.close(resolve));
      for (const socket of clientSockets) socket.destroy();
      await closed;
    },
    restart: () => listen(port),
    /** Each open connection fails on its next use, as after a failover that sent no FIN. */
    invalidateConnections() {
      for (const socket of clientSockets) {
        socket.unpipe();
        socket.once('data', () => socket.resetAndDestroy()).resume();
      }
    },
  };
}
