import { addSets } from "../dev/testing/entries";
import { expect, test } from "./support/test";

test("Acceptance check 6: Totals", async ({ phone }) => {
  await phone.tap("Add");
  await phone.enterByHand("COBI", {
    "Set number": "T1",
    Pieces: "500",
    Quantity: "2",
    Price: "30.00",
  });
  await phone.tap("Save and add another");
  await expect(phone.field("Set number")).toHaveValue("");
  await phone.fill({ "Set number": "T2", Pieces: "1,000", Price: "49.99" });
  await phone.tap("Save");
  await phone.tab("Stats");
  await phone.shows({
    Pieces: "2,000",
    Sets: "3",
    Spending: "€109.99",
    "Estimated value": "€109.99",
  });
  await phone.inspect("stats-one-brand");
});

test("Acceptance check 12: Badge", async ({ newPhone, user }) => {
  await addSets(user, ...Array(9).fill({}));
  const phone = await newPhone(user);
  await phone.tab("Stats");
  await expect(phone.button("Ten Sets. Locked, 9 of 10")).toBeVisible();

  await phone.toggleConnection();
  await phone.tab("Collection");
  await phone.tap("Add set");
  await phone.enterByHand("COBI", { "Set number": "T10" });
  await phone.tap("Save");
  await phone.sees("Badge earned");
  await phone.inspect("celebration");
  await phone.afterSync(() => phone.toggleConnection());

  const today = new Date().toLocaleDateString("en-GB", { dateStyle: "medium" });
  for (const device of [phone, await newPhone(user)]) {
    await device.tab("Stats");
    await expect(device.button(`Ten Sets. Earned ${today}`)).toBeVisible();
  }
});

test("totals say what they leave out, and the charts lead into Collection", async ({
  newPhone,
  user,
}) => {
  await addSets(
    user,
    { name: "Euro", price: "50" },
    { name: "Krone", price: "600", currency: "DKK", brandId: "lego" },
    { name: "Unknown", pieces: 0, status: "built" },
  );
  const phone = await newPhone(user);
  await phone.tab("Stats");
  await expect(phone.figure("Spending")).toContainText(
    /€50\.00and DKK\s600\.00 \(1\sset\)\s1 set without a price/,
  );
  await expect(phone.figure("Pieces")).toContainText("1 set without a count");

  for (const [legend, row] of [
    ["LEGO: 33%", "Krone"],
    ["Built: 1 set", "Unknown"],
  ]) {
    await phone.tab("Stats");
    await phone.tap(legend);
    await expect.poll(() => phone.rowsInOrder()).toEqual([row]);
  }
});
