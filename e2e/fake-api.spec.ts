import { expect, test } from "./support/test";

test.use({ api: "fake" });

test("on the fake API, an edit waits out a failure and is then sent by itself", async ({
  phone,
  user,
  world,
}) => {
  const switchTo = (mode) => fetch(`${world.url}/fake/${mode}`, { method: "POST" });
  await phone.tap("Add");
  await phone.fill({ "Search the catalog": "10-200" });
  await phone.tap(/^Castle Gate/);
  await switchTo("fail");
  await phone.tap("Save", "1 edit waiting");
  await phone.sees("Sync didn't finish");

  await switchTo("normal");
  await phone.sees("All edits sent");
  expect((await user.api.pullOwned({ query: {} })).items).toMatchObject([{ catalogSetId: "c1" }]);
});
