import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { QueryResultRow } from 'pg';
import { createDatabase, dropDatabase, replaceDatabaseName, runSql } from './database';
import { databaseUrl, redisUrl, resolveProjectPath } from './environment';
import { findFreePort } from './port';
import { startServerProcess, type ServerEnvironment, type ServerProcess } from './serverProcess';

export interface TestServer {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
  /** Pass it to startServerProcess with another LISTEN_ADDRESS to run a second instance. */
  environment: ServerEnvironment;
  process: ServerProcess;
  runSql<Row extends QueryResultRow>(statement: string, parameters?: unknown[]): Promise<Row[]>;
  /** Kills the process with SIGKILL, if it is running, and starts a new one on the same port. */
  restart(): Promise<void>;
  /** Kills the process and deletes its database and media directory. */
  dispose(): Promise<void>;
}

/** Starts the real server on a loopback port with its own database and Redis namespace. */
export async function startTestServer(overrides: Record<string, string> = {}): Promise<TestServer> {
  const name = `versicle_test_${randomBytes(6).toString('hex')}`;
  const testDatabaseUrl = replaceDatabaseName(databaseUrl, name);
  const mediaDirectory = await mkdtemp(join(tmpdir(), name));
  await createDatabase(testDatabaseUrl);

  const listenAddress = `127.0.0.1:${await findFreePort()}`;
  const environment = {
    LISTEN_ADDRESS: listenAddress,
    PUBLIC_URL: `http://${listenAddress}`,
    DATABASE_URL: testDatabaseUrl,
    DATABASE_POOL_SIZE: '8',
    REDIS_URL: redisUrl,
    REDIS_NAMESPACE: name,
    SECRET_KEY: randomBytes(32).toString('hex'),
    WEB_DIRECTORY: resolveProjectPath('web/dist'),
    MEDIA_DIRECTORY: mediaDirectory,
    // Test servers share PDFium's compiled code, as a real server does across restarts.
    XDG_CACHE_HOME: resolveProjectPath('build/cache'),
    ...overrides,
  };
  const server: TestServer = {
    url: `http://${environment.LISTEN_ADDRESS}`,
    databaseUrl: testDatabaseUrl,
    mediaDirectory,
    environment,
    process: await startServerProcess(environment),
    runSql: (statement, parameters) => runSql(testDatabaseUrl, statement, parameters),
    async restart() {
      await server.process.kill();
      server.process = await startServerProcess(environment);
    },
    async dispose() {
      await server.process.kill();
      await dropDatabase(testDatabaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
  return server;
}
