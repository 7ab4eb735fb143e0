import { once } from "node:events";
import {
  Failure,
  type RebrickableAccess,
  type RebrickableList,
  type RebrickableLogin,
  type RebrickableRow,
  rebrickableContract,
} from "@studshelf/core";
import { z } from "zod";

export interface Rebrickable {
  lists(login: RebrickableLogin): Promise<{ items: RebrickableList[]; userToken: string }>;
  sets(
    request: RebrickableAccess & { listId: number; page: number },
  ): Promise<{ items: RebrickableRow[]; total: number; more: boolean }>;
}

/** Rebrickable bans an address that ignores its rate limit, so all users share one pace. */
interface Pace {
  turn(): Promise<void>;
  pause(seconds: number): Promise<void>;
}

interface Call<Reply> {
  path: string;
  apiKey: string;
  form?: Record<string, string>;
  reply: z.ZodType<Reply>;
  /** What to tell the user when the key is good and the rest is refused. */
  refusal: string;
  deadline: AbortSignal;
}

const PAGE_SIZE = 1_000;
const MAX_LIST_PAGES = 10;
const TRIES = 3;
const USUAL_PAUSE_SECONDS = 5;
const LONGEST_WAIT_SECONDS = 20;
const LONGEST_PAUSE_SECONDS = 3_600;
/** Ends a call while the app is still waiting, so that it hears why. */
const DEADLINE_MS = rebrickableContract.rebrickableSets.patienceMs - 10_000;

const WRONG_KEY = "Rebrickable did not accept that API key. Copy it again from its settings.";
const WRONG_PASSWORD = "Rebrickable did not accept that username and password.";
const WRONG_TOKEN = "Rebrickable did not accept that user token.";
const NO_SUCH_LIST = "Rebrickable did not accept the user token, or that list is gone.";
const UNREACHABLE = "Rebrickable could not be reached. Try again later.";
const BUSY = "Rebrickable is limiting requests just now. Try again in a few minutes.";
const ODD_REPLY = "Rebrickable sent something other than your sets. Try again later.";

const pageOf = <Item>(
  item: z.ZodType<Item>,
): z.ZodType<{ count: number; next: string | null; results: Item[] }> =>
  z
    .object({ count: z.int(), next: z.string().nullable(), results: z.array(item) })
    .refine(({ count, results }) => results.length > 0 || count === 0);

const tokenReply = z.object({ user_token: z.string().regex(/^[\w-]{1,200}$/) });
const listsReply = pageOf(z.object({ id: z.int(), name: z.string(), num_sets: z.int() }));
const setsReply = pageOf(
  z.object({
    quantity: z.int(),
    set: z.object({ set_num: z.string(), name: z.string(), num_parts: z.int().nullable() }),
  }),
);

/** The reply's text ends "available in 2 seconds."; `Retry-After` is not promised. */
function secondsToWait(response: Response, body: string): number {
  const asked = response.headers.get("retry-after") ?? /in (\d+) seconds?/.exec(body)?.[1];
  return Math.min(Math.max(Number(asked) || USUAL_PAUSE_SECONDS, 1), LONGEST_PAUSE_SECONDS);
}

function readReply<Reply>(status: number, body: string, call: Call<Reply>): Reply {
  // A web page is Cloudflare's challenge, whatever its status: the login is not at fault.
  const isPage = body.trimStart().startsWith("<");
  if (!isPage && status === 401) throw new Failure("source_refused", WRONG_KEY);
  if (!isPage && [400, 403, 404].includes(status))
    throw new Failure("source_refused", call.refusal);
  if (status >= 500) throw new Failure("source_failed", UNREACHABLE);
  try {
    return call.reply.parse(status === 200 && JSON.parse(body));
  } catch {
    throw new Failure("source_failed", ODD_REPLY);
  }
}

export function createRebrickable({ baseUrl, pace }: { baseUrl: string; pace: Pace }): Rebrickable {
  async function awaitTurn(deadline: AbortSignal): Promise<void> {
    if (!deadline.aborted) await Promise.race([pace.turn(), once(deadline, "abort")]);
    if (deadline.aborted) throw new Failure("source_failed", BUSY);
  }

  async function send(call: Call<unknown>): Promise<{ response: Response; body: string }> {
    try {
      const response = await fetch(`${baseUrl.replace(/\/$/, "")}/${call.path}`, {
        method: call.form ? "POST" : "GET",
        headers: { Authorization: `key ${call.apiKey}`, Accept: "application/json" },
        body: call.form && new URLSearchParams(call.form),
        redirect: "manual",
        signal: call.deadline,
      });
      return { response, body: await response.text() };
    } catch {
      // The cause is dropped on purpose: it may hold the URL, and the URL holds the user's token.
      throw new Failure("source_failed", UNREACHABLE);
    }
  }

  async function request<Reply>(call: Call<Reply>): Promise<Reply> {
    for (let tried = 0; tried < TRIES; tried++) {
      await awaitTurn(call.deadline);
      const { response, body } = await send(call);
      if (response.status !== 429) return readReply(response.status, body, call);
      const seconds = secondsToWait(response, body);
      await pace.pause(seconds);
      if (seconds > LONGEST_WAIT_SECONDS) break;
    }
    throw new Failure("source_failed", BUSY);
  }

  async function tokenOf(login: RebrickableLogin, deadline: AbortSignal): Promise<string> {
    if ("userToken" in login) return login.userToken;
    const { apiKey, ...form } = login;
    const call = { path: "users/_token/", reply: tokenReply, refusal: WRONG_PASSWORD };
    return (await request({ ...call, apiKey, form, deadline })).user_token;
  }

  return {
    async lists(login) {
      const deadline = AbortSignal.timeout(DEADLINE_MS);
      const userToken = await tokenOf(login, deadline);
      const items: RebrickableList[] = [];
      for (let page = 1; page <= MAX_LIST_PAGES; page++) {
        const { results, next } = await request({
          path: `users/${userToken}/setlists/?page=${page}&page_size=${PAGE_SIZE}`,
          apiKey: login.apiKey,
          reply: listsReply,
          refusal: WRONG_TOKEN,
          deadline,
        });
        items.push(...results.map(({ id, name, num_sets }) => ({ id, name, sets: num_sets })));
        if (!next) return { items, userToken };
      }
      throw new Failure("source_failed", ODD_REPLY);
    },

    async sets({ apiKey, userToken, listId, page }) {
      const { results, count, next } = await request({
        path: `users/${userToken}/setlists/${listId}/sets/?page=${page}&page_size=${PAGE_SIZE}`,
        apiKey,
        reply: setsReply,
        refusal: NO_SUCH_LIST,
        deadline: AbortSignal.timeout(DEADLINE_MS),
      });
      const items = results.map(({ quantity, set }) => ({
        brand: "LEGO",
        set_number: set.set_num,
        name: set.name,
        pieces: String(set.num_parts ?? ""),
        quantity: String(quantity),
      }));
      return { items, total: count, more: next !== null };
    },
  };
}
