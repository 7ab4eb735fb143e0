import { UNKNOWN_BRAND } from "../brand";
import type { ChangeResult } from "../contract/lists";
import type { FieldsOf, ListName } from "../entries";
import { describeIssues, Failure } from "../failure";
import { LIMITS } from "../limits";
import { type Change, CLOCK_TOLERANCE_MS, changeSchemas } from "./change";
import { liveFields, mergeChange, type RowState } from "./merge";

export const ACCOUNT_FULL =
  "Your account is full: it holds up to 20,000 sets and wishes. Delete some to add more.";

/** What a server knows of an account as a batch begins. */
export interface BatchContext<L extends ListName> {
  list: L;
  rows: ReadonlyMap<string, RowState<L>>;
  entryCount: number;
  currency: string;
  brandIds: ReadonlySet<string>;
  now: number;
  /** Refuses a change of a deleted row, where it would bring the row back. */
  liveOnly?: boolean;
}

/** What one change did to its row, and the stamp of the action that it ends, if it ends one. */
export interface Step {
  was?: FieldsOf[ListName];
  is?: FieldsOf[ListName];
  endsActionAt?: string;
}

export interface BatchOutcome<L extends ListName> {
  results: ChangeResult[];
  changed: Map<string, RowState<L>>;
  steps: Step[];
  entryCount: number;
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

export function mergeBatch<L extends ListName>(
  context: BatchContext<L>,
  batch: readonly Received<L>[],
): BatchOutcome<L> {
  const outcome: BatchOutcome<L> = {
    results: [],
    changed: new Map(),
    steps: [],
    entryCount: context.entryCount,
  };
  let lastStamp = new Date(context.now).toISOString();

  /** False for a replay, which changes nothing. */
  function merge(change: Change<L>): boolean {
    if (Date.parse(change.updatedAt) > context.now + CLOCK_TOLERANCE_MS) {
      throw new Failure("clock_ahead", "updatedAt is more than a minute ahead of the server");
    }
    if (change.fields?.brandId && !context.brandIds.has(change.fields.brandId)) {
      throw new Failure("invalid", UNKNOWN_BRAND);
    }
    const before = outcome.changed.get(change.id) ?? context.rows.get(change.id) ?? {};
    const was = liveFields(before);
    if (context.liveOnly && !was) throw new Failure("not_found", "That set has been deleted.");
    const after = mergeChange(context.list, before, change, context.currency);
    if (after === before) return false;
    const is = liveFields(after);
    if (is && !was && outcome.entryCount >= LIMITS.entriesPerAccount) {
      throw new Failure("limit_reached", ACCOUNT_FULL);
    }
    outcome.entryCount += Number(Boolean(is)) - Number(Boolean(was));
    lastStamp = change.updatedAt;
    outcome.changed.set(change.id, after);
    outcome.steps.push({ was, is });
    return true;
  }

  // A replayed action was judged the first time. By now, a later one may be half stored.
  let isReplay = true;

  for (const received of batch) {
    const { id } = received;
    try {
      if (!received.change) throw new Failure("invalid", received.fault);
      if (merge(received.change)) isReplay = false;
      outcome.results.push({ id, ok: true });
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      outcome.results.push({ id, ok: false, error: { code: error.code, message: error.message } });
      // A change that is turned back for its stamp comes again, so its action has not ended.
      if (error.code === "clock_ahead") continue;
      isReplay = false;
    }
    if (received.continues) continue;
    if (!isReplay) outcome.steps.push({ endsActionAt: lastStamp });
    isReplay = true;
  }
  return outcome;
}
