import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_PORTS: Record<string, number> = {
  'postgres:': 5432,
  'postgresql:': 5432,
  'redis:': 6379,
};

export interface TcpProxy {
  /** The service's URL with the proxy's address. */
  url: string;
  /** Closes all connections, and closes new ones until `resume`. */
  stop(): void;
  resume(): void;
  close(): void;
}

/** Forwards a loopback port to `serviceUrl`, so that a test can interrupt a shared service. */
export async function startTcpProxy(serviceUrl: string): Promise<TcpProxy> {
  const { hostname, port, protocol } = new URL(serviceUrl);
  const clients = new Set<Socket>();
  let isStopped = false;
  const listener = createServer(client => {
    if (isStopped) {
      client.destroy();
      return;
    }
    clients.add(client);
    const service = connect(Number(port || DEFAULT_PORTS[protocol]), hostname);
    pipeline(client, service, client, () => clients.delete(client));
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function stop(): void {
    isStopped = true;
    clients.forEach(client => client.destroy());
  }

  const proxyUrl = new URL(serviceUrl);
  proxyUrl.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return {
    url: proxyUrl.href,
    stop,
    resume() {
      isStopped = false;
    },
    close() {
      stop();
      listener.close();
    },
  };
}
