import type { AddressInfo } from 'node:net';
import { preview } from 'vite';
import { resolveProjectPath } from './environment';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the built browser preview of the phone app or the TV app on a loopback port. */
export async function startPreviewServer(app: 'phone' | 'tv'): Promise<PreviewServer> {
  const server = await preview({
    configFile: false,
    root: resolveProjectPath(`dev/${app}`),
    preview: { host: '127.0.0.1', port: 0 },
  });
  const { port } = server.httpServer.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
