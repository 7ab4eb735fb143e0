import { readFile, stat } from "node:fs/promises";
import { parseArgs } from "node:util";
import { brandFinder, currencySchema, DEFAULT_CURRENCY, KNOWN_BRANDS } from "@studshelf/core";
import { planImport, readImportFile, suggestChoices } from "@studshelf/transfer";

const USAGE = "Usage: npm run -s import:check -- FILE [--brand NAME] [--currency CODE]";

function readArguments(): { path: string; brandId: string | undefined; currency: string } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { brand: { type: "string" }, currency: { type: "string", default: DEFAULT_CURRENCY } },
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error(USAGE);
  const brandId = values.brand && brandFinder(KNOWN_BRANDS)(values.brand)?.id;
  if (values.brand && !brandId) {
    throw new Error(`Unknown brand “${values.brand}”. Use a listed brand, or “Other”.`);
  }
  const currency = currencySchema.safeParse(values.currency).data;
  if (!currency) throw new Error(`Unknown currency “${values.currency}”. Use a code such as EUR.`);
  return { path, brandId, currency };
}

function withoutTimestamp<Fields extends { addedAt: string }>({
  addedAt: _,
  ...fields
}: Fields): Omit<Fields, "addedAt"> {
  return fields;
}

/** Reads a file as the app would with its suggested mapping, into an empty collection. */
async function checkImport(): Promise<object> {
  const { path, brandId, currency } = readArguments();
  const { size } = await stat(path);
  const sheet = await readImportFile({ name: path, size, bytes: () => readFile(path) });
  const suggested = suggestChoices(sheet, currency);
  const { owned, wishlist, errors, obstacle } = planImport(
    sheet,
    { ...suggested, brandId: suggested.brandId ?? brandId },
    {
      collection: { owned: [], wishlist: [] },
      brands: KNOWN_BRANDS,
      now: new Date().toISOString(),
    },
  );
  if (obstacle) throw new Error(obstacle);
  return { owned: owned.map(withoutTimestamp), wishlist: wishlist.map(withoutTimestamp), errors };
}

try {
  console.log(JSON.stringify(await checkImport(), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
