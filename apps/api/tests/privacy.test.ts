import { readdir } from "node:fs/promises";
import { expect, test } from "vitest";
import { daysFromNow } from "../../../dev/samples/catalog";
import { REBRICKABLE_LOGIN } from "../../../dev/stand-ins/rebrickable";
import { addSets, addWishes, stamp } from "../../../dev/testing/entries";
import { providerLogin } from "../../../dev/testing/provider-login";
import { connect } from "../src/db/connection";
import { mediaFolder } from "../src/gateways/media-files";
import { tidy } from "../src/jobs/tidy";
import { failsWith, request, upload, useWorld } from "./support";

const world = useWorld();

/** Every row of every table, the job queue's too, as text. */
async function wholeDatabase() {
  const tables = await world.sql(`
    select query_to_xml(format('select * from %I.%I', schemaname, tablename), true, false, '')
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  return JSON.stringify(tables);
}

const mediaFiles = async () => (await readdir(world.env.MEDIA_DIR, { recursive: true })).join();
const nameOf = (path) => path.slice("/media/".length, -".jpg".length);
const foundIn = (text, values) => values.filter((value) => text.includes(value));

test("no private value is in a public reply or in the log", async () => {
  const [user, visitor] = [await world.signUp({ currency: "NOK" }), await world.signUp()];
  await user.api.updateAccount({ body: { isPublic: true, showCollection: true } });
  const planted = {
    price: "7351.19",
    currency: "DKK",
    purchaseDate: "2001-02-03",
    startedOn: "2002-03-04",
    builtOn: "2003-04-05",
    addedAt: "2004-05-06T00:00:00.000Z",
    notes: "planted-notes",
    location: "planted-location",
    tags: ["planted-tag"],
    photoPath: await upload(user, "set"),
  };
  const wish = {
    setNumber: "PLANTED-WISH",
    name: "planted-wish",
    targetPrice: "8462.20",
    notes: "planted-wish-notes",
    retireDate: "2005-06-07",
  };
  await addSets(user, { brandId: "lego", setNumber: "10305", ...planted });
  await addWishes(user, wish);
  await user.api.rebrickableLists({ body: { ...REBRICKABLE_LOGIN, userToken: undefined } });

  // A failing statement quotes its row, which must not reach the log either.
  await world.sql("alter table owned_sets add constraint broken check (false) not valid");
  await failsWith(addSets(user, planted), "internal");
  await world.sql("alter table owned_sets drop constraint broken");

  const { id } = user.user;
  const paths = [
    "/community/stats",
    "/profiles?q=test",
    `/profiles/${id}`,
    `/profiles/${id}/sets?page=1`,
  ];
  const replies = await Promise.all(
    paths.map(async (path) => (await request(world, "get", path, { token: visitor.token })).text()),
  );
  const secrets = [
    user.token,
    user.password,
    REBRICKABLE_LOGIN.password,
    REBRICKABLE_LOGIN.apiKey,
    REBRICKABLE_LOGIN.userToken,
  ];
  const values = [
    ...Object.values(planted).flat(),
    ...Object.values(wish),
    user.email,
    "NOK",
    "estValue",
    ...secrets,
  ];

  expect(replies.map((reply) => reply.includes("10305"))).toEqual([true, false, true, true]);
  expect(world.logLines.join()).toContain("broken");
  expect(foundIn([...replies, ...world.logLines].join(), values)).toEqual([]);
  expect(foundIn(await wholeDatabase(), secrets)).toEqual([]);
});

test("codes are stored hashed and expire; sessions slide and expire", async () => {
  const { email, api, user } = await world.signUp();
  await world.guest.requestCode({ body: { email } });
  const code = world.mail.codeFor(email);
  const [stored] = await world.sql(
    "update mailed_codes set expires_at = expires_at - interval '10 minutes' returning code_hash",
  );
  expect(stored.code_hash).toMatch(/^\$argon2id/);
  await failsWith(world.guest.signIn({ body: { email, code } }), "wrong_code");

  const pass = (days) =>
    world.sql(
      `update sessions set expires_at = expires_at - interval '${days} days' where user_id = $1`,
      [user.id],
    );
  for (const days of [89, 89]) await pass(days).then(api.account);
  await failsWith(pass(91).then(api.account), "signed_out");
});

test("a deleted account leaves no row or file, across a restart, and Apple's token is revoked", async () => {
  const user = await world.signUpCurator();
  await world.guest.signIn({
    body: await providerLogin(world.url, "apple", { email: user.email }),
  });
  const refreshToken = world.identity.issuedRefreshTokens.at(-1);
  await user.api.updateAccount({ body: { displayName: "Soon Forgotten" } });
  const photos = [
    await upload(user, "submission"),
    await upload(user, "set"),
    await upload(user, "avatar", { targetId: user.user.id }),
  ];
  const ids = [
    ...(await addSets(user, { notes: "forget-notes", photoPath: photos[1] })),
    ...(await addWishes(user, { retireDate: daysFromNow(3) })),
  ];
  await user.api.pushOwned({
    body: { changes: [{ id: crypto.randomUUID(), updatedAt: stamp(), deleted: true }] },
  });
  await user.api.checkAlerts({ body: { today: daysFromNow(0) } });
  await user.api.sendFeedback({ body: { text: "forget-feedback" } });
  await world.guest.requestCode({ body: { email: user.email } });
  const { id } = await user.api.submit({
    body: {
      kind: "new",
      photoPath: photos[0],
      payload: { brandId: "cada", setNumber: "STAYS", name: "Stays" },
    },
  });
  await user.api.approve({ params: { id }, body: {} });

  const traces = [
    user.user.id,
    user.email,
    "Soon Forgotten",
    "forget-notes",
    "forget-feedback",
    refreshToken,
    id,
    ...ids,
    ...photos.map(nameOf),
  ];
  const remaining = async () => foundIn((await wholeDatabase()) + (await mediaFiles()), traces);
  expect(await remaining()).toEqual(traces);

  // Marked, as the route does, but with the process gone before any job could run.
  await world.backend.parts.stores.accounts.markDeleted(user.user);
  await world.restart();
  await expect.poll(remaining).toEqual([]);
  expect(world.identity.revokedTokens).toEqual([refreshToken]);
  const { api } = await world.signUp();
  expect(await mediaFiles()).toContain(
    nameOf((await api.lookUpSet({ query: { brand: "cada", number: "STAYS" } })).imagePath),
  );
});

test("the route starts the removal at once", async () => {
  const { api, user } = await world.signUp();
  await api.deleteAccount();
  await expect.poll(() => world.sql("select from users where id = $1", [user.id])).toEqual([]);
});

test("tidying removes old photos that nothing shows, and no others", async () => {
  const user = await world.signUp();
  const photos = [
    await upload(user, "set"),
    await upload(user, "set"),
    await upload(user, "avatar", { targetId: user.user.id }),
  ];
  await addSets(user, { photoPath: photos[1] });
  await world.sql("update media set created_at = now() - interval '8 days'");
  photos.push(await upload(user, "set"));

  const { db, pool } = connect(world.env.DATABASE_URL);
  await tidy(db, mediaFolder(world.env.MEDIA_DIR)).finally(() => pool.end());
  expect(foundIn(await mediaFiles(), photos.map(nameOf))).toEqual(photos.slice(1).map(nameOf));
});
