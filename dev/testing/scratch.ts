import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { listen } from "@studshelf/api/http/listen";
import type { QueryResultRow } from "pg";
import { ensureDatabase, runSql } from "../backend/database";

/** A throw-away database and media folder. */
export interface Scratch {
  env: { DATABASE_URL: string; MEDIA_DIR: string };
  sql(statement: string, values?: unknown[]): Promise<QueryResultRow[]>;
  recreateDatabase(): Promise<unknown>;
  remove(): Promise<void>;
}

export async function createScratch(): Promise<Scratch> {
  const name = `studshelf_test_${randomUUID().slice(0, 8)}`;
  const DATABASE_URL = await ensureDatabase(name);
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), "studshelf-media-"));
  const drop = (): Promise<unknown> => runSql(`drop database ${name} with (force)`);
  return {
    env: { DATABASE_URL, MEDIA_DIR },
    sql: (statement, values) => runSql(statement, values, DATABASE_URL),
    recreateDatabase: () => drop().then(() => ensureDatabase(name)),
    async remove() {
      await drop();
      await rm(MEDIA_DIR, { recursive: true, force: true });
    },
  };
}

export async function freePort(): Promise<string> {
  const probe = await listen({ fetch: () => new Response() });
  await probe.close();
  return new URL(probe.url).port;
}
