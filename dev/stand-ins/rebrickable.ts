import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { serve } from "@hono/node-server";
import { type Context, Hono } from "hono";

export const REBRICKABLE_LOGIN = {
  apiKey: "dev-rebrickable-key",
  username: "brickfan",
  password: "rebrickable-password",
  userToken: "dev-rebrickable-token",
};

type SetLine = readonly [setNumber: string, name: string, parts: number, quantity?: number];

interface SetList {
  name: string;
  sets: readonly SetLine[];
}

const throttled = (seconds: number) => (c: Context) =>
  c.json({ detail: `Request was throttled. Expected available in ${seconds} seconds.` }, 429);

const CHALLENGE_PAGE = "<!DOCTYPE html><title>Just a moment...</title>";

const FAULTS = {
  throttled: throttled(1),
  banned: throttled(600),
  "web-page": (c: Context) => c.html(CHALLENGE_PAGE),
  challenge: (c: Context) => c.html(CHALLENGE_PAGE, 403),
  "odd-json": (c: Context) => c.json({ count: 12, next: null, previous: null, results: [] }),
  down: (c: Context) => c.text("Bad Gateway", 502),
} satisfies Record<string, (c: Context) => Response>;

export interface RebrickableStandIn {
  /** What the server takes as Rebrickable's address. */
  url: string;
  /** The account's lists. A list's id is its position, from 1. */
  lists: readonly SetList[];
  /** When each request came, in milliseconds. */
  requestTimes: number[];
  /** Answers `after` requests well, and then `times` requests with the fault. */
  fail(fault: keyof typeof FAULTS, when?: { after?: number; times?: number }): void;
  recover(): void;
  close(): Promise<void>;
}

/** Made-up sets. */
const SAMPLE_LISTS: readonly SetList[] = [
  {
    name: "On display",
    sets: [
      ["990101-1", "Harbour Crane", 1_284],
      ["990102-1", "Mountain Observatory", 2_310],
      ["990103-2", "Night Tram", 764],
    ],
  },
  {
    name: "Still boxed",
    sets: [
      ["990201-1", "Canal House", 1_877, 2],
      ["990202-1", "Desert Rover", 412],
    ],
  },
  { name: "Wanted", sets: [["990301-1", "Winter Funicular", 1_590]] },
];

function pageOf(c: Context, items: readonly unknown[]): Response {
  const page = Number(c.req.query("page") ?? 1);
  const size = Math.min(Number(c.req.query("page_size") ?? 100), 1_000);
  const results = items.slice((page - 1) * size, page * size);
  if (page > 1 && results.length === 0) return c.json({ detail: "Invalid page." }, 404);
  const link = (to: number): string => new URL(`?page=${to}&page_size=${size}`, c.req.url).href;
  const next = page * size < items.length ? link(page + 1) : null;
  return c.json({ count: items.length, next, previous: page > 1 ? link(page - 1) : null, results });
}

function listItem(listId: number, [setNumber, name, parts, quantity = 1]: SetLine): object {
  const set = {
    set_num: setNumber,
    name,
    year: 2024,
    theme_id: 1,
    num_parts: parts,
    set_img_url: null,
    set_url: `https://rebrickable.com/sets/${setNumber}/`,
    last_modified_dt: "2024-06-01T09:00:00.000000Z",
  };
  return { list_id: listId, quantity, include_spares: true, set };
}

function accountRoutes(lists: () => readonly SetList[]): Hono {
  const { apiKey, username, password, userToken } = REBRICKABLE_LOGIN;
  return new Hono()
    .use(async (c, next) =>
      c.req.header("authorization") === `key ${apiKey}`
        ? next()
        : c.json({ detail: "Invalid token." }, 401),
    )
    .post("/_token/", async (c) => {
      const form = await c.req.parseBody();
      return form.username === username && form.password === password
        ? c.json({ user_token: userToken })
        : c.json({ detail: "Invalid credentials" }, 403);
    })
    .use("/:token/*", async (c, next) =>
      c.req.param("token") === userToken ? next() : c.json({ detail: "Invalid user token" }, 403),
    )
    .get("/:token/setlists/", (c) =>
      pageOf(
        c,
        lists().map(({ name, sets }, index) => ({
          id: index + 1,
          name,
          is_buildable: true,
          num_sets: sets.length,
        })),
      ),
    )
    .get("/:token/setlists/:id/sets/", (c) => {
      const id = Number(c.req.param("id"));
      const items = lists()[id - 1]?.sets.map((line) => listItem(id, line));
      return items ? pageOf(c, items) : c.json({ detail: "Not found." }, 404);
    });
}

/** The part of Rebrickable's API v3 that Studshelf reads, on a free loopback port. */
export async function startRebrickable({
  lists = SAMPLE_LISTS,
}: {
  lists?: readonly SetList[];
} = {}): Promise<RebrickableStandIn> {
  let outage: { fault: keyof typeof FAULTS; after: number; times: number } | undefined;

  const app = new Hono()
    .use(async (c, next) => {
      standIn.requestTimes.push(Date.now());
      if (!outage || outage.after-- > 0 || outage.times-- <= 0) return next();
      return FAULTS[outage.fault](c);
    })
    .route(
      "/api/v3/users",
      accountRoutes(() => standIn.lists),
    );

  const server = serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 }) as Server;
  await once(server, "listening");

  const standIn: RebrickableStandIn = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/api/v3/`,
    lists,
    requestTimes: [],
    fail(fault, { after = 0, times = Number.POSITIVE_INFINITY } = {}) {
      outage = { fault, after, times };
    },
    recover() {
      outage = undefined;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
  return standIn;
}
