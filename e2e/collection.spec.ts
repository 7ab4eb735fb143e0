import { drawCastle } from "../dev/samples/castle-picture";
import { addSets } from "../dev/testing/entries";
import { expect, test } from "./support/test";

test("Acceptance check 1: New account, empty app", async ({ newPhone, world }) => {
  const phone = await newPhone();
  await phone.tap("Create an account");
  await phone.fill({
    "Display name": "First Timer",
    "E-mail": "first@example.com",
    Password: "long enough",
  });
  await phone.pick("Currency", "GBP");
  await phone.tap("Send code");
  await phone.sees("Check your e-mail");
  await phone.fill({ Code: world.mail.codeFor("first@example.com") });
  await phone.tap("Create account");

  await phone.sees("No sets yet", "Add", "Import");
  await phone.tab("Stats");
  await phone.shows({ Pieces: "0", Spending: "£0.00" });
});

test("Acceptance check 2: Featured brand search", async ({ phone, newPhone, user, world }) => {
  await world.addCatalogSet(
    { brandId: "mould-king", setNumber: "22006", name: "Himeji Castle" },
    await drawCastle(1),
  );
  // Four taps in all: Add, the brand, the result and Save.
  await phone.tap("Add");
  await phone.choose("Mould King");
  await phone.fill({ "Search the catalog": "castle" });
  await phone.row("Himeji Castle").click();
  await expect(phone.field("Name")).toHaveValue("Himeji Castle");
  await expect(phone.field("Pieces")).toHaveValue("3086");
  await phone.seesPhotoOf("Himeji Castle");
  await phone.tap("Save");
  await expect(phone.row("Himeji Castle")).toContainText(/Mould King · 22006 · 3,086\spcsBacklog/);

  await phone.hasSentEverything();
  await world.restart();
  await phone.page.reload();
  for (const device of [phone, await newPhone(user)])
    await expect(device.row("Himeji Castle")).toBeVisible();
});

test("Acceptance check 3: Unknown set number", async ({ phone, user }) => {
  await phone.tap("Add");
  await phone.lookUp("Sluban", "ZZ999");
  await phone.sees("Not in the catalog yet");
  await expect(phone.field("Set number")).toHaveValue("ZZ999");
  await phone.tap("Submit to catalog");
  await phone.fill({ Name: "Mystery Machine" });
  await phone.tap("Send for review");
  await phone.sees("Sent for review");
  await phone.tap("Save");

  await expect(phone.row("Mystery Machine")).toBeVisible();
  expect((await user.api.submissions()).items).toMatchObject([
    {
      status: "pending",
      payload: { brandId: "sluban", setNumber: "ZZ999", name: "Mystery Machine" },
    },
  ]);
});

test("a lookup that times out opens the form, prefilled", async ({ phone }) => {
  await phone.page.route(/catalog\/lookup/, () => {});
  await phone.tap("Add");
  await phone.lookUp("LEGO", "10305");
  await phone.sees("The catalog didn't answer");
  await phone.tap("Save");
  await expect(phone.row("Lion Knights' Castle")).toBeVisible();
});

test("the form shows errors beside its fields, and asks before typing is lost", async ({
  phone,
}) => {
  await phone.tap("Add", "Enter by hand");
  await phone.fill({
    "Set number": "10 305",
    Pieces: "many",
    Quantity: "100",
    Price: "1,299",
    Notes: "x".repeat(1001),
  });
  await phone.tap("Save");
  await expect(phone.role("alert")).toHaveText([
    /Choose a brand/,
    /letters, digits and hyphens/,
    /whole number/,
    /1 to 99/,
    /thousands mark/,
    /at most 1000/,
  ]);
  await phone.tap("Back", "Keep editing");
  await expect(phone.field("Pieces")).toHaveValue("many");
  await phone.tap("Back", "Discard");
  await phone.sees("Find your set");
});

test("adding the same set again asks the duplicate question", async ({ newPhone, user }) => {
  await addSets(user, { brandId: "lego", setNumber: "T259", name: "Station" });
  const phone = await newPhone(user);
  for (const answer of ["Increase quantity to 2", "Add a separate entry"]) {
    await phone.tap("Add set");
    await phone.enterByHand("LEGO", { "Set number": "t259-1", Name: "Station" });
    await phone.tap("Save", answer);
  }
  await expect.poll(() => phone.rowsInOrder()).toEqual(["Station", "Station×2"]);
});

