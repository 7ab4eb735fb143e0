import {
  CATALOG_FACT_NAMES,
  type CatalogFacts,
  missingCurrency,
  UNKNOWN_FACTS,
} from "./catalog-set";
import type { Submission } from "./contract/submissions";
import { Failure } from "./failure";
import { boxNumber } from "./set-number";
import { pick } from "./sync/fields";

type FactName = keyof CatalogFacts;

/** An amount means nothing apart from its currency, so these facts change together. */
const LINKED_FACTS: readonly (readonly FactName[])[] = [
  ["msrp", "msrpCurrency"],
  ["estValue", "valueCurrency", "valueDate"],
];

/** The facts in which `offered` differs from `current`, with those linked to them. */
export function changedFacts(
  current: Partial<CatalogFacts>,
  offered: Partial<CatalogFacts>,
): Partial<CatalogFacts> {
  const names = CATALOG_FACT_NAMES.filter(
    (name) => offered[name] !== undefined && offered[name] !== (current[name] ?? null),
  ).flatMap((name) => LINKED_FACTS.find((linked) => linked.includes(name)) ?? name);
  // The old estimate's date says nothing of a new one.
  const undated = offered.estValue !== undefined &&
    offered.estValue !== current.estValue &&
    current.valueDate && { valueDate: null };
  return pick({ ...current, ...undated, ...pick(offered, CATALOG_FACT_NAMES) }, names);
}

/** Leaves out the blanks, which must erase nothing. */
export function knownFacts(facts: Partial<CatalogFacts>): Partial<CatalogFacts> {
  return pick(
    facts,
    CATALOG_FACT_NAMES.filter((name) => facts[name]),
  );
}

/** The set that `payload` makes of `current`, or of nothing. */
export function factsAfter(
  current: CatalogFacts | null,
  payload: Partial<CatalogFacts>,
): CatalogFacts {
  const facts = { ...UNKNOWN_FACTS, ...(current && pick(current, CATALOG_FACT_NAMES)), ...payload };
  const { brandId, setNumber, name } = facts;
  if (!brandId || !setNumber || !name) {
    throw new Failure("invalid", "A new set needs a brand, a number and a name");
  }
  const lacking = missingCurrency(facts);
  if (lacking) throw new Failure("invalid", `${lacking}: An amount needs its currency`);
  return { ...facts, brandId, name, setNumber: boxNumber(brandId, setNumber) };
}

/** What approving would change. Only a correction can clear a fact. */
export function proposedFacts({
  kind,
  payload,
  current,
}: Pick<Submission, "kind" | "payload" | "current">): Partial<CatalogFacts> {
  return changedFacts(current ?? {}, kind === "new" ? knownFacts(payload) : payload);
}

export const PENDING_CAP_REACHED =
  "You have 20 submissions waiting. Send more once a curator has reviewed some.";
export const ALREADY_REVIEWED = "This submission has already been reviewed.";
export const NUMBER_TAKEN = "The catalog already has another set with that brand and number.";
export const SET_NOT_IN_CATALOG = "That set is not in the catalog.";
