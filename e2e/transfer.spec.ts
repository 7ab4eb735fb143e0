import { readFileSync } from "node:fs";
import { REBRICKABLE_LOGIN } from "../dev/stand-ins/rebrickable";
import { addSets, addWishes } from "../dev/testing/entries";
import { expect, test } from "./support/test";

const sample = (name) => readFileSync(new URL(`../dev/samples/${name}`, import.meta.url));

async function chooseFile(phone, name, content = sample(name)) {
  await phone.tap("Profile", "Import");
  await phone.upload("Choose a file", name, content);
}

/** What the server holds of a list, without what an import makes anew. */
async function synced(pull) {
  const { items } = await pull({ query: {} });
  return items
    .map(({ id, updatedAt, stamps, ...fields }) => fields)
    .sort((a, b) => a.setNumber.localeCompare(b.setNumber));
}

async function stock(user) {
  await addSets(
    user,
    { name: "Harbour Crane", quantity: 3, price: "79.90", purchaseDate: "2022-02-14" },
    {
      name: "=Night Tram",
      status: "built",
      notes: 'Bag 9, the "roof"\nis short 🧱',
      tags: ["town", "lit"],
    },
  );
  await addWishes(user, { name: "Clock Tower", priority: 1, retireDate: "2031-12-31" });
  return { owned: await synced(user.api.pullOwned), wishlist: await synced(user.api.pullWishlist) };
}

test("Acceptance check 8: CSV import", async ({ phone }) => {
  await phone.tap("Import");
  await phone.sees("Bring your list as it is");
  await phone.upload("Choose a file", "four-sets.csv", sample("four-sets.csv"));
  await phone.sees("Columns");
  await phone.tap("Preview");
  await phone.sees("Corner Bookshop", "Row 4: Unknown brand “Acme Blox”");
  await phone.inspect("import-preview");
  await phone.tap("Import 3 rows");
  await phone.sees("3 added, 1 skipped", "Row 4: Unknown brand “Acme Blox”");
  await phone.inspect("import-result");
  await phone.tap("View collection");
  await expect(phone.row("Steam Locomotive")).toContainText("Backlog");
});

test("Acceptance check 9: Export and re-import", async ({ newPhone, user }) => {
  const { owned } = await stock(user);
  const phone = await newPhone(user);
  await phone.tap("Profile", "Export");
  await phone.sees("4 sets", "1 wish");
  await phone.passesAxe();
  const csv = await phone.share("Export CSV");

  await phone.tap("Back", "Back", "Select", "Select all", "Delete");
  await phone.role("dialog").getByRole("button", { name: "Delete" }).click();
  await expect.poll(() => synced(user.api.pullOwned)).toEqual([]);

  await chooseFile(phone, "studshelf.csv", csv);
  await phone.tap("Preview", "Import 2 rows");
  await phone.sees("2 added, 1 skipped");
  await phone.tap("View collection");
  await expect(phone.row("Harbour Crane")).toContainText("×3");
  await expect.poll(() => synced(user.api.pullOwned)).toEqual(owned);
});

test("a JSON export moves sets and wishes to another account", async ({
  newPhone,
  user,
  world,
}) => {
  const { owned, wishlist } = await stock(user);
  const first = await newPhone(user);
  await first.tap("Profile", "Export");
  await first.choose("JSON");
  const json = await first.share("Export JSON");

  const other = await world.signUp();
  const second = await newPhone(other);
  await chooseFile(second, "studshelf.json", json);
  await second.tap("Import 3 rows");
  await expect.poll(() => synced(other.api.pullOwned)).toEqual(owned);
  await expect.poll(() => synced(other.api.pullWishlist)).toEqual(wishlist);
});

test("a home-made sheet waits for its date order, and can keep a spare column", async ({
  phone,
  user,
}) => {
  await chooseFile(phone, "home-made.csv");
  await phone.tap("Preview");
  await phone.sees("Answer the question above.");
  await expect(phone.button("Import")).toBeDisabled();
  await phone.passesAxe();
  await phone.choose("4 March 2025");
  await phone.role("switch", /^Add left-out columns to the notes/).click();
  await phone.tap("Import 4 rows");
  await expect
    .poll(() => synced(user.api.pullOwned))
    .toMatchObject([
      {
        pieces: 4020,
        status: "built",
        price: "174.50",
        purchaseDate: "2025-03-04",
        notes: "Theme: Machines",
      },
      { brandId: "lumibricks", status: "in_progress", purchaseDate: "2025-01-12" },
      { price: "0.00", purchaseDate: null },
    ]);
  await expect.poll(() => synced(user.api.pullWishlist)).toMatchObject([{ name: "Clock Tower" }]);
});

