import { Failure, isFailure, LIMITS } from "@studshelf/core";
import type { Shelf } from "../shelf";
import { createSignal } from "../signal";
import type { SyncScope } from "./round";

/** An edit is drawn first, and sent after this long. */
const DRAWING_MS = 50;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
const SMALLEST_BATCH = 25;

export type SyncStatus = "syncing" | "synced" | "failed";

export interface SyncLoop {
  /** Resolves once a round that began after this call has ended, with how it ended. */
  request(scope: SyncScope): Promise<SyncStatus>;
  status(): SyncStatus;
  subscribe(listener: () => void): () => void;
  /** Begins to follow edits, and returns the function that stops it. */
  start(): () => void;
}

function retryDelay(failures: number, error: unknown): number {
  const backoff = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
  const asked = error instanceof Failure ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
  // The jitter keeps devices from returning all at once after an outage.
  return Math.max(asked, backoff * (0.75 + Math.random() / 4));
}

/** Runs one round at a time: after each edit, on request, and with backoff after a failure. */
export function createSyncLoop(shelf: Pick<Shelf, "sync" | "onEdit">): SyncLoop {
  const changed = createSignal();
  let status: SyncStatus = "syncing";
  let wanted: SyncScope | undefined;
  let running: Promise<SyncStatus> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function report(next: SyncStatus): void {
    status = next;
    changed.emit();
  }

  async function round(scope: SyncScope): Promise<void> {
    clearTimeout(retry);
    if (!failures) report("syncing");
    try {
      // On a weak signal a large batch may never beat the timeout, so each failure halves it.
      await shelf.sync(
        scope,
        Math.max(Math.floor(LIMITS.changesPerBatch / 2 ** failures), SMALLEST_BATCH),
      );
      failures = 0;
      report("synced");
    } catch (error) {
      failures++;
      report("failed");
      if (stopped || isFailure(error, "signed_out")) return;
      retry = setTimeout(() => request(scope), retryDelay(failures, error));
    }
  }

  async function drain(): Promise<SyncStatus> {
    while (wanted && !stopped) {
      const scope = wanted;
      wanted = undefined;
      await round(scope);
    }
    running = undefined;
    return status;
  }

  async function request(scope: SyncScope): Promise<SyncStatus> {
    if (stopped) return status;
    if (wanted !== "everything") wanted = scope;
    running ??= drain();
    return running;
  }

  return {
    request,
    status: () => status,
    subscribe: changed.subscribe,
    start() {
      stopped = false;
      const stopListening = shelf.onEdit(() => setTimeout(request, DRAWING_MS, "edits"));
      return () => {
        stopped = true;
        clearTimeout(retry);
        stopListening();
      };
    },
  };
}
