import { Failure } from "@studshelf/core";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createSyncLoop } from "../src";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startLoop(failure) {
  const sync = vi.fn().mockRejectedValue(failure);
  const loop = createSyncLoop({ sync, onEdit: () => () => {} });
  loop.start();
  return { sync, loop };
}

test("failures back off with smaller batches, and success ends the retries", async () => {
  const { sync, loop } = startLoop(new Failure("unavailable", ""));
  expect(await loop.request("everything")).toBe("failed");
  await vi.advanceTimersByTimeAsync(7000);
  expect(sync.mock.calls).toEqual([500, 250, 125, 62].map((size) => ["everything", size]));

  sync.mockResolvedValue();
  await vi.advanceTimersByTimeAsync(600_000);
  expect([sync.mock.calls.length, loop.status()]).toEqual([5, "synced"]);
});

test("a 429 is waited out", async () => {
  const { sync, loop } = startLoop(new Failure("rate_limited", "", { retryAfterSeconds: 30 }));
  await loop.request("edits");
  await vi.advanceTimersByTimeAsync(29_999);
  expect(sync).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1);
  expect(sync).toHaveBeenCalledTimes(2);
});

test("a 401 is not retried", async () => {
  const { sync, loop } = startLoop(new Failure("signed_out", ""));
  await loop.request("edits");
  await vi.advanceTimersByTimeAsync(600_000);
  expect(sync).toHaveBeenCalledTimes(1);
});

test("requests during a round make one more round, of the widest scope", async () => {
  const { sync, loop } = startLoop();
  sync.mockResolvedValue();
  await Promise.all(["edits", "everything", "edits"].map(loop.request));
  expect(sync.mock.calls.map(([scope]) => scope)).toEqual(["edits", "everything"]);
});