test("the user changes the columns, and picks a brand, a status and a currency", async ({
  phone,
  user,
}) => {
  await chooseFile(phone, "odd.csv", "Code,Box,Damage\n123456,990021,35");
  await phone.tap(/^Box/, "Set number", /^Damage/, "Price paid", "Preview");
  await phone.sees(/no brand column/);
  await phone.pick("Brand", "COBI");
  await phone.tap(/^Status/, "Built");
  await phone.pick("Currency", "DKK");
  await phone.tap("Import 1 row");
  await expect
    .poll(() => synced(user.api.pullOwned))
    .toMatchObject([
      { brandId: "cobi", setNumber: "990021", status: "built", price: "35.00", currency: "DKK" },
    ]);
});

test("an unknown brand can go to Other, and the import can be undone", async ({ phone, user }) => {
  await chooseFile(phone, "four-sets.csv");
  await phone.tap("Preview");
  await phone.pick("Acme Blox", "Other");
  await phone.tap("Import 4 rows");
  await expect
    .poll(async () => (await synced(user.api.pullOwned))[3])
    .toMatchObject({ brandId: "other", notes: "Brand: Acme Blox" });
  await phone.tap("Undo import");
  await phone.sees("Import undone");
  await expect.poll(() => synced(user.api.pullOwned)).toEqual([]);
});

test("import and export work offline, and a second import adds nothing", async ({
  phone,
  user,
}) => {
  await phone.toggleConnection();
  await chooseFile(phone, "four-sets.csv");
  await phone.tap("Preview", "Import 3 rows", "View collection", "Profile", "Export");
  const csv = await phone.share("Export CSV");
  expect(csv.toString()).toContain("Lumibricks,990002,Corner Bookshop,1980,backlog,2,99.99,EUR");
  expect(await synced(user.api.pullOwned)).toEqual([]);

  await phone.tap("Back", "Import");
  await phone.upload("Choose a file", "studshelf.csv", csv);
  await phone.tap("Preview");
  await phone.sees("You have this already", "There is nothing to add.");
  await phone.toggleConnection();
  await expect.poll(() => synced(user.api.pullOwned)).toHaveLength(3);
});

test("a refused file gets its cause, and errors past the preview are listed", async ({ phone }) => {
  const rows = (count) => `brand,set_number\n${"COBI,990031\n".repeat(count)}`;
  await chooseFile(phone, "long.csv", rows(5_001));
  await phone.sees(/more than 5,000 rows/);
  await phone.passesAxe();
  await phone.upload("Choose a file", "shorter.csv", `${rows(4_999)}COBI,12 34`);
  await phone.tap("Preview", "Show 1 error");
  await phone.sees(/^Row 5000: Set number “12 34”/);
  await phone.passesAxe();
  await phone.tap("Back");
  await expect(phone.button("Import 4,999 rows")).toBeEnabled();
});

test.describe("from Rebrickable", () => {
  const { apiKey, username, password, userToken } = REBRICKABLE_LOGIN;

  test.beforeEach(({ phone }) => phone.tap("Import", "From Rebrickable"));
  test.afterEach(({ world }) => world.rebrickable.recover());

  test("each list goes where the user sends it", async ({ phone, user }) => {
    await phone.fill({
      "API key": apiKey,
      "Rebrickable username": username,
      "Rebrickable password": password,
    });
    await phone.tap("Find my lists");
    await phone.tap(/^Still boxed/, "Skip", "Read 4 sets", "Import 4 rows");
    await phone.sees("4 added, 0 skipped");
    await expect
      .poll(() => synced(user.api.pullOwned))
      .toMatchObject(
        ["990101", "990102", "990103-2"].map((setNumber) => ({
          brandId: "lego",
          setNumber,
          status: "built",
        })),
      );
    await expect
      .poll(() => synced(user.api.pullWishlist))
      .toMatchObject([{ name: "Winter Funicular" }]);
  });

  test("a refusal or an outage names its cause and adds nothing", async ({ phone, world }) => {
    await phone.choose("User token");
    await phone.tap("Find my lists");
    await phone.sees("Paste the user token as Rebrickable shows it");
    await phone.fill({ "API key": "wrong-key", "User token": userToken });
    await phone.tap("Find my lists");
    await phone.sees(/did not accept that API key/);

    await phone.fill({ "API key": apiKey });
    world.rebrickable.fail("web-page", { after: 2 });
    await phone.tap("Find my lists", "Read 6 sets");
    await phone.sees(/something other than your sets.*Nothing was added/);
    await phone.passesAxe();
    await phone.open();
    await phone.sees("No sets yet");
  });

  test("it is disabled offline, with a note", async ({ phone }) => {
    await phone.toggleConnection();
    await phone.sees("You're offline", /^Rebrickable needs a connection/);
    await expect(phone.button("Find my lists")).toBeDisabled();
  });
});
