import { RateLimiterPostgres } from "rate-limiter-flexible";
import { createApp } from "./app";
import { assembleParts } from "./assemble";
import { connect } from "./db/connection";
import { inTurn, prepareDatabase } from "./db/prepare";
import { mediaFolder } from "./gateways/media-files";
import { type Listening, listen } from "./http/listen";
import { removeAccounts } from "./jobs/remove-accounts";
import { startScheduler } from "./jobs/scheduler";
import { tidy } from "./jobs/tidy";
import type { Logger } from "./log";
import type { Parts } from "./parts";
import type { Settings } from "./settings";
import { postgresStores } from "./stores/stores";

export interface RunningServer extends Listening {
  parts: Parts;
}

/** Serves the API on PostgreSQL and the media folder. */
export async function startServer(settings: Settings, log: Logger): Promise<RunningServer> {
  const { db, pool } = connect(settings.DATABASE_URL);
  await prepareDatabase({ db, pool });

  const files = mediaFolder(settings.MEDIA_DIR);
  const table = { tableName: "rate_limits", tableCreated: true, clearExpiredByTimeout: false };
  const { parts, release } = assembleParts(settings, log, {
    stores: postgresStores(db, log),
    files,
    limiter: (rate) => new RateLimiterPostgres({ ...rate, ...table, storeClient: pool }),
    startRemoval: () => scheduler.runSoon("remove-accounts"),
  });

  const scheduler = await inTurn(pool, () =>
    startScheduler(settings.DATABASE_URL, log, {
      "remove-accounts": {
        cron: "*/15 * * * *",
        run: () => removeAccounts(db, files, parts.providers),
      },
      tidy: { cron: "40 3 * * *", run: () => tidy(db, files) },
    }),
  );
  await parts.startRemoval();

  const http = await listen(createApp(parts), settings.PORT, settings.HOST);
  return {
    url: http.url,
    parts,
    async close() {
      await http.close();
      await Promise.all([scheduler.stop(), release()]);
      await pool.end();
    },
  };
}
