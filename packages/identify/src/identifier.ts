import { Failure } from "@studshelf/core";
import type { CatalogPage, CatalogSource } from "./catalog-source";
import type { Identification } from "./evidence/verdict";
import type { Fit } from "./photos/compare";
import type { Sight } from "./photos/features";
import type { Lead } from "./photos/photo-index";
import { checkImage, decodeImage, type Picture } from "./picture";
import type * as Fitter from "./workers/fit";
import type * as Matcher from "./workers/matcher";
import { createPool, type Pool } from "./workers/pool";
import type * as Reader from "./workers/reader";

export interface Identifier {
  /** Up to three sets, the likeliest first. Refuses with a `Failure`. */
  identify(image: Uint8Array): Promise<Identification[]>;
  /** Loads the models and the catalog, which the first picture would otherwise wait for. */
  prepare(): Promise<void>;
  close(): Promise<void>;
}

interface IdentifierOptions {
  /** How many pictures may be in work or waiting. */
  capacity?: number;
}

interface Matched {
  sight: Sight;
  leads: Lead[];
  fits: Fit[];
}

/** The last in a full queue still gets its answer within the app's 8 seconds. */
const DEFAULT_CAPACITY = 6;
const RETRY_AFTER_SECONDS = 5;
const ONE_THREAD = { minThreads: 1, maxThreads: 1 };
const LEADS_PER_TASK = 5;
const BLANK: Picture = { width: 1, height: 1, pixels: new Uint8Array(3) };

/** Starts no thread and loads no model until it is first used. */
export function createIdentifier(
  source: CatalogSource,
  { capacity = DEFAULT_CAPACITY }: IdentifierOptions = {},
): Identifier {
  const reader = createPool<typeof Reader>("reader", ONE_THREAD);
  const matcher = createPool<typeof Matcher>("matcher", ONE_THREAD);
  const queue = new Set<Promise<unknown>>();

  async function catchUp(): Promise<void> {
    let after = await matcher.run("learnedUntil");
    let page: CatalogPage | undefined = await source.changedSince(after);
    while (page) {
      const learning: Promise<void> = matcher.run("learn", { after, page });
      after = page.cursor;
      [page] = await Promise.all([page.more ? source.changedSince(after) : undefined, learning]);
    }
  }

  /** The reader's thread joins in once it has finished `reading`. */
  async function follow(sight: Sight, leads: Lead[], reading: Promise<unknown>): Promise<Fit[]> {
    const photos = await source.wholeFeatures(leads.map(({ setId }) => setId));
    const waiting = leads.flatMap((lead) => {
      const features = photos.get(lead.setId);
      return features ? { ...lead, features } : [];
    });
    const tasks: Promise<Fit[]>[] = [];
    async function workOn(thread: Pool<typeof Fitter>): Promise<void> {
      while (waiting.length) {
        tasks.push(thread.run("fit", { sight, leads: waiting.splice(0, LEADS_PER_TASK) }));
        await tasks.at(-1);
      }
    }
    await Promise.all([workOn(matcher), reading.then(() => workOn(reader))]);
    return (await Promise.all(tasks)).flat();
  }

  async function matchPhotos(picture: Picture, reading: Promise<unknown>): Promise<Matched> {
    await catchUp();
    const { sight, leads } = await matcher.run("look", picture);
    return { sight, leads, fits: await follow(sight, leads, reading) };
  }

  async function examine(picture: Picture): Promise<Identification[]> {
    const beingRead = reader.run("read", picture);
    const [reading, { sight, leads, fits }, brands] = await Promise.all([
      beingRead,
      matchPhotos(picture, beingRead),
      source.brands(),
    ]);
    const byText = (await matcher.run("leadsInText", { reading, brands })).filter(
      ({ setId, turn }) => !leads.some((lead) => lead.setId === setId && lead.turn === turn),
    );
    fits.push(...(await follow(sight, byText, beingRead)));
    return matcher.run("judge", { reading, brands, sight, fits });
  }

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = Promise.allSettled(queue).then(work);
    queue.add(result);
    return result.finally(() => queue.delete(result));
  }

  return {
    async identify(image) {
      await checkImage(image);
      if (queue.size >= capacity) {
        const message = "Identify is busy. Try again in a moment.";
        throw new Failure("unavailable", message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
      }
      return inTurn(async () => examine(await decodeImage(image)));
    },
    async prepare() {
      if (!queue.size) await inTurn(() => examine(BLANK));
    },
    async close() {
      await Promise.allSettled(queue);
      await Promise.all([reader.close(), matcher.close()]);
    },
  };
}
