import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createIdentifier, createPhotoDescriber } from "../src";
import { boxOf, catalogOf, confidentIdsBy, madeUpSet } from "./catalog";
import { drawModel, drawPlain } from "./pictures";

const log = [];
const identifier = createIdentifier(catalogOf(log));
const confidentIds = confidentIdsBy(identifier);
const describer = createPhotoDescriber();

async function addPictured(setNumber, photo) {
  const photoFeatures = await describer.describe(await photo);
  log.push(madeUpSet("cobi", setNumber, "Heap", { photoFeatures }));
}

beforeAll(() => Promise.all([1, 2, 3].map((seed) => addPictured(`9000${seed}`, drawModel(seed)))));
afterAll(() => Promise.all([identifier.close(), describer.close()]));

test.each([
  ["shrunk and saved again", (photo) => photo.resize(360).jpeg({ quality: 60 })],
  ["turned", (photo) => photo.rotate(90)],
  ["in part", (photo) => photo.extract({ left: 100, top: 250, width: 330, height: 300 })],
  [
    "askew and in dim light",
    (photo) => photo.affine([0.8, 0.1, -0.08, 0.9], { background: "tan" }).linear(0.7, 10),
  ],
])("knows a catalog photo %s", async (_, change) => {
  expect(await confidentIds(change(sharp(await drawModel(2))).toBuffer())).toEqual(["cobi/90002"]);
});

test("does not know another model of the same colours, until its photo is added", async () => {
  expect(await confidentIds(drawModel(4))).toEqual([]);
  await addPictured("90004", drawModel(4));
  expect(await confidentIds(drawModel(4))).toEqual(["cobi/90004"]);
});

test("features that were stored in format 1 still match their photo", async () => {
  const photoFeatures = await readFile(new URL("features-1.bin", import.meta.url));
  log.push(madeUpSet("cobi", "90006", "Heap", { photoFeatures }));
  const turned = sharp(await drawModel(6))
    .rotate(90)
    .toBuffer();
  expect(await confidentIds(turned)).toEqual(["cobi/90006"]);
});

test("knows a copy of a photo that has next to no detail", async () => {
  const plate = drawPlain(120, 90, "green").extend({ left: 20, top: 20, background: "white" });
  const photo = await plate.jpeg().toBuffer();
  await addPictured("90005", photo);
  const [first] = await identifier.identify(await sharp(photo).resize(100).toBuffer());
  expect(first.catalogSetId).toBe("cobi/90005");
});

test("forgets a photo that was replaced, also by a blank one", async () => {
  await addPictured("90003", drawPlain(1, 1, "white").jpeg().toBuffer());
  expect(await confidentIds(drawModel(3))).toEqual([]);
});

test.each([
  ["90010", "90018"],
  ["9010", "9018"],
])("does not take the catalog's photo of box %s for the lookalike box %s", async (known, other) => {
  const set = madeUpSet("cobi", known, "Heap", { pieces: 300 });
  await addPictured(known, boxOf(set));
  const lookalike = boxOf(set, { setNumber: other, name: "Pile", pieces: 310 });
  expect(await confidentIds(lookalike)).toEqual([]);
  log.push({ ...set, withdrawn: true });
});
