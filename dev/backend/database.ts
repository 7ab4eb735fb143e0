import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";

const SOCKET_FOLDERS = ["/var/run/postgresql", "/tmp"];

const { PGHOST, PGPORT = "5432", PGUSER = userInfo().username, DATABASE_URL } = process.env;

const CURES: Record<string, string> = {
  "28000": `PostgreSQL does not let "${PGUSER}" in. Run: sudo -u postgres createuser --createdb ${PGUSER}`,
  "28P01": `PostgreSQL wants the password of "${PGUSER}". Set PGPASSWORD, or put it in ~/.pgpass.`,
  "42501": `"${PGUSER}" may not create databases. Run: sudo -u postgres psql -c 'alter role "${PGUSER}" createdb'`,
};

/** A database on DATABASE_URL's server or, without one, on the server that `psql` would reach. */
function databaseUrl(name: string): string {
  if (DATABASE_URL) return DATABASE_URL.replace(/^([^/]+\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const server = { host: PGHOST ?? socket ?? "localhost", port: PGPORT, user: PGUSER };
  return `postgres:///${name}?${new URLSearchParams(server)}`;
}

function cureFor({ code = "", message }: NodeJS.ErrnoException): string {
  if (["ECONNREFUSED", "ENOENT"].includes(code)) {
    return "PostgreSQL is not running. Start it (sudo service postgresql start, or brew services start postgresql).";
  }
  return CURES[/password/i.test(message) ? "28P01" : code] ?? `PostgreSQL: ${message}`;
}

/** Runs one statement on its own connection, in the `postgres` database unless told another. */
export async function runSql(
  statement: string,
  values: unknown[] = [],
  url: string = databaseUrl("postgres"),
): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(url);
  try {
    await client.connect();
    return (await client.query(statement, values)).rows;
  } catch (error) {
    throw new Error(cureFor(error as NodeJS.ErrnoException));
  } finally {
    await client.end();
  }
}

/** Makes the database if it is missing, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const found = await runSql("select from pg_database where datname = $1", [name]);
  if (!found.length) await runSql(`create database ${name} template template0 encoding 'UTF8'`);
  return databaseUrl(name);
}
