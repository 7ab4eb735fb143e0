import { describe, expect, test } from "vitest";
import { each, plan, planColumn } from "./helpers";

const readOne = async (header, cell, options) =>
  (await planColumn(header, [cell], options)).owned[0];
const answering = (spelling) => ({ spellings: new Map([[2, spelling]]) });

test.each([
  ["8.388", 8388],
  ["8,388", 8388],
  ["8 388", 8388],
  ["8'388", 8388],
  ["8388.0", 8388],
  ["1.000", 1000],
  ["8,388.00", 8388],
  ["850 pcs", 850],
  ["ca. 850", 850],
  ["n/a", 0],
  ["", 0],
])("pieces %j are %i", async (cell, pieces) => {
  expect(await readOne("pieces", cell)).toMatchObject({ pieces });
});

test.each([
  ["Built", "built"],
  ["aufgebaut", "built"],
  ["Built (one tile short)", "built"],
  ["WIP", "in_progress"],
  ["In-Progress", "in_progress"],
  ["half built", "in_progress"],
  ["sealed", "backlog"],
  ["Not built", "backlog"],
  ["MISB", "backlog"],
  ["nicht gebaut", "backlog"],
])("the status %j is %s", async (cell, status) => {
  const other = status === "built" ? "backlog" : "built";
  expect(await readOne("status", cell, { status: other })).toMatchObject({ status });
});

describe("prices", () => {
  test.each([
    ["1.174,50 €", "1174.50", "EUR"],
    ["174.99€", "174.99", "EUR"],
    ["$1,174.50", "1174.50", "USD"],
    ["1\u00A0174,5 zł", "1174.50", "PLN"],
    ["CHF 1'174.50", "1174.50", "CHF"],
    ["Rs. 1,24,999", "124999.00", "INR"],
    ["49,99", "49.99", "SEK"],
    ["49,-", "49.00", "SEK"],
    ["600 kr.", "600.00", "SEK"],
    ["$.99", "0.99", "USD"],
    ["49.98999999999", "49.99", "SEK"],
    ["0", "0.00", "SEK"],
    ["7,990E+01", "79.90", "SEK"],
    ["Gift", "0.00", "SEK"],
    ["$", null, "USD"],
    ["", null, "SEK"],
  ])("for a user in SEK, %j is %s %s", async (cell, price, currency) => {
    expect(await readOne("price", cell, { currency: "SEK" })).toMatchObject({ price, currency });
  });

  test("a dollar sign is the dollar of the row, the header or the user", async () => {
    expect(await readOne("price;currency", "$5;NZD", { currency: "CAD" })).toMatchObject({
      currency: "NZD",
    });
    expect(await readOne("price (AUD)", "$5", { currency: "CAD" })).toMatchObject({
      currency: "AUD",
    });
    expect(await readOne("price", "$5", { currency: "CAD" })).toMatchObject({ currency: "CAD" });
  });

  test("one price proves the decimal mark for its whole column", async () => {
    expect(each((await planColumn("price", ["1.174", "49,99"])).owned, "price")).toEqual([
      "1174.00",
      "49.99",
    ]);
    expect(each((await planColumn("price", ["1.174", "49.99"])).owned, "price")).toEqual([
      "1.174",
      "49.99",
    ]);
  });

  test("a column that does not prove its decimal mark is asked about", async () => {
    expect((await planColumn("price", ["1.174", "60"])).obstacle).toMatch(
      /“price”.*decimal mark.*“1.174”/,
    );
    expect(await planColumn("price", ["1.174", "60"], answering("comma"))).toMatchObject({
      owned: [{ price: "1174.00" }, { price: "60.00" }],
      obstacle: undefined,
    });
  });

  test("a decimal comma that cuts a price in two is an error, not a lower price", async () => {
    const { errors } = await plan(["brand,set_number,price", "LEGO,90001,49,99"]);
    expect(errors).toEqual([{ row: 1, message: expect.stringContaining("decimal comma") }]);
  });
});

describe("dates", () => {
  test.each([
    "2023-03-14",
    "2023/3/14",
    "20230314",
    "14.03.2023",
    "14.3.23",
    "14/03/2023",
    "3/14/2023",
    "3/14/23 11:30 PM",
    "14-Mar-23",
    "March 14th, 2023",
    "14. März 2023",
    "mardi 14 mars 2023",
    "14 de março de 2023",
    "2023年3月14日",
    "44999",
    "2023-03-14T23:30:00-08:00",
  ])("%s is 14 March 2023", async (cell) => {
    expect(await readOne("purchase_date", cell)).toMatchObject({ purchaseDate: "2023-03-14" });
  });

  test.each([
    ["31/01/2024", "2024-02-01"],
    ["01/31/2024", "2024-01-02"],
  ])("%s proves the order for its whole column", async (proof, day) => {
    const { owned, questions } = await planColumn("purchase_date", ["01/02/2024", proof]);
    expect([owned[0].purchaseDate, questions]).toEqual([day, []]);
  });

  test.each([[["01/02/2024", "03/04/2024"]], [["01/02/2024", "31/01/2024", "01/31/2024"]]])(
    "%j is asked about",
    async (cells) => {
      const asked = await planColumn("purchase_date", cells);
      expect(asked.obstacle).toContain("Is “01/02/2024” 1 February 2024 or 2 January 2024?");
      const { owned, obstacle } = await planColumn("purchase_date", cells, answering("monthFirst"));
      expect([owned[0].purchaseDate, obstacle]).toEqual(["2024-01-02", undefined]);
    },
  );

  test.each(["2019", "March 2021", "Christmas 2020"])(
    "%s invents no day, and is kept in the notes",
    async (cell) => {
      expect(await readOne("purchase_date", cell)).toMatchObject({
        purchaseDate: null,
        notes: `Purchase date: ${cell}`,
      });
    },
  );
});

test.each([
  ["pieces", "many", "Pieces “many”: Use a whole number"],
  ["pieces", "12.5", "Pieces “12.5”: Use a whole number"],
  ["quantity", "0", "Quantity “0”: Enter a quantity from 1 to 99"],
  ["quantity", "100", "Quantity “100”: Enter a quantity from 1 to 99"],
  ["price", "-5", "Price paid “-5”: Use an amount such as 49.99"],
  ["price", "1.2.3", "Price paid “1.2.3”: Use an amount such as 49.99"],
  ["price;currency", "€5;USD", "Price paid “€5”: The row's currency says USD"],
  ["currency", "beans", "Currency “beans”: Use a code such as EUR or USD"],
  ["purchase_date", "2023-02-30", "Purchase date “2023-02-30”: There is no such date"],
])("%s %j skips the row", async (header, cell, message) => {
  expect(await planColumn(header, [cell])).toMatchObject({
    added: 0,
    errors: [{ row: 1, message }],
  });
});
