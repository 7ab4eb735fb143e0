import type { CatalogFacts, OwnedFields, Priority, Status, WishFields } from "@studshelf/core";
import { daysFromNow } from "./catalog";

const STATUS_MIX: Status[] = [
  "built",
  "in_progress",
  "backlog",
  "built",
  "backlog",
  "built",
  "built",
];
const LOCATIONS = ["Living room", "Attic, box 4", "Study shelf", ""];
const TAGS = [["display"], ["weekend"], [], ["gift", "display"], []];
const NOTES = ["", "Bag 9 is short of two grey slopes.", "", "", "Bought at the autumn fair."];

const cycle = <T>(options: readonly T[], at: number): T => options[at % options.length] as T;

/** `count` sets from all over the catalog; another `start` gives an overlapping choice. */
export function spread(sets: CatalogFacts[], count: number, start: number): CatalogFacts[] {
  const sizeable = sets.filter((set) => (set.pieces ?? 0) > 300);
  return Array.from({ length: count }, (_, at) => cycle(sizeable, (start + at) * 67));
}

/** A made-up history for a real set. */
export function asOwned(set: CatalogFacts, at: number): Partial<OwnedFields> {
  const status = cycle(STATUS_MIX, at);
  const boughtAgo = 14 + at * 10;
  return {
    brandId: set.brandId,
    setNumber: set.setNumber,
    name: "",
    pieces: 0,
    status,
    quantity: at % 9 === 4 ? 2 : 1,
    price: at % 11 === 10 ? null : `${Math.round((set.pieces ?? 0) / (13 + (at % 9)))}.99`,
    currency: at % 13 === 6 ? "USD" : "EUR",
    purchaseDate: daysFromNow(-boughtAgo),
    addedAt: `${daysFromNow(-boughtAgo)}T12:00:00Z`,
    startedOn: status === "backlog" ? null : daysFromNow(3 - boughtAgo),
    builtOn: status === "built" ? daysFromNow(5 + (at % 8) - boughtAgo) : null,
    location: cycle(LOCATIONS, at),
    tags: cycle(TAGS, at),
    notes: cycle(NOTES, at),
  };
}

export function asWish(
  { brandId, setNumber, pieces }: CatalogFacts,
  at: number,
): Partial<WishFields> {
  const targetPrice = `${Math.round((pieces ?? 0) / 20)}`;
  return {
    brandId,
    setNumber,
    name: "",
    priority: cycle<Priority>([1, 2, 3], at),
    targetPrice,
    currency: "EUR",
  };
}
