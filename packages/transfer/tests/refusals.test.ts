import { Failure } from "@studshelf/core";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { IMPORT_LIMITS, readImportFile } from "../src";
import { plan, read } from "./helpers";

const rows = (count) => `brand,set_number\n${"LEGO,90001\n".repeat(count)}`;

test.each([
  ["an empty file", "", /empty/],
  ["bare separators", "\uFEFF,,,\r\n,,,\r\n", /empty/],
  ["a header alone", rows(0), /no rows below its header/],
  ["5,001 rows", rows(5_001), /more than 5,000 rows. Split it/],
  ["100,000 rows", rows(100_000), /more than 5,000 rows. Split it/],
  ["400 columns", `${rows(1)}${"x,".repeat(400)}`, /more than 300 columns/],
  ["Windows-1252", Buffer.from("Nummer;Name\n90001;Mühle", "latin1"), /not UTF-8.*“CSV UTF-8”/],
  ["UTF-16", Buffer.from(`\uFEFF${rows(1)}`, "utf16le"), /not UTF-8.*“CSV UTF-8”/],
  ["an open quote", `${rows(1)}\nLEGO,"90002\nLEGO,90003`, /quotation mark.*line 4/],
  [
    "minifigures",
    'MinifigNumber,MinifigName,OwnedLoose\n"cty001","Pilot",1,',
    /lists minifigures, not sets/,
  ],
  ["parts", "Part,Color,Quantity\n3001,4,12", /lists loose parts, not sets/],
  ["XML", "<INVENTORY><ITEM><ITEMID>90001-1</ITEMID></ITEM></INVENTORY>", /XML.*as CSV/],
  ["another program's JSON", '[{"set":"90001"}]', /not a Studshelf export/],
  ["JSON cut short", '{"format":"studshelf","version":1,"owned":[', /damaged or cut short/],
  ["a later JSON version", '{"format":"studshelf","version":2}', /Update the app/],
])("%s: refused with the cause", async (_, content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

test.each([
  ["Sets.XLSX", 9_000, /workbook.*“CSV UTF-8”/],
  ["sets.csv", IMPORT_LIMITS.csvBytes + 1, /larger than 20 MB/],
])("%s of %i bytes is refused without being read", async (name, size, message) => {
  const bytes = vi.fn();
  await expect(readImportFile({ name, size, bytes })).rejects.toThrow(message);
  expect(bytes).not.toHaveBeenCalled();
});

test("a title, empty lines and a total do not count toward the 5,000 rows", async () => {
  expect(await plan(`My sets\n\n${rows(5_000)}\n\nTotal,5000\n`)).toMatchObject({
    added: 5_000,
    skipped: 0,
  });
});

test("any text gives a plan or a message for the user", () => {
  const scraps = [
    ...',;\t\n\r" -.$',
    "LEGO",
    "90001",
    "1,5",
    "31/12/99",
    "99999-99-99",
    "wishlist",
    "constructor",
    "\0",
  ];
  const header = fc.constantFrom(
    "",
    "brand,set_number,status,price,currency,purchase_date,added_at\nLEGO,1,",
  );
  return fc.assert(
    fc.asyncProperty(
      header,
      fc.array(fc.constantFrom(...scraps), { maxLength: 40, size: "max" }),
      async (start, body) => {
        const outcome = await plan(start + body.join("")).catch((error) => error);
        expect(outcome instanceof Failure || "added" in outcome).toBe(true);
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});
