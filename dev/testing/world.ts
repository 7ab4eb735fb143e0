import { createLog } from "@studshelf/api/log";
import { type Api, type CatalogFacts, type CatalogSet, UNKNOWN_FACTS } from "@studshelf/core";
import { createApiClient } from "@studshelf/mobile/api/client";
import { type Backend, startRealBackend } from "../backend/real";
import { type StandIns, startStandIns } from "../backend/stand-ins";
import { startFakeBackend } from "../fake-api/start";
import { type SignUpDetails, signUp, type TestUser } from "./collector";
import { createScratch, freePort, type Scratch } from "./scratch";

type SomeFacts = Pick<CatalogFacts, "brandId" | "setNumber" | "name"> & Partial<CatalogFacts>;

/** An API in this process, on a throw-away database, among its stand-ins. */
export interface World extends Omit<StandIns, "env" | "settings">, Omit<Scratch, "remove"> {
  url: string;
  backend: Backend;
  /** A client without a token. */
  guest: Api;
  logLines: string[];
  signUp(details?: SignUpDetails): Promise<TestUser>;
  signUpCurator(): Promise<TestUser>;
  addCatalogSet(facts: SomeFacts, photo?: Uint8Array): Promise<CatalogSet>;
  restart(whileDown?: () => Promise<unknown>): Promise<void>;
}

export async function startWorld(
  api: "real" | "fake" = "real",
  env: Record<string, string> = {},
): Promise<World> {
  const [standIns, scratch] = await Promise.all([startStandIns(), createScratch()]);
  const settings = standIns.settings({ ...scratch.env, PORT: await freePort(), ...env });
  const logLines: string[] = [];
  const log = createLog("info", { write: (line) => logLines.push(line) });
  const start = (): Promise<Backend> =>
    (api === "fake" ? startFakeBackend : startRealBackend)(settings, log);
  const backend = await start();

  const world: World = {
    ...standIns,
    ...scratch,
    url: backend.url,
    backend,
    guest: createApiClient({ baseUrl: backend.url }),
    logLines,
    signUp: (details) => signUp(world.url, world.mail, details),
    async signUpCurator() {
      const curator = await world.signUp();
      await world.backend.parts.stores.accounts.update(curator.user.id, { isCurator: true });
      return curator;
    },
    async addCatalogSet(facts, photo) {
      const { parts, putCatalogSet } = world.backend;
      await putCatalogSet(
        { ...UNKNOWN_FACTS, ...facts },
        photo && (await parts.photos.publish(photo)),
      );
      return (await parts.stores.catalog.lookUp(facts)) as CatalogSet;
    },
    async restart(whileDown) {
      await world.backend.close();
      await whileDown?.();
      world.backend = await start();
    },
    async close() {
      await world.backend.close();
      await Promise.all([standIns.close(), scratch.remove()]);
    },
  };
  return world;
}
