import getPort from 'get-port';
import { randomInt } from 'node:crypto';

/** Returns a loopback port below the ephemeral range, so no outgoing connection takes it during a restart. */
export function findFreePort(): Promise<number> {
  const candidatePorts = Array.from({ length: 20 }, () => randomInt(20_000, 32_000));
  return getPort({ host: '127.0.0.1', port: candidatePorts });
}
