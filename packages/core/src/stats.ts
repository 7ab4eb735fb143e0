import type { OwnedSet } from "./entries";
import { fromUnits, type Money, toUnits } from "./money";
import { type MoneyTotals, Purse } from "./purse";
import { type Tally, tallyOf } from "./tally";

export interface BrandStats {
  brandId: string;
  sets: number;
  pieces: number;
  spending: MoneyTotals;
  /** In the brand's headline currency, over sets with a piece count. Gifts are left out. */
  pricePerPiece: Money | null;
}

interface MonthStats {
  /** In the currency of the collection's headline spending. */
  spent: string;
  built: number;
}

export interface Stats {
  tally: Tally;
  spending: MoneyTotals;
  value: MoneyTotals;
  /** How many sets the totals know nothing of. */
  lacking: { price: number; value: number; pieces: number };
  /** Most sets first. */
  brands: BrandStats[];
  /** By `2026-03`. */
  months: Map<string, MonthStats>;
}

interface BrandSums {
  pieces: number;
  spending: Purse;
  /** Its `sets` count pieces. */
  paidPieces: Purse;
}

function slot<V>(map: Map<string, V>, key: string, create: () => V): V {
  let value = map.get(key);
  if (!value) {
    value = create();
    map.set(key, value);
  }
  return value;
}

const newBrand = (): BrandSums => ({ pieces: 0, spending: new Purse(), paidPieces: new Purse() });
const newMonth = (): { spent: Purse; built: number } => ({ spent: new Purse(), built: 0 });

const unitsOf = (amount: string, copies: number): bigint =>
  copies === 1 ? toUnits(amount) : toUnits(amount) * BigInt(copies);

function brandStats(brandId: string, sets: number, sums: BrandSums, currency: string): BrandStats {
  const spending = sums.spending.totals(currency);
  const paid = sums.paidPieces.total(spending[0].currency);
  const pricePerPiece = paid.sets
    ? { amount: fromUnits(toUnits(paid.amount) / BigInt(paid.sets)), currency: paid.currency }
    : null;
  return { brandId, sets, pieces: sums.pieces, spending, pricePerPiece };
}

export function statsOf(sets: readonly OwnedSet[], userCurrency: string): Stats {
  const [spending, value] = [new Purse(), new Purse()];
  const lacking = { price: 0, value: 0, pieces: 0 };
  const brands = new Map<string, BrandSums>();
  const months = new Map<string, ReturnType<typeof newMonth>>();

  for (const set of sets) {
    const { quantity, currency, catalog } = set;
    const brand = slot(brands, set.brandId, newBrand);
    const pieces = set.pieces * quantity;
    const paid = set.price === null ? null : unitsOf(set.price, quantity);

    brand.pieces += pieces;
    if (!pieces) lacking.pieces += quantity;
    if (set.builtOn) slot(months, set.builtOn.slice(0, 7), newMonth).built += quantity;

    if (catalog?.estValue && catalog.valueCurrency) {
      value.add(catalog.valueCurrency, unitsOf(catalog.estValue, quantity), quantity);
    } else if (paid === null) lacking.value += quantity;
    else value.add(currency, paid, quantity);

    if (paid === null) {
      lacking.price += quantity;
      continue;
    }
    spending.add(currency, paid, quantity);
    brand.spending.add(currency, paid, quantity);
    if (paid && pieces) brand.paidPieces.add(currency, paid, pieces);
    if (set.purchaseDate) {
      slot(months, set.purchaseDate.slice(0, 7), newMonth).spent.add(currency, paid, quantity);
    }
  }

  const tally = tallyOf(sets);
  const spent = spending.totals(userCurrency);
  return {
    tally,
    spending: spent,
    value: value.totals(userCurrency),
    lacking,
    brands: [...brands]
      .map(([id, sums]) => brandStats(id, tally.byBrand.get(id) ?? 0, sums, userCurrency))
      .sort((a, b) => b.sets - a.sets || b.pieces - a.pieces),
    months: new Map(
      [...months].map(([month, sums]) => [
        month,
        { spent: sums.spent.total(spent[0].currency).amount, built: sums.built },
      ]),
    ),
  };
}
