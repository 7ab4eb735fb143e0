import sharp from "sharp";
import { drawBox } from "../dev/samples/box-art";
import { addSets } from "../dev/testing/entries";
import { expect, test } from "./support/test";

const BOAT = { brandId: "cobi", setNumber: "74213", name: "Harbour Pilot Boat", pieces: 812 };

test("with the camera denied, a large photo from the library finds its set", async ({
  newPhone,
  user,
  world,
}) => {
  await world.addCatalogSet(BOAT);
  await addSets(user, BOAT);
  const box = await drawBox({ ...BOAT, brandName: "COBI" });
  // Loads the models, which on a busy test machine can outlast the app's patience.
  await world.backend.parts.identifier.identify(box);
  const photo = await sharp(box).resize(3000).toBuffer();

  const phone = await newPhone(user, { permissions: [] });
  await phone.tap("Identify from a photo");
  await phone.sees("Camera access is off");
  await phone.upload("Choose from library", "box.jpg", photo);
  await phone.tap("None of these");
  await expect(phone.role("radio", "Number")).toBeChecked();

  await phone.choose("Identify");
  await phone.sees("Camera access is off");
  await phone.upload("Choose from library", "box.jpg", photo);
  await expect(phone.row(BOAT.name)).toContainText(/\d\d%Owned ×1/);
  await phone.inspect("candidates");
  await phone.row(BOAT.name).click();
  await expect(phone.field("Pieces")).toHaveValue("812");
});

test("a camera picture of no set falls back to the number lookup", async ({ newPhone, user }) => {
  const phone = await newPhone(user, { permissions: ["camera"] });
  await phone.tap("Identify from a photo", "Take photo");
  await phone.sees("No confident match");
  await expect(phone.button("Look up")).toBeVisible();
  await phone.inspect("no-match");
});

test("with the library denied too, Settings is offered", async ({ newPhone, user }) => {
  const phone = await newPhone(user, { permissions: [] });
  await phone.page.evaluate('sessionStorage.setItem("deny-library", "yes")');
  await phone.tap("Identify from a photo");
  await phone.sees("Camera access is off");
  await phone.tap("Choose from library");
  await phone.inspect("library-denied");
  const opened = phone.page
    .waitForEvent("dialog")
    .then((dialog) => dialog.dismiss().then(() => dialog.message()));
  await phone.tap("Open Settings");
  expect(await opened).toContain("Settings");
});
