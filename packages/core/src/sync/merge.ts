import type { FieldsOf, ListName } from "../entries";
import { Failure } from "../failure";
import { boxNumber } from "../set-number";
import type { Change } from "./change";
import { BLANK_FIELDS, FIELD_NAMES, pick } from "./fields";
import { FIELD_GROUPS, packStamps, unpackStamps } from "./stamps";

export interface Version<L extends ListName = ListName> {
  fields: FieldsOf[L];
  /** The stamp of the latest edit. */
  updatedAt: string;
  stamps: string;
}

/** All that is known of one id. A deletion can arrive before the row, after a restored backup. */
export interface RowState<L extends ListName = ListName> {
  version?: Version<L>;
  deletedAt?: string;
}

/** The row's fields, unless its latest change is a deletion. */
export function liveFields<L extends ListName>({
  version,
  deletedAt = "",
}: RowState<L>): FieldsOf[L] | undefined {
  return version && version.updatedAt > deletedAt ? version.fields : undefined;
}

function firstVersion<L extends ListName>(
  list: L,
  change: Change<L>,
  currency: string,
): Version<L> {
  const { updatedAt } = change;
  const fields = { ...BLANK_FIELDS[list], addedAt: updatedAt, currency, ...change.fields };
  const missing = FIELD_NAMES[list].filter((name) => !(name in fields));
  if (missing.length) throw new Failure("invalid", `A new entry needs ${missing.join(", ")}`);
  return { fields: fields as FieldsOf[L], updatedAt, stamps: "" };
}

/**
 * The merge rule. For each group of fields the latest stamp wins, and on a tie the greater value,
 * so the outcome depends on neither the order nor the repetition of changes.
 * A change that alters nothing gives `state` itself. `currency` is for a new row that names none.
 */
export function mergeChange<L extends ListName>(
  list: L,
  state: RowState<L>,
  change: Change<L>,
  currency: string,
): RowState<L> {
  const later = (stamp = ""): string => (stamp > change.updatedAt ? stamp : change.updatedAt);
  const edited = change.fields;
  if (!edited) {
    const deletedAt = later(state.deletedAt);
    return deletedAt === state.deletedAt ? state : { ...state, deletedAt };
  }

  const before = state.version ?? firstVersion(list, change, currency);
  const stamp = Date.parse(change.updatedAt);
  const stamps = unpackStamps(list, before.stamps, Date.parse(before.updatedAt));
  const fields = { ...before.fields };
  let isNews = change.updatedAt > before.updatedAt;
  FIELD_GROUPS[list].forEach((names, group) => {
    const held = stamps[group] ?? 0;
    if (stamp < held || names.every((name) => edited[name] === undefined)) return;
    const current = pick(fields, names);
    const offered = { ...current, ...pick(edited, names) };
    if (stamp === held && JSON.stringify(offered) <= JSON.stringify(current)) return;
    Object.assign(fields, offered);
    stamps[group] = stamp;
    isNews = true;
  });
  if (!isNews) return state;
  fields.setNumber = boxNumber(fields.brandId, fields.setNumber);

  const updatedAt = later(before.updatedAt);
  return {
    ...state,
    version: { fields, updatedAt, stamps: packStamps(stamps, Date.parse(updatedAt)) },
  };
}

/** The changes that rebuild `state` on a server that lost it, each field with its own stamp. */
export function changesOf<L extends ListName>(
  list: L,
  id: string,
  state: RowState<L>,
): Change<L>[] {
  const deletion = state.deletedAt ? [{ id, updatedAt: state.deletedAt, deleted: true }] : [];
  if (!state.version) return deletion;

  const { fields, updatedAt } = state.version;
  const stamps = unpackStamps(list, state.version.stamps, Date.parse(updatedAt));
  const moments = [...new Set([...stamps, Date.parse(updatedAt)])].filter(Boolean);
  const edits = moments
    .sort((a, b) => a - b)
    .map((moment) => {
      const groups = FIELD_GROUPS[list].filter((_, group) => (stamps[group] ?? 0) >= moment);
      return {
        id,
        updatedAt: new Date(moment).toISOString(),
        fields: pick(fields, groups.flat() as (keyof FieldsOf[L])[]),
      };
    });
  return [...edits, ...deletion];
}
