import { mkdir, rm, writeFile } from "node:fs/promises";
import { adding } from "@studshelf/offline";
import pg from "pg";
import { afterAll, beforeAll, expect, test } from "vitest";
import { type MailCatcher, startMailCatcher } from "../../../dev/stand-ins/mail-catcher";
import { signUp } from "../../../dev/testing/collector";
import { MemoryStorage, openDevice } from "../../../dev/testing/device";
import { addSets, newSet } from "../../../dev/testing/entries";
import { type ApiProcess, spawnApi } from "../../../dev/testing/processes";
import { createScratch, type Scratch } from "../../../dev/testing/scratch";
import { failsWith, picture, request } from "./support";

let scratch: Scratch;
let mail: MailCatcher;
let api: ApiProcess;
let behindProxy: ApiProcess;

const start = (more) => spawnApi({ ...scratch.env, SMTP_URL: mail.url, ...more });
const newUser = () => signUp(api.url, mail);
const setsOf = async (user) => (await user.api.pullOwned({ query: {} })).items;

async function startAgain() {
  api = await start({ PORT: new URL(api.url).port });
}

/** Starts a push, and does `meanwhile` while its transaction is stuck halfway. */
async function midBatch(push, meanwhile) {
  const blocker = new pg.Client(scratch.env.DATABASE_URL).on("error", () => {});
  await blocker.connect();
  await blocker.query("begin; lock owned_sets in share mode");
  const outcome = Promise.allSettled([push()]);
  const stuck =
    "select from pg_stat_activity where wait_event = 'relation' and datname = current_database()";
  await expect.poll(() => scratch.sql(stuck)).toHaveLength(1);
  await meanwhile();
  await blocker.end();
  return (await outcome)[0];
}

// Both start at once on an empty database, so they race to migrate it.
beforeAll(async () => {
  [scratch, mail] = await Promise.all([createScratch(), startMailCatcher()]);
  [api, behindProxy] = await Promise.all([start(), start({ TRUSTED_PROXIES: "loopback" })]);
});

afterAll(async () => {
  await Promise.all([api.stop(), behindProxy.stop(), mail.close()]);
  await scratch.remove();
});

test("two processes share sync, rate limits and jobs", async () => {
  const user = await newUser();
  const onBoth = (times, send) =>
    Promise.all(Array.from({ length: times }, (_, at) => send(at % 2 ? api : behindProxy)));
  await onBoth(20, (server) =>
    request(server, "post", "/owned-sets", { token: user.token, body: { changes: [newSet()] } }),
  );
  expect(await setsOf(user)).toHaveLength(20);
  expect((await user.api.badges()).items).toHaveLength(2);

  const guesses = await onBoth(14, (server) =>
    request(server, "post", "/auth/signin", { body: { email: user.email, password: "guess" } }),
  );
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4);

  await user.api.deleteAccount();
  await expect
    .poll(() => scratch.sql("select from users where id = $1", [user.user.id]))
    .toEqual([]);
});

test("a forwarded address counts only where the settings name a proxy", async () => {
  await newUser();
  await scratch.sql("update rate_limits set points = 1000 where key like 'codesPerAddress%'");
  const forwarded = {
    body: { email: "far@example.com" },
    headers: { "X-Forwarded-For": "203.0.113.7" },
  };
  const replies = await Promise.all(
    [api, behindProxy].map((server) => request(server, "post", "/auth/code", forwarded)),
  );
  await scratch.sql("delete from rate_limits");
  expect(replies.map(({ status }) => status)).toEqual([429, 202]);
});

test("a process killed in the middle of a batch keeps none of it, and the device sends it again", async () => {
  const user = await newUser();
  await addSets(user, {});
  const shelf = await openDevice(user);
  await shelf.save(Array.from({ length: 60 }, () => adding("owned", newSet().fields)));

  expect(
    await midBatch(
      () => shelf.sync("edits"),
      () => api.stop("SIGKILL"),
    ),
  ).toMatchObject({ reason: { code: "unavailable" } });
  await startAgain();
  expect([(await setsOf(user)).length, (await user.api.badges()).items.length]).toEqual([1, 1]);
  await shelf.sync("edits");
  expect(await setsOf(user)).toHaveLength(61);
});

test("SIGTERM finishes the requests under way", async () => {
  const user = await newUser();
  let exit: Promise<unknown>;
  const outcome = await midBatch(
    () => addSets(user, {}),
    async () => {
      exit = api.stop("SIGTERM");
      await expect.poll(() => request(api, "get", "/health").catch(() => "closed")).toBe("closed");
    },
  );
  expect([outcome.status, await exit]).toEqual(["fulfilled", 0]);
  await startAgain();
  expect(await setsOf(user)).toHaveLength(1);
});

test("cut database connections fail one request clearly, and the next succeeds", async () => {
  const user = await newUser();
  const cut =
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid() and query not like 'begin; lock%'";
  const { reason } = await midBatch(
    () => addSets(user, {}),
    () => scratch.sql(cut),
  );
  expect(reason).toMatchObject({
    code: "unavailable",
    message: expect.stringContaining("busy right now"),
  });
  await addSets(user, {});
  expect(await setsOf(user)).toHaveLength(1);
});

test("a dead mail server is reported, and costs the user none of their codes", async () => {
  await mail.close();
  for (let tries = 0; tries < 6; tries++) {
    await expect(signUp(api.url, mail, { email: "patient@example.com" })).rejects.toThrow(
      "could not be sent",
    );
  }
  mail = await startMailCatcher(undefined, Number(new URL(mail.url).port));
  expect((await signUp(api.url, mail, { email: "patient@example.com" })).token).toBeTruthy();
});

test("a media folder that cannot be written holds up only the photo, which outlasts a restart", async () => {
  const [user, storage, set] = [await newUser(), new MemoryStorage(), newSet()];
  const shelf = await openDevice(user, storage);
  await shelf.save([adding("owned", set.fields, set)]);
  await shelf.attachPhoto(
    "set",
    set.id,
    `data:;base64,${(await picture().jpeg().toBuffer()).toString("base64")}`,
  );

  const folder = scratch.env.MEDIA_DIR;
  await rm(folder, { recursive: true }).then(() =>
    writeFile(folder, "a file in the folder's place"),
  );
  await failsWith(shelf.sync("edits"), "unavailable");
  expect(await setsOf(user)).toMatchObject([{ photoPath: null }]);

  await rm(folder).then(() => mkdir(folder));
  await (await openDevice(user, storage)).sync("edits");
  expect(await setsOf(user)).toMatchObject([{ photoPath: expect.stringMatching(/^\/media/) }]);
});

test("missing settings are each named in a line", async () => {
  await expect(start({ SMTP_URL: "", MEDIA_DIR: "" })).rejects.toThrow(
    /^The setting SMTP_URL is missing\.\nThe setting MEDIA_DIR is missing\.\n$/,
  );
});

test("a provider without settings is not offered", async () => {
  expect(await (await request(api, "get", "/auth/providers")).json()).toEqual({ items: [] });
});
