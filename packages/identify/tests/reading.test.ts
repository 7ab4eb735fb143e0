import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { createIdentifier } from "../src";
import { boxOf, catalogOf, confidentIdsBy, madeUpSet } from "./catalog";
import { drawBarcode, drawPlain } from "./pictures";

const crane = madeUpSet("mould-king", "93107", "Harbour Crane", {
  pieces: 1840,
  ean: "2000000093109",
});
const tram = madeUpSet("cada", "C97012W", "Hill Tram", { ean: "412345678903" });
const identifier = createIdentifier(catalogOf([crane, tram]));
afterAll(() => identifier.close());

const confidentIds = confidentIdsBy(identifier);

test.each([0, 20, 90, 180, 270])("reads a box turned by %i°", async (degrees) => {
  const turned = await sharp(await boxOf(crane))
    .rotate(degrees)
    .toBuffer();
  const photo = sharp(turned).resize(1000, 1000, { fit: "inside" }).toBuffer();
  expect(await confidentIds(photo)).toEqual([crane.id]);
});

test("reads a box that fills a small part of the picture", async () => {
  const input = await sharp(await boxOf(tram))
    .resize(260)
    .toBuffer();
  const photo = drawPlain(1024, 768).composite([{ input }]).jpeg().toBuffer();
  expect(await confidentIds(photo)).toEqual([tram.id]);
});

test("reads a grey PNG with transparency", async () => {
  const photo = sharp(await boxOf(tram))
    .toColourspace("b-w")
    .ensureAlpha(0.9)
    .png()
    .toBuffer();
  expect(await confidentIds(photo)).toEqual([tram.id]);
});

test("knows a set by its EAN or its UPC alone", async () => {
  expect(await confidentIds(drawBarcode(crane.ean, "EAN13"))).toEqual([crane.id]);
  expect(await confidentIds(drawBarcode(tram.ean, "UPCA"))).toEqual([tram.id]);
});
