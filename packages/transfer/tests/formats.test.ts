import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { planOf, read } from "./helpers";

test.each(["export-1.json", "export-1.csv"])(
  "the released format of %s imports whole",
  async (name) => {
    expect(planOf(await read(readFileSync(new URL(name, import.meta.url)), name))).toMatchObject({
      owned: [
        {
          name: "Harbour Crane",
          price: "79.90",
          purchaseDate: "2026-03-14",
          location: "Attic",
          tags: ["harbour"],
          notes: '=Two lines,\n"quoted"',
        },
      ],
      wishlist: [
        { name: "Clock Tower", targetPrice: "89.00", currency: "EUR", retireDate: "2027-02-01" },
      ],
      errors: [],
    });
  },
);