test("a set is edited, and deleted only after a confirmation, with Undo", async ({
  newPhone,
  user,
}) => {
  await addSets(user, { name: "Mill" });
  const phone = await newPhone(user);
  await phone.tap(/^Mill/, "Edit");
  await phone.fill({ Price: "49,99", Notes: "<b>Bag 9</b>" });
  await phone.tap("Save");
  await phone.shows({ Paid: "€49.99" });
  await phone.sees("<b>Bag 9</b>");

  await phone.tap("Edit", "Delete", "Cancel", "Delete", "Delete");
  await phone.sees("No sets yet");
  await phone.tap("Undo", /^Mill/);
  await phone.sees("<b>Bag 9</b>");
});

test("a double tap does not answer the confirmation that it opens", async ({ newPhone, user }) => {
  await addSets(user, { name: "Mill" });
  const phone = await newPhone(user, { reducedMotion: "reduce" });
  await phone.tap("Select", "Select all");
  await phone.button("Delete").dblclick();
  await phone.tap("Cancel", "Done");
  await expect(phone.row("Mill")).toBeVisible();
});

test("correcting a catalog set's number takes the other set's facts", async ({
  newPhone,
  user,
}) => {
  await addSets(user, { brandId: "lego", setNumber: "21060", name: "", pieces: 0 });
  const phone = await newPhone(user);
  await phone.tap(/^Himeji Castle/, "Edit");
  await phone.fill({ "Set number": "10305" });
  await phone.tap("Save", "Back");
  await expect(phone.row("Lion Knights' Castle")).toContainText("4,515");
});

test("a purchase date is the same day in Los Angeles and in Berlin", async ({ newPhone, user }) => {
  await addSets(user, { name: "Mill", purchaseDate: "2022-02-14" });
  for (const timezoneId of ["America/Los_Angeles", "Europe/Berlin"]) {
    const phone = await newPhone(user, { timezoneId });
    await phone.tap(/^Mill/, "Edit", "Purchase date: 14 Feb 2022", "Done", "One more", "Save");
    await phone.sees("14 Feb 2022");
    await phone.tap("Back");
    await phone.hasSentEverything();
  }
  expect((await user.api.pullOwned({ query: {} })).items).toMatchObject([
    { purchaseDate: "2022-02-14", quantity: 3 },
  ]);
});

test("the collection is sorted, filtered and searched", async ({ newPhone, user }) => {
  await addSets(
    user,
    { name: "Wagon 10", pieces: 300, status: "built" },
    { name: "Église", pieces: 100, brandId: "lumibricks" },
    { name: "Wagon 2", pieces: 200 },
  );
  const phone = await newPhone(user);
  const rows = expect.poll(() => phone.rowsInOrder());
  await rows.toEqual(["Wagon 2", "Église", "Wagon 10"]);
  await phone.tap(/^Sort/, "Name, A to Z");
  await rows.toEqual(["Église", "Wagon 2", "Wagon 10"]);
  await phone.tap(/^Sort/, "Pieces, most first", /^Brand/, /^COBI/);
  await rows.toEqual(["Wagon 10", "Wagon 2"]);
  await phone.choose("Backlog");
  await rows.toEqual(["Wagon 2"]);
  await phone.fill({ "Search your sets": "funwhole eglis" });
  await phone.tap("Clear filters");
  await rows.toEqual(["Église"]);
});

test("many sets are changed at once, only among those shown, with Undo and without dates", async ({
  newPhone,
  user,
}) => {
  await addSets(user, { name: "One" }, { name: "Two" }, { name: "Hidden", status: "in_progress" });
  const phone = await newPhone(user);
  await phone.choose("Backlog");
  await phone.tap("Select", "Select all", "Delete", "Delete", "Undo");
  await phone.tap("Select", "Select all", "Status", "Built");
  await phone.sees("2 sets moved to Built");
  await phone.hasSentEverything();
  const { items } = await user.api.pullOwned({ query: {} });
  expect(items.map(({ status, builtOn }) => [status, builtOn]).sort()).toEqual([
    ["built", null],
    ["built", null],
    ["in_progress", null],
  ]);
});
