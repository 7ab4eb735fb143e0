import { daysFromNow, retiringSample } from "../dev/samples/catalog";
import { addWishes } from "../dev/testing/entries";
import { expect, test } from "./support/test";

test("Acceptance check 7: Retiring-soon alert", async ({ phone, newPhone, user, world }) => {
  await world.addCatalogSet(retiringSample());
  await phone.tab("Wishlist");
  await phone.tap("Add wish");
  await phone.fill({ "Search the catalog": "sample clock" });
  await phone.tap(/^Sample Clock Tower/, "Save");
  await phone.sees("Retiring soon");

  for (let opened = 0; opened < 2; opened++) {
    await phone.afterSync(() => phone.page.reload());
    await phone.sees("Retiring soon", "Expected to retire in 30 days");
    await expect
      .poll(async () => (await user.api.alerts({ query: {} })).items)
      .toMatchObject([{ read: false }]);
  }

  await phone.tap("Alerts, 1 unread");
  await expect(phone.role("img", "Unread")).toHaveCount(1);
  await phone.tap(/^Sample Clock Tower/);
  await expect(phone.field("Target price")).toBeVisible();
  await expect((await newPhone(user)).button("Alerts")).toBeVisible();
});

test("only a wish that is about to retire alerts, and its alert goes with it", async ({
  newPhone,
  user,
}) => {
  await addWishes(
    user,
    { name: "Today", retireDate: daysFromNow(0) },
    { name: "Yesterday", retireDate: daysFromNow(-1), priority: 1 },
    { name: "Undated", priority: 3 },
  );
  const phone = await newPhone(user);
  const rows = expect.poll(() => phone.rowsInOrder());
  await phone.tab("Wishlist");
  await rows.toEqual(["Yesterday", "Today", "Undated"]);
  await expect(phone.row("Yesterday")).toContainText("Retired");
  await phone.tap(/^Sort/, "Retirement");
  await rows.toEqual(["Today", "Undated", "Yesterday"]);
  await expect(phone.button("Alerts, 1 unread")).toBeVisible();

  await phone.tap(/^Today/, "Delete", "Delete", "Alerts");
  await phone.sees("No alerts");
});

test("Got it moves a wish as one action, can be cancelled or undone, and two devices make one set", async ({
  newPhone,
  user,
}) => {
  await addWishes(user, { name: "Barn" });
  const phones = [await newPhone(user), await newPhone(user)];
  for (const phone of phones) {
    await phone.toggleConnection();
    await phone.tab("Wishlist");
  }
  await phones[0].tap("Got it: Barn", "Back", "Got it: Barn", "Save", "Undo");
  for (const phone of phones) {
    await phone.tap("Got it: Barn", "Save");
    await phone.sees("No wishes yet");
    await phone.afterSync(() => phone.toggleConnection());
  }
  expect((await user.api.pullOwned({ query: {} })).items).toMatchObject([
    { name: "Barn", quantity: 1 },
  ]);
  expect((await user.api.pullWishlist({ query: {} })).items).toEqual([]);
});

test("a wish is entered by hand offline, and shared without its price", async ({ phone }) => {
  await phone.toggleConnection();
  await phone.tab("Wishlist");
  await phone.tap("Add wish");
  await phone.enterByHand("CaDA", { "Set number": "T1", Name: "Tractor", "Target price": "89" });
  await phone.choose("1 High");
  await phone.pickDay("Expected to retire", daysFromNow(60));
  await phone.tap("Save");
  await phone.sees("Target €89.00", "1 High", "Expected to retire in 60 days");
  expect(String(await phone.share("Share the wishlist"))).toBe("My wishlist\n• CaDA T1 Tractor");

  await phone.tap("Add wish");
  await phone.enterByHand("CaDA", { "Set number": "t1" });
  await phone.sees("Tractor is already on your wishlist.");
  await phone.tap("Save", "Open that wish", "Got it", "Save", "Back");
  await phone.sees("No wishes yet");
});

test("adding a wanted set fulfils its wish", async ({ newPhone, user }) => {
  await addWishes(user, { setNumber: "T5" });
  const phone = await newPhone(user);
  await phone.tap("Add");
  await phone.enterByHand("COBI", { "Set number": "T5" });
  await phone.tap("Save");
  await phone.sees("Set T5 moved from your wishlist", "Undo");
  await phone.tab("Wishlist");
  await phone.sees("No wishes yet");
});
