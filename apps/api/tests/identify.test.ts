import { readdir } from "node:fs/promises";
import { CONFIDENT_SCORE } from "@studshelf/core";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { drawBox } from "../../../dev/samples/box-art";
import type { TestUser } from "../../../dev/testing/collector";
import { startWorld, type World } from "../../../dev/testing/world";
import { drawModel, drawPlain } from "../../../packages/identify/tests/pictures";

const CRANE = { brandId: "mould-king", setNumber: "93107", name: "Harbour Crane", pieces: 1840 };
const craneBox = await drawBox({ ...CRANE, brandName: "Mould King" });

let world: World;
let curator: TestUser;

beforeAll(async () => {
  world = await startWorld();
  curator = await world.signUpCurator();
});
afterAll(() => world.close());

async function confidentMatches(image) {
  const { items } = await curator.api.identify({ form: { image: new Blob([image]) } });
  return items.filter(({ confidence }) => confidence >= CONFIDENT_SCORE);
}

function post(image, token = curator.token) {
  const body = new FormData();
  if (image) body.append("image", new Blob([image]));
  const headers = { authorization: `Bearer ${token}` };
  return fetch(`${world.url}/identify`, { method: "POST", headers, body });
}

test("identifies a set as soon as it is in the catalog, and keeps no photo", async () => {
  const { items } = await (await post(craneBox)).json();
  expect(items).not.toContainEqual(expect.objectContaining(CRANE));

  const { id } = await world.addCatalogSet(CRANE);
  expect(await confidentMatches(craneBox)).toMatchObject([{ ...CRANE, catalogSetId: id }]);
  expect(await readdir(world.env.MEDIA_DIR)).toEqual([]);
});

test("matches a catalog photo until a curator withdraws it", async () => {
  const photo = await drawModel(1);
  const { id, imagePath } = await world.addCatalogSet(
    { brandId: "cobi", setNumber: "90001", name: "Heap" },
    photo,
  );
  const snapshot = await sharp(photo).resize(500).toBuffer();
  expect(await confidentMatches(snapshot)).toMatchObject([{ catalogSetId: id, imagePath }]);

  await curator.api.withdraw({ params: { id }, body: { what: "photo" } });
  expect(await confidentMatches(snapshot)).toEqual([]);
});

test.each([
  [401, "signed_out", () => post(craneBox, "no-token")],
  [400, "invalid", () => post(undefined)],
  [413, "too_large", async () => post(await drawPlain(1025, 600).jpeg().toBuffer())],
  [415, "not_an_image", () => post("no picture")],
])("refuses with %i %s", async (status, code, send) => {
  const response = await send();
  expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
});

test("answers 503 when the queue is full, and serves other routes meanwhile", async () => {
  const catalog = world.backend.parts.stores.identify;
  let letGo = () => {};
  vi.spyOn(catalog, "brands").mockReturnValueOnce(
    new Promise((resolve) => {
      letGo = () => resolve([]);
    }),
  );
  const requests = Array.from({ length: 7 }, () => post(craneBox));
  const refusal = await Promise.race(requests);
  expect([refusal.status, refusal.headers.get("retry-after")]).toEqual([503, "5"]);
  expect(await curator.api.account()).toMatchObject({ isCurator: true });

  letGo();
  expect((await Promise.all(requests)).filter(({ ok }) => ok)).toHaveLength(6);
});
