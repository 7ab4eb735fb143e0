import sharp from "sharp";
import { expect, test } from "vitest";
import { drawBox } from "../../../../dev/samples/box-art";
import { addSets, stamp } from "../../../../dev/testing/entries";
import { describeContract, failsWith, picture, request, upload } from "../support";

describeContract("Photos", (world) => {
  const fetchAs = ({ token }, path) => request(world, "get", path, { token });

  test("an upload is written anew: upright, scaled down, and without EXIF", async () => {
    const user = await world.signUp();
    const original = await picture(3000, 1500)
      .withExif({ IFD0: { Copyright: "At home" } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const path = await upload(user, "set", { file: new Blob([original]) });
    const stored = async (at) => sharp(await (await fetchAs(user, at)).arrayBuffer()).metadata();
    expect(await stored(path)).toMatchObject({ width: 512, height: 1024 });
    expect(await stored(path)).not.toHaveProperty("exif");
    expect(await stored(path.replace(".jpg", "-thumb.jpg"))).toMatchObject({ height: 256 });
  });

  test.each([
    ["text", async () => "hello", "not_an_image"],
    ["nothing", async () => "", "not_an_image"],
    [
      "a drawing that can hold scripts",
      async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      "not_an_image",
    ],
    [
      "half a photo",
      async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 900),
      "not_an_image",
    ],
    ["too many pixels", () => picture(8000, 7000).png().toBuffer(), "too_large"],
    ["too many bytes", async () => Buffer.alloc(11 * 2 ** 20), "too_large"],
  ])("%s is refused", async (_, content, code) => {
    await failsWith(
      upload(await world.signUp(), "avatar", { file: new Blob([await content()]) }),
      code,
    );
  });

  test("an own photo is for its owner, and an avatar for others only while the profile is public", async () => {
    const [user, other] = [await world.signUp(), await world.signUpCurator()];
    const [own, avatar] = [
      await upload(user, "set"),
      await upload(user, "avatar", { targetId: user.user.id }),
    ];
    const seen = () =>
      Promise.all([own, avatar].map(async (path) => (await fetchAs(other, path)).status));
    await addSets(other, { photoPath: own });
    await failsWith(other.api.updateAccount({ body: { avatarPath: avatar } }), "invalid");
    expect(await seen()).toEqual([404, 404]);
    await user.api.updateAccount({ body: { isPublic: true, showCollection: true } });
    expect(await seen()).toEqual([404, 200]);
  });

  test("a late upload finds its set, and never brings a deleted one back", async () => {
    const user = await world.signUp();
    const [kept, deleted] = await addSets(user, {}, {});
    await user.api.pushOwned({
      body: { changes: [{ id: deleted, updatedAt: stamp(), deleted: true }] },
    });
    const photoPath = await upload(user, "set", { targetId: kept });
    await failsWith(upload(user, "set", { targetId: deleted }), "not_found");
    expect((await user.api.pullOwned({ query: {} })).items).toMatchObject([
      { id: kept, photoPath },
    ]);
  });

  test("a box is identified", async () => {
    const set = await world.addCatalogSet({
      brandId: "cobi",
      setNumber: "74213",
      name: "Harbour Pilot Boat",
      pieces: 812,
    });
    const image = new Blob([await drawBox({ ...set, brandName: "COBI" })]);
    const { items } = await (await world.signUp()).api.identify({ form: { image } });
    expect(items[0]).toMatchObject({ catalogSetId: set.id, name: set.name });
  });
});
