import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { each, plan, read } from "./helpers";

const HEADER = [
  "brand",
  "set_number",
  "name",
  "pieces",
  "status",
  "quantity",
  "price",
  "currency",
  "purchase_date",
];
const ROWS = [
  ["LEGO", "90001", 'Mill, 12" tall', "8388", "built", "1", "1174.50", "EUR", "2023-12-26"],
  ["Mould King", "011", "Zoë's crane; red", "1719", "backlog", "2", "0", "USD", ""],
  ["COBI", "C-2540", "Tank", "", "in_progress", "1", "", "PLN", "2022-02-01"],
];

const rolesOf = async (lines) => (await read(lines.join("\n"))).suggestedMapping;

test("however a sheet is saved, it gives the same sets as the clean file", async () => {
  const clean = await plan(Papa.unparse([HEADER, ...ROWS]));
  expect(clean).toMatchObject({ added: 3, skipped: 0 });

  const habits = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t", "|", ", ", "; "),
    lineEnds: fc.array(fc.constantFrom("\n", "\r\n", "\r"), { minLength: 1, maxLength: 2 }),
    quotes: fc.boolean(),
    bom: fc.constantFrom("", "\uFEFF"),
    above: fc.subarray([["sep=;"], ["My bricks, all of them"], [], ["Exported", "2024-01-31"]]),
    between: fc.subarray([[], ["", "", ""], ["  "], ["Castles"]]),
    below: fc.subarray([["Total", "", "", "10107", "", "4"], ["", "", "", "", "", "4"], []]),
    respell: fc.constantFrom(
      String,
      (word) => word.toUpperCase(),
      (word) => word.replace("_", " "),
    ),
    padding: fc.constantFrom("", "  "),
    reshape: fc.constantFrom(
      (row) => row,
      (row) => [...row, "", ""],
      (row) => row.slice(0, row.findLastIndex(Boolean) + 1),
    ),
  });

  await fc.assert(
    fc.asyncProperty(
      habits,
      async ({ above, between, below, respell, reshape, padding, lineEnds, bom, ...dialect }) => {
        const body = ROWS.flatMap((row) => [
          reshape(row).map((cell) => padding + cell + padding),
          ...between,
        ]);
        const lines = [...above, HEADER.map(respell), ...body, ...below].map(
          (row, index) =>
            Papa.unparse([row], {
              ...dialect,
              quotes: (cell) => dialect.quotes || /[,;]/.test(cell),
            }) + lineEnds[index % lineEnds.length],
        );
        expect(await plan(bom + lines.join(""))).toMatchObject({
          owned: clean.owned,
          skipped: 0,
          obstacle: undefined,
        });
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});

test.each([
  "Manufacturer;Set #;Title;# of Pieces;Build Status;Qty;Price Paid (€);Date Purchased",
  "Hersteller;Art.-Nr.;Bezeichnung;Teileanzahl;Zustand;Anzahl;Kaufpreis in €;gekauft am",
  "Marque;Référence;Nom du set;Nombre de pièces;État;Qté;Prix d’achat EUR;Date d’achat",
  "Marca;Nº de set;Nombre;Piezas;Estado;Cantidad;Precio (euros);Fecha de compra",
  "Marca;NumeroNaColecao;NomeNaColecao;Peças;Estado;Quantidade;Preço €;DatadeCompra",
  "Marca;Codice;Nome;Pezzi;Stato;Quantità;Prezzo pagato €;Data di acquisto",
  "Merk;Setnummer;Naam;Aantal stenen;Status;Aantal;Aankoopprijs €;Aankoopdatum",
  "Mærke;Varenummer;Navn;Antal dele;Status;Antal;Pris EUR;Købsdato",
  "Marka;Numer zestawu;Nazwa;Liczba elementów;Stan;Ilość;Cena zakupu [EUR];Data zakupu",
  "Vendor;ID;Beschreibung;Teile;Status;Menge;price_eur;Datum",
])("the headers %s are understood", async (header) => {
  expect(
    (await plan([header, "Lego;90001;Mill;8.388;Built;2;1.174,50;26.12.2023"])).owned,
  ).toMatchObject([
    {
      brandId: "lego",
      setNumber: "90001",
      name: "Mill",
      pieces: 8388,
      status: "built",
      quantity: 2,
      price: "1174.50",
      currency: "EUR",
      purchaseDate: "2023-12-26",
    },
  ]);
});

test.each([
  [
    ["Set,Number", "Mill,90001"],
    ["name", "setNumber"],
  ],
  [
    ["No.,Set,Description", "1,90001,Mill"],
    [null, "setNumber", "name"],
  ],
  [
    ["id,Item,Vendor", "1,90001,Corner Toys"],
    [null, "setNumber", null],
  ],
  [
    ["Set,Price,Paid", "90001,60,40"],
    ["setNumber", null, "price"],
  ],
  [
    ["Set,MSRP,Retail price,Price (RRP),UVP,Value", "90001,1,1,1,1,1"],
    ["setNumber", null, null, null, null, null],
  ],
  [
    ["Set,Built", "90001,yes"],
    ["setNumber", "built"],
  ],
  [
    ["Set,Built", "90001,2024-03-14"],
    ["setNumber", "builtOn"],
  ],
  [
    ["Szett,Darab", "90001,850"],
    ["setNumber", null],
  ],
  [["LEGO,90001,Mill,built"], ["brandId", "setNumber", "name", "status"]],
])("the cells decide what an unclear header means: %j", async (lines, roles) => {
  expect(await rolesOf(lines)).toEqual(roles);
});

test("a bare list of numbers loses no row to a header", async () => {
  const { owned } = await plan(["90001", "#90002", "90003.0", '="011"', "90004-1"], {
    brandId: "lego",
  });
  expect(each(owned, "setNumber")).toEqual(["90001", "90002", "90003", "011", "90004"]);
});

test("one column can hold the number and the name", async () => {
  const { owned } = await plan(["Set", "90001 - Old Mill", "Pier (90002)"], { brandId: "lego" });
  expect(owned).toMatchObject([
    { setNumber: "90001", name: "Old Mill" },
    { setNumber: "90002", name: "Pier" },
  ]);
});

test("a checklist adds only what is ticked and not sold", async () => {
  const lines = [
    "Set,Owned,Wishlist,Built?,Sold",
    "90001,x,,✓,",
    "90002,,x,,",
    "90003,,,,",
    "90004,x,,no,yes",
  ];
  expect(await plan(lines, { brandId: "lego" })).toMatchObject({
    owned: [{ setNumber: "90001", status: "built" }],
    wishlist: [{ setNumber: "90002" }],
    skipped: 2,
    errors: [],
  });
});

test("a set whose name begins with Total is a set", async () => {
  const { owned } = await plan(["Name,Set number", "Total Eclipse,90001", "Total,1"], {
    brandId: "lego",
  });
  expect(each(owned, "name")).toEqual(["Total Eclipse"]);
});
