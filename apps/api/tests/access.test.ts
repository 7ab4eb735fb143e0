import { readFileSync } from "node:fs";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { parse } from "yaml";
import { daysFromNow } from "../../../dev/samples/catalog";
import { addSets, addWishes, newSet, stamp } from "../../../dev/testing/entries";
import { picture, request, upload, useWorld } from "./support";

const world = useWorld();

const { paths, components } = parse(
  readFileSync(new URL("../../../openapi.yaml", import.meta.url), "utf8"),
);
const routes = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    name: `${method} ${path}`,
    method,
    path,
    operation,
  })),
);

// Written out here, so that a new route is held to needing a token unless someone says otherwise.
const OPEN = /^(get \/health|\w+ \/auth\/(code|signup|signin|reset|providers|\{provider\}\/\w+))$/;
const FOR_CURATORS =
  /^(get \/submissions\/pending|post \/submissions\/\{id\}\/\w+|post \/catalog\/\{id\}\/withdraw)$/;

const SECRET = "Owner's own";
const theirs = {};

const everythingOf = async ({ api }) => ({
  account: await api.account(),
  lists: await Promise.all(
    [api.pullOwned, api.pullWishlist, api.alerts, api.submissions].map(
      async (read) => (await read({ query: {} })).items,
    ),
  ),
});

beforeAll(async () => {
  const owner = await world.signUp({ displayName: SECRET });
  const photoPath = await upload(owner, "set");
  const [setId] = await addSets(owner, { name: SECRET, photoPath });
  const [wishId] = await addWishes(owner, { name: SECRET, retireDate: daysFromNow(5) });
  await owner.api.checkAlerts({ body: { today: daysFromNow(0) } });
  const submission = await owner.api.submit({
    body: { kind: "new", payload: { brandId: "cada", setNumber: "1", name: SECRET } },
  });
  Object.assign(theirs, {
    owner,
    photoPath,
    setId,
    wishId,
    submission,
    before: await everythingOf(owner),
  });
});

/** A request that names the owner's things wherever the route takes an id or a path. */
async function aimedAtOwner({ method, path, operation }, token) {
  const { owner, photoPath, setId, wishId, submission } = theirs;
  const filled = path
    .replace("{id}", path.startsWith("/profiles") ? owner.user.id : submission.id)
    .replace("/media/{file}", photoPath)
    .replace("{provider}", "google");
  const form = new FormData();
  for (const [name, value] of Object.entries({
    kind: "set",
    targetId: setId,
    file: new Blob([await picture().png().toBuffer()]),
  }))
    form.set(name, value);
  const json = {
    changes: [setId, wishId].map((id) => ({ id, updatedAt: stamp(), deleted: true })),
    wishItemIds: [wishId],
    avatarPath: photoPath,
    today: daysFromNow(0),
    id: submission.id,
    kind: "new",
    payload: { brandId: "cada", setNumber: "1", name: "Meddling" },
    reason: "Meddling",
  };
  const body =
    operation.requestBody && (operation.requestBody.content["application/json"] ? json : form);
  return request(world, method, `${filled}?q=owner`, { token, body });
}

test.each(routes)("$name needs a token, unless it is one of the open routes", async (route) => {
  for (const token of [undefined, "made-up"]) {
    expect((await aimedAtOwner(route, token)).status === 401).toBe(!OPEN.test(route.name));
  }
});

test.each(routes)(
  "$name gives another user nothing of the owner's, and no curator's rights",
  async (route) => {
    const reply = await aimedAtOwner(route, (await world.signUp()).token);
    expect(reply.status === 403).toBe(FOR_CURATORS.test(route.name));
    expect(reply.headers.get("content-type")).not.toBe("image/jpeg");
    expect(await reply.text()).not.toContain(SECRET);
    expect(await everythingOf(theirs.owner)).toEqual(theirs.before);
  },
);

const PLAUSIBLE = {
  ...newSet().fields,
  email: "fuzz@example.com",
  password: "long enough",
  code: "123456",
  displayName: "Fuzzer",
  q: "castle",
  brand: "lego",
  number: "10305",
  today: "2027-01-01",
  kind: "new",
  page: 1,
  provider: "apple",
  text: "Some longer feedback",
  reason: "Because",
  what: "photo",
};
const ODD = [
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "%",
  "'",
  "../..",
  "-1",
  "0000-00-00",
  "0001-01-01",
  "9999-12-31T23:59:59-23:00",
  "1e400",
  "__proto__",
  "ﷺ".repeat(90),
  "x".repeat(3000),
  -1,
  0,
  1.5,
  2 ** 31,
  1e308,
  true,
  null,
  [],
  {},
  [null],
];
const odd = fc.oneof(fc.constantFrom(...ODD), fc.jsonValue({ maxDepth: 2 }));

/** Mostly fitting values, so that an odd one gets past the checks of its neighbours. */
function nearly(schema, name) {
  const { properties, anyOf } = components.schemas[schema.$ref?.split("/").pop()] ?? schema;
  const fitting = {
    id: fc.uuid(),
    updatedAt: fc.constant(stamp()),
    changes:
      name === "changes" &&
      fc.array(nearly({ anyOf: [{ $ref: "OwnedSetChange" }, { $ref: "WishChange" }] })),
  }[name];
  const shaped = anyOf
    ? fc.oneof(...anyOf.map((one) => nearly(one, name)))
    : properties &&
      fc.record(
        Object.fromEntries(
          Object.entries(properties).map(([key, value]) => [key, nearly(value, key)]),
        ),
      );
  return fc.oneof({ weight: 4, arbitrary: fitting ?? shaped ?? fc.constant(PLAUSIBLE[name]) }, odd);
}

test.each(routes)(
  "$name answers no malformed request with a 500",
  async ({ method, path, operation }) => {
    const { token } = await world.signUpCurator();
    const [type, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
    const parameters = nearly({
      properties: Object.fromEntries((operation.parameters ?? []).map(({ name }) => [name, {}])),
    });
    const asText = (values) =>
      Object.entries(Object(values))
        .slice(0, 9)
        .map(([name, value]) => [
          name,
          typeof value === "string" ? value : (JSON.stringify(value) ?? ""),
        ]);

    for (const [given, values, garbled] of fc.sample(
      fc.tuple(parameters, content ? nearly(content.schema) : fc.constant(), fc.nat(9)),
      40,
    )) {
      const query = new URLSearchParams(asText(given));
      const url = `${path.replace(/\{(\w+)\}/, (_, name) => encodeURIComponent(query.get(name)))}?${query}`;
      const form = new FormData();
      for (const [name, value] of asText(values)) form.set(name, value);
      const whole = type === "application/json" ? JSON.stringify(values) : form;
      const sent = garbled
        ? { body: whole }
        : { body: '{"cut', headers: { "Content-Type": `${type}; boundary=x` } };
      const reply = await request(world, method, url, { token, ...(content && sent) });
      expect(reply.status, `${url.slice(0, 300)} ${JSON.stringify(values)}`).not.toBe(500);
      await reply.arrayBuffer();
    }
  },
);
