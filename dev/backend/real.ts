import { loadSets } from "@studshelf/api/catalog/load";
import { connect } from "@studshelf/api/db/connection";
import type { Logger } from "@studshelf/api/log";
import { type RunningServer, startServer } from "@studshelf/api/server";
import type { Settings } from "@studshelf/api/settings";
import { type CatalogPhoto, changeCatalog } from "@studshelf/api/stores/catalog-writes";
import { type CatalogFacts, setKey } from "@studshelf/core";

/** A running API, real or fake, with a way to stock its catalog. */
export interface Backend extends RunningServer {
  putCatalogSet(facts: CatalogFacts, photo?: CatalogPhoto): Promise<void>;
}

export async function startRealBackend(settings: Settings, log: Logger): Promise<Backend> {
  const server = await startServer(settings, log);
  const { db, pool } = connect(settings.DATABASE_URL);
  return {
    ...server,
    async putCatalogSet(facts, photo) {
      await loadSets(db, [facts], { source: "curated" });
      if (photo) await changeCatalog(db, ({ patch }) => patch(setKey(facts), photo));
    },
    async close() {
      await Promise.all([server.close(), pool.end()]);
    },
  };
}
