import { drawCastle } from "../dev/samples/castle-picture";
import { daysFromNow } from "../dev/samples/catalog";
import { addSets, addWishes } from "../dev/testing/entries";
import { expect, test } from "./support/test";

test("in the shop: do I have this?", async ({ newPhone, user }) => {
  await addSets(user, { brandId: "mould-king", setNumber: "22006", name: "", quantity: 2 });
  await addWishes(user, { brandId: "lego", setNumber: "21060", name: "" });
  const phone = await newPhone(user);
  await phone.toggleConnection();
  await phone.fill({ "Search your sets": "himeji" });
  await expect(phone.row("Himeji Castle")).toContainText([/Mould King.*Backlog/, /LEGO.*Wanted/]);

  await phone.toggleConnection();
  await phone.fill({ "Search your sets": "lion knights" });
  await phone.tap("Search the catalog");
  await expect(phone.row("Lion Knights' Castle")).toBeVisible();
  await phone.fill({ "Search the catalog": "himeji" });
  await phone.sees("Owned ×2", "Wanted");

  await phone.lookUp("CaDA", "61042");
  await phone.tap(/C61042W/);
  await expect(phone.field("Name")).not.toHaveValue("");
  await phone.choose("Built");
  await phone.tap("Save and add another");
  await expect(phone.button("Look up")).toBeVisible();
  await phone.fill({ "Set number": "T2" });
  await phone.tap("Look up", "Save");
  await expect(phone.row("Set T2")).toContainText(/CaDA.*Built/);
});

test("at home: one copy is built while the other stays sealed, with its own photo", async ({
  newPhone,
  user,
}) => {
  await addSets(user, { name: "Mill", quantity: 2, price: "30", purchaseDate: daysFromNow(0) });
  const phone = await newPhone(user);
  await phone.toggleConnection();
  await phone.tap(/^Mill/);
  await phone.choose("In progress");
  await phone.tap("Start one copy");
  await phone.sees("Started", "1 more copy");
  await phone.choose("Built");
  await phone.sees("Finished");
  await phone.tap("Edit", /^More details/, /^Add a photo/);
  await phone.upload("Choose from library", "mill.png", await drawCastle(4));
  await phone.sees("Change photo");
  await phone.pickDay("Started on", daysFromNow(-2));
  await phone.tap("Save");
  await phone.sees("3 days");

  await phone.page.reload();
  await phone.seesPhotoOf("Mill");
  await phone.afterReply(/\/media\/\w+\.jpg/, () => phone.toggleConnection());
  await phone.tap(/^Submit your photo/, "Send for review");
  await expect
    .poll(async () => (await user.api.submissions()).items)
    .toMatchObject([{ photoPath: expect.any(String) }]);

  await phone.sees("Finished");
  await phone.tap("Back");
  await phone.tab("Stats");
  await phone.shows({ Sets: "2", Pieces: "200", Spending: "€60.00" });
  await phone.sees("€60.00 spent · 1 set built", "€0.300 a piece");
});

test("at home: locations and tags are set for many, suggested, searched and filtered", async ({
  newPhone,
  user,
}) => {
  await addSets(
    user,
    { name: "Mill", location: "Attic, box 4", tags: ["rainy day"] },
    { name: "Barn" },
    { name: "Crane" },
  );
  const phone = await newPhone(user);
  const rows = expect.poll(() => phone.rowsInOrder());
  await phone.tap("Select");
  await phone.role("checkbox", /^Barn/).click();
  await phone.tap("Location", "Attic, box 4", "Set location");
  await phone.fill({ "Search your sets": "attic" });
  await rows.toEqual(["Barn", "Mill"]);

  await phone.tap("Select", "Select all", "Tags", "Add a tag");
  await phone.fill({ Tag: "to sell" });
  await phone.tap(
    "Add tag",
    "Clear search",
    /^Crane/,
    "Edit",
    /^More details/,
    "rainy day",
    "Save",
  );
  await phone.sees("Tags", "Added");
  await phone.tap("Back", /^Tag:/, /^rainy day/);
  await rows.toEqual(["Crane", "Mill"]);
  await phone.tap(/^Tag:/, /^to sell/, /^Location:/, /^Attic/);
  await rows.toEqual(["Barn", "Mill"]);
});
