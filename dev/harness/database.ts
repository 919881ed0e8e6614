import pg from 'pg';

/** Runs one statement on its own connection to `url` and returns the rows. */
export async function runSql<Row extends pg.QueryResultRow>(
  url: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export function replaceDatabaseName(url: string, databaseName: string): string {
  return Object.assign(new URL(url), { pathname: `/${databaseName}` }).href;
}

function getQuotedDatabaseName(url: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

export async function createDatabase(url: string): Promise<void> {
  await runSql(
    replaceDatabaseName(url, 'postgres'),
    `CREATE DATABASE ${getQuotedDatabaseName(url)}`,
  );
}

export async function dropDatabase(url: string): Promise<void> {
  await runSql(
    replaceDatabaseName(url, 'postgres'),
    `DROP DATABASE ${getQuotedDatabaseName(url)} WITH (FORCE)`,
  );
}

const INVALID_CATALOG_NAME = '3D000';

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runSql(url, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== INVALID_CATALOG_NAME) {
      throw error;
    }
    await createDatabase(url);
  }
}
