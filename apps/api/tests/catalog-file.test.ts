import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { KNOWN_BRANDS } from "@studshelf/core";
import { expect, onTestFinished, test } from "vitest";
import { readCatalogFile } from "../src/catalog/file";

/** Writes the files into a folder of their own, and reads the first. */
async function readFiles(files) {
  const folder = await mkdtemp(join(tmpdir(), "studshelf-catalog-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);
  return readCatalogFile(join(folder, Object.keys(files)[0]), KNOWN_BRANDS);
}

const read = (...lines) => readFiles({ "sets.csv": lines.join("\r\n") });

const CLEAN = [
  "brand,set_number,name,pieces,release_date,msrp,msrp_currency,photo",
  'LEGO,90001-1,"Mill, large",4514,2023-02-01,1174.50,EUR,mill.jpg',
  "Funwhole,011,Café,,2023-12-26,49.99,EUR,",
];

test("a clean file gives its sets' facts and photos", async () => {
  expect(await read(...CLEAN)).toMatchObject({
    source: "curated",
    errors: [],
    rows: [
      {
        row: 1,
        photo: "mill.jpg",
        facts: {
          brandId: "lego",
          setNumber: "90001",
          pieces: 4514,
          releaseDate: "2023-02-01",
          msrp: "1174.50",
        },
      },
      { row: 2, facts: { brandId: "lumibricks", setNumber: "011", pieces: null, year: null } },
    ],
  });
});

test.each([
  [
    "a German spreadsheet",
    [
      "\uFEFFKatalog, Stand Mai;;;",
      ";;;",
      "Brand;Set Number;Name;Pieces;Release Date;MSRP;Photo",
      "Lego;90001-1;Mill, large;4.514;01.02.2023;1.174,50 €;mill.jpg",
      "Funwhole ; 011 ;Café;-;26.12.2023;49,99 €",
      "Summe;;;4.514",
    ],
  ],
  [
    "an American spreadsheet",
    [
      "BRAND\tSET_NUMBER\tNAME\tPIECES\tRELEASE_DATE\tMSRP\tMSRP_CURRENCY\tPHOTO",
      "LEGO\t90001.0\tMill, large\t4,514\t2/1/23\t1,174.5\teur\tmill.jpg",
      "",
      "Funwhole\t011\tCafe\u0301\t0\t12/26/23\t49.99\t€\t",
    ],
  ],
])("saved by %s, it loads the same", async (_, lines) => {
  expect(await read(...lines)).toEqual(await read(...CLEAN));
});

test("a bad row is named with its cause, and the others load", async () => {
  const { rows, errors } = await read(
    ...CLEAN,
    "Acme Blox,90003,Pier",
    "LEGO,90001,Mill again",
    "LEGO,90005,Pier,many",
    "LEGO,90006,Pier,,2023-02-30",
    "LEGO,90007,Pier,,,9.99",
    "LEGO,90008,Pier,,,$9.99,EUR",
  );
  expect(rows).toHaveLength(2);
  expect(errors.map(({ row, message }) => `${row} ${message}`)).toEqual(
    [
      /^3 brand "Acme Blox"/,
      /^4 .*already on row 1/,
      /^5 pieces "many"/,
      /^6 release_date/,
      /^7 msrp_currency/,
      /^8 msrp_currency/,
    ].map((cause) => expect.stringMatching(cause)),
  );
});

test.each([
  [
    "brand,set_number,name,release_date\nLEGO,90001,Mill,01/02/2023",
    /“release_date”.*date order.*2024-01-31/,
  ],
  ["brand;set_number;name;msrp\nLEGO;90001;Mill;1.174 €", /“msrp”.*decimal mark/],
  ["brand,name\nLEGO,Mill", /no column named set_number/],
  ['brand,set_number,name\nLEGO,90001,"Mill\nLEGO,90002,Pier', /quotation mark.*line 2/],
  [Buffer.from("brand,set_number,name\nLEGO,90001,Café", "latin1"), /CSV UTF-8/],
])("file %# is refused with its cause", async (content, cause) => {
  await expect(readFiles({ "sets.csv": content })).rejects.toThrow(cause);
});

test("Rebrickable's download takes its top themes, and leaves out gear", async () => {
  const sets = gzipSync(
    "set_num,name,year,theme_id,num_parts\n700.C-1,Mill,1965,2,43\n90002-1,Mug,2020,3,0",
  );
  const themes = "id,name,parent_id\n1,Town,\n2,Harbour,1\n3,Gear,";
  expect(await readFiles({ "sets.csv.gz": sets, "themes.csv": themes })).toMatchObject({
    source: "external",
    rows: [
      { facts: { brandId: "lego", setNumber: "700--C", year: 1965, pieces: 43, theme: "Town" } },
    ],
    notes: [expect.stringMatching(/gear or books: 1/), expect.stringMatching(/"--": 1/)],
  });
  await expect(readFiles({ "sets.csv.gz": sets })).rejects.toThrow(/themes.csv beside/);
});
