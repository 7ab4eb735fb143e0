import { addSets, addWishes } from "../dev/testing/entries";
import { expect, test } from "./support/test";

test.beforeEach(({ user }) => addSets(user, { name: "Mill" }));

async function buildOffline(phone) {
  await phone.toggleConnection();
  await phone.tap(/^Mill/);
  await phone.choose("Built");
  await phone.tap("Back");
  await expect(phone.button("Offline · 1 edit waiting")).toBeVisible();
}

const statusOnServer = async ({ api }) => (await api.pullOwned({ query: {} })).items[0].status;

test("Acceptance check 10: Offline edit", async ({ phone, newPhone, user }) => {
  const second = await newPhone(user);
  await phone.page.context().setOffline(true);
  await phone.tap(/^Mill/);
  await phone.choose("In progress");
  await phone.tap("Back");
  await expect(phone.button("Offline · 1 edit waiting")).toBeVisible();
  expect(await statusOnServer(user)).toBe("backlog");

  await phone.page.context().setOffline(false);
  await phone.hasSentEverything();
  await second.returnToApp();
  await expect(second.row("Mill")).toContainText("In progress");
});

test("a restart while offline keeps the session, the sets and the waiting edits", async ({
  phone,
  user,
}) => {
  await buildOffline(phone);
  await phone.page.reload();
  await expect(phone.row("Mill")).toContainText("Built");
  await phone.tap("Add set");
  await phone.enterByHand("LEGO", { "Set number": "10305" });
  await phone.tap("Save");
  await expect(phone.row("Set 10305")).toBeVisible();
  await expect(phone.button("Offline · 2 edits waiting")).toBeVisible();

  await phone.toggleConnection();
  await expect(phone.row("Lion Knights' Castle")).toContainText("4,515");
  expect((await user.api.pullOwned({ query: {} })).items).toHaveLength(2);
});

test("a 401 keeps the queue for its own account, and another account never sees it", async ({
  phone,
  user,
  world,
}) => {
  const other = await world.signUp();
  await buildOffline(phone);
  await world.sql(
    "delete from sessions where user_id = $1 and token_hash <> encode(sha256($2), 'hex')",
    [user.user.id, user.token],
  );
  await phone.toggleConnection();
  await phone.sees("Please sign in again");

  await phone.signIn(other);
  await phone.sees("No sets yet");
  await phone.tap("Profile", "Sign out", "Sign out");
  expect((await other.api.pullOwned({ query: {} })).items).toEqual([]);
  expect(await statusOnServer(user)).toBe("backlog");

  await phone.signIn(user);
  expect(await statusOnServer(user)).toBe("built");
});

test("signing out warns of waiting edits, and then wipes the device", async ({ phone, user }) => {
  await buildOffline(phone);
  await phone.tap("Profile", "Sign out");
  await phone.sees(/^1 edit waiting\. Signing out erases/);
  await phone.tap("Sign out and erase");
  await phone.sees("Signing in needs a connection.");
  await phone.toggleConnection();
  await phone.signIn(user);
  await expect(phone.row("Mill")).toContainText("Backlog");
});

test("a refused set is listed, keeps its wish, and can be corrected", async ({
  newPhone,
  user,
}) => {
  await addWishes(user, { name: "Barn" });
  const phone = await newPhone(user);
  await phone.page.route(/owned-sets$/, (route) =>
    route.continue({ postData: route.request().postData().replace("cobi", "unheard-of") }),
  );
  await phone.tab("Wishlist");
  await phone.tap("Got it: Barn", "Save");
  await expect(phone.button("1 edit refused")).toBeVisible();
  await expect(phone.row("Barn")).toBeVisible();

  await phone.tap("1 edit refused");
  await phone.sees(/brand is not known/);
  await phone.inspect("refused");
  await phone.tap("Correct");
  await phone.pick("Brand", "Other");
  await phone.tap("Save");
  await phone.sees("All edits sent");
  expect((await user.api.pullOwned({ query: {} })).items).toMatchObject([
    { name: "Mill" },
    { name: "Barn", brandId: "other" },
  ]);
});

test("a failed write is shown, and the form keeps what was typed", async ({ phone }) => {
  await phone.tap(/^Mill/, "Edit");
  await phone.fill({ Notes: "Worth keeping" });
  await phone.page.evaluate("IDBObjectStore.prototype.put = null");
  await phone.tap("Save");
  await expect(phone.role("alert")).toContainText("could not be saved on this phone");
  await expect(phone.field("Notes")).toHaveValue("Worth keeping");
});
