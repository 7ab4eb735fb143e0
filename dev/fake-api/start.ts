import { createApp } from "@studshelf/api/app";
import { assembleParts } from "@studshelf/api/assemble";
import { readStarterSets } from "@studshelf/api/catalog/starter";
import type { MediaFiles } from "@studshelf/api/gateways/media-files";
import { listen } from "@studshelf/api/http/listen";
import type { Logger } from "@studshelf/api/log";
import type { Settings } from "@studshelf/api/settings";
import {
  type Brand,
  type CatalogFacts,
  KNOWN_BRANDS,
  sortBrands,
  UNKNOWN_FACTS,
} from "@studshelf/core";
import { RateLimiterMemory } from "rate-limiter-flexible";
import type { Backend } from "../backend/real";
import { memoryAccounts } from "./accounts";
import { list, memoryCatalog, memoryIdentifySource } from "./catalog";
import { memoryCommunity, memoryMedia } from "./community";
import { memoryAlerts, memoryLists } from "./lists";
import { memoryCodes, memoryProviderAttempts, memorySessions } from "./logins";
import { Memory } from "./memory";
import { memorySubmissions } from "./submissions";
import { withSwitches } from "./switches";

const CANNED_BRAND: Brand = {
  id: "b1",
  name: "Canned Bricks",
  aliases: [],
  isFeatured: false,
  isMainstream: false,
};

const CANNED_SET: CatalogFacts = {
  ...UNKNOWN_FACTS,
  brandId: CANNED_BRAND.id,
  setNumber: "10-200",
  name: "Castle Gate",
  pieces: 520,
  year: 2022,
  retireDate: "2025-07-01",
};

function memoryFiles(): MediaFiles {
  const files = new Map<string, Uint8Array>();
  return {
    read: async (path) => files.get(path),
    async write(path, bytes) {
      files.set(path, bytes);
    },
    async remove(path) {
      files.delete(path);
    },
  };
}

/** The API's own routes and rules, on stores that live in memory. */
export async function startFakeBackend(settings: Settings, log: Logger): Promise<Backend> {
  const memory = new Memory();
  const brands = sortBrands([...KNOWN_BRANDS, CANNED_BRAND]);
  for (const set of [CANNED_SET, ...(await readStarterSets())]) list(memory, set);

  const { parts, release } = assembleParts(settings, log, {
    stores: {
      accounts: memoryAccounts(memory),
      sessions: memorySessions(memory),
      codes: memoryCodes(),
      providerAttempts: memoryProviderAttempts(),
      catalog: memoryCatalog(memory, brands),
      lists: memoryLists(memory),
      alerts: memoryAlerts(memory),
      submissions: memorySubmissions(memory),
      community: memoryCommunity(memory),
      media: memoryMedia(memory),
      identify: memoryIdentifySource(memory, brands),
    },
    files: memoryFiles(),
    limiter: (rate) => new RateLimiterMemory(rate),
    // Marking an account as deleted has already dropped it.
    startRemoval: async () => {},
  });
  const http = await listen(withSwitches(createApp(parts), parts), settings.PORT, settings.HOST);

  return {
    url: http.url,
    parts,
    async putCatalogSet(facts, photo) {
      list(memory, { ...facts, ...(photo && { imagePath: photo.imagePath }) }, photo);
    },
    close: () => http.close().then(release),
  };
}
