import { type BadgeAward, type BadgeCode, newAwards } from "../badges";
import type { ChangeResult } from "../contract/lists";
import type { FieldsOf, ListName } from "../entries";
import { describeIssues, Failure } from "../failure";
import { LIMITS } from "../limits";
import { countSet, type Tally } from "../tally";
import { type Change, CLOCK_TOLERANCE_MS, changeSchemas } from "./change";
import { liveFields, mergeChange, type RowState } from "./merge";

export const ACCOUNT_FULL =
  "Your account is full: it holds up to 20,000 sets and wishes. Delete some to add more.";

/** What a server knows of an account as a batch begins. `applyBatch` keeps `tally` current. */
export interface BatchContext<L extends ListName> {
  list: L;
  rows: ReadonlyMap<string, RowState<L>>;
  entryCount: number;
  tally: Tally;
  earned: readonly BadgeCode[];
  currency: string;
  brandIds: ReadonlySet<string>;
  now: number;
}

export interface BatchOutcome<L extends ListName> {
  results: ChangeResult[];
  changed: Map<string, RowState<L>>;
  awards: BadgeAward[];
}

/** A change as it arrived: well-formed, or with the reason why not. */
export type Received<L extends ListName> =
  | { id: string; continues: boolean; change: Change<L> }
  | { id: string; continues: boolean; change?: undefined; fault: string };

/** Checks each change apart, so that a bad one blocks no good one. */
export function receiveChanges<L extends ListName>(list: L, sent: unknown[]): Received<L>[] {
  return sent.map((raw) => {
    const { id, continues } = Object(raw) as Record<string, unknown>;
    const envelope = { id: typeof id === "string" ? id : "", continues: continues === true };
    const parsed = changeSchemas[list].safeParse(raw);
    return parsed.success
      ? { ...envelope, change: parsed.data }
      : { ...envelope, fault: describeIssues(parsed.error) };
  });
}

/** Merges a batch in order, and judges the badges at the end of each action. */
export function applyBatch<L extends ListName>(
  context: BatchContext<L>,
  batch: readonly Received<L>[],
): BatchOutcome<L> {
  const changed = new Map<string, RowState<L>>();
  const awards: BadgeAward[] = [];
  let { entryCount } = context;
  let actionAt: string | undefined;

  function merge(change: Change<L>): void {
    if (Date.parse(change.updatedAt) > context.now + CLOCK_TOLERANCE_MS) {
      throw new Failure("clock_ahead", "updatedAt is more than a minute ahead of the server");
    }
    if (change.fields?.brandId && !context.brandIds.has(change.fields.brandId)) {
      throw new Failure("invalid", "That brand is not known. Choose another one.");
    }
    const before = changed.get(change.id) ?? context.rows.get(change.id) ?? {};
    const after = mergeChange(context.list, before, change, context.currency);
    const [was, is]: (FieldsOf[ListName] | undefined)[] = [liveFields(before), liveFields(after)];
    if (is && !was && entryCount >= LIMITS.entriesPerAccount) {
      throw new Failure("limit_reached", ACCOUNT_FULL);
    }
    changed.set(change.id, after);
    entryCount += Number(Boolean(is)) - Number(Boolean(was));
    if (was && "status" in was) countSet(context.tally, was, -1);
    if (is && "status" in is) countSet(context.tally, is);
    actionAt = change.updatedAt;
  }

  function resultOf(received: Received<L>): ChangeResult {
    try {
      if (!received.change) throw new Failure("invalid", received.fault);
      merge(received.change);
      return { id: received.id, ok: true };
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      return { id: received.id, ok: false, error: { code: error.code, message: error.message } };
    }
  }

  const results = batch.map((received) => {
    const result = resultOf(received);
    if (actionAt && !received.continues) {
      const earned = [...context.earned, ...awards.map((award) => award.badgeCode)];
      awards.push(...newAwards(context.tally, earned, actionAt));
    }
    return result;
  });
  return { results, changed, awards };
}
