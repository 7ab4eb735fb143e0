import { openSession } from "@studshelf/api/auth/sessions";
import { Failure, tallyOf } from "@studshelf/core";
import { createApiClient } from "@studshelf/mobile/api/client";
import { adding, changing, removing } from "@studshelf/offline";
import fc from "fast-check";
import { expect, test } from "vitest";
import { useWorld } from "../../apps/api/tests/support";
import { MemoryStorage, openDevice } from "../testing/device";
import { newSet, newWish } from "../testing/entries";

const HISTORIES = Number(process.env.HISTORIES ?? 40);
const LISTS = ["owned", "wishlist"];

const world = useWorld();

const day = (serial) => new Date(serial * 86_400_000).toISOString().slice(0, 10);

/** Each gives values that no other edit has, so that an edit can be traced by its first field. */
const EDITS = {
  owned: [
    (serial) => ({ notes: `note ${serial}` }),
    (serial) => ({ price: `${serial}.00`, currency: serial % 2 ? "EUR" : "DKK" }),
    (serial) => ({ tags: [`tag ${serial}`], location: `box ${serial}` }),
    (serial) => ({
      startedOn: day(serial),
      builtOn: day(serial),
      photoPath: `/media/${String(serial).padStart(32, "0")}.jpg`,
    }),
  ],
  wishlist: [(serial) => ({ notes: `note ${serial}` }), (serial) => ({ retireDate: day(serial) })],
};

const anyStep = fc.record({
  device: fc.nat(2),
  does: fc.constantFrom("sync", "sync", "sync", "edit", "edit", "edit", "add", "delete"),
  list: fc.constantFrom("owned", "owned", "wishlist"),
  row: fc.nat(2),
  field: fc.nat(3),
  batchSize: fc.constantFrom(500, 1, 2),
  network: fc.array(fc.constantFrom("fine", "fine", "reply lost", "5xx"), { maxLength: 3 }),
  diesAfterWrites: fc.oneof(fc.constant(Infinity), fc.constant(Infinity), fc.nat(9)),
  clockJumpsTo: fc.constantFrom(null, null, null, 0, 45_000, -45_000, 7_200_000, -86_400_000),
});

async function startDevice({ user, api }, accepted) {
  const device = { storage: new MemoryStorage(), network: [], skew: 0 };
  const unreliable = (call) => async (sent) => {
    const fate = device.network.shift();
    if (fate === "5xx") throw new Failure("internal", fate);
    const reply = await call(sent);
    accepted.push(...(sent.body?.changes ?? []).filter((_, at) => reply.results[at].ok));
    if (fate === "reply lost") throw new Failure("unavailable", fate);
    return reply;
  };
  const link = Object.fromEntries(
    Object.entries(api).map(([name, call]) => [name, unreliable(call)]),
  );
  device.restart = async () => {
    device.shelf = await openDevice(
      { user, api: link },
      device.storage,
      () => Date.now() + device.skew,
    );
  };
  await device.restart();
  return device;
}

/** Does one step. If it saved an edit, returns that with the entry as the user saw it. */
async function perform({ shelf }, { does, list, row, field, batchSize }, serial) {
  if (does === "sync") return shelf.sync("edits", batchSize);
  const fields = EDITS[list][field % EDITS[list].length](serial);
  const entries = shelf.snapshot()[list].toSorted((a, b) => a.setNumber - b.setNumber);
  const seen = entries[row % entries.length];
  if (does === "add" || !seen) {
    const fresh = list === "owned" ? newSet() : newWish({ currency: "EUR" });
    await shelf.save([
      adding(list, { ...fresh.fields, setNumber: String(serial), ...fields }, fresh),
    ]);
    return { id: fresh.id, fields };
  }
  await shelf.save([does === "delete" ? removing(list, seen) : changing(list, seen, fields)]);
  return { id: seen.id, seen, ...(does === "delete" ? { deleted: true } : { fields }) };
}

const latest = (changes) =>
  changes
    .map((change) => change.updatedAt)
    .sort()
    .at(-1) ?? "";
const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** Judges by the stamps alone, and uses none of the merge rule's code. */
function expectKeptOrReplaced({ id, seen, fields, deleted }, accepted, rows) {
  const row = rows.find((entry) => entry.id === id);
  const ofRow = accepted.filter((change) => change.id === id);
  const [edits, deletions] = [
    ofRow.filter((change) => change.fields),
    ofRow.filter((change) => change.deleted),
  ];
  expect(Boolean(row)).toBe(latest(edits) > latest(deletions));

  const [name] = Object.keys(fields ?? {});
  const stamp = latest(
    deleted ? deletions : edits.filter((change) => same(change.fields[name], fields[name])),
  );
  // What the user saw may have been stamped again since, so its accepted stamp is the one to beat.
  const replaced = edits.filter(
    (change) => name in change.fields && same(change.fields[name], seen?.[name]),
  );
  expect(stamp > latest(replaced), "It arrived, later than what it replaced").toBe(true);
  if (!row || deleted) return;
  const ofField = edits.filter((change) => name in change.fields);
  const winners = ofField.filter((change) => change.updatedAt === latest(ofField));
  expect(
    winners.some((winner) =>
      Object.keys(fields).every((key) => same(row[key], winner.fields[key])),
    ),
  ).toBe(true);
}

async function runHistory(steps) {
  const { accounts, sessions, lists } = world.backend.parts.stores;
  const { user, token } = await openSession(
    sessions,
    await accounts.create({ email: null, displayName: "Syncing", currency: "EUR" }),
  );
  const api = createApiClient({ baseUrl: world.url, token });
  const [accepted, saved] = [[], []];
  const devices = await Promise.all([0, 1, 2].map(() => startDevice({ user, api }, accepted)));
  for (const list of LISTS) await perform(devices[0], { does: "add", list, field: 0 }, 0);
  for (const { shelf } of devices) await shelf.sync("edits");

  for (const [at, step] of steps.entries()) {
    const device = Object.assign(devices[step.device], { network: [...step.network] });
    device.skew = step.clockJumpsTo ?? device.skew;
    device.storage.writesLeft = step.diesAfterWrites;
    const edit = await perform(device, step, at + 1).catch((error) => {
      if (!(error instanceof Failure)) throw error;
    });
    if (edit) saved.push(edit);
    const died = device.storage.writesLeft < 0;
    Object.assign(device, { network: [] }).storage.writesLeft = Infinity;
    if (died) await device.restart();
  }

  for (const { shelf } of [...devices, ...devices.slice(0, -1)]) await shelf.sync("edits");
  const byId = (rows) => rows.toSorted((a, b) => a.id.localeCompare(b.id));
  const onServer = byId(
    (await Promise.all([api.pullOwned({ query: {} }), api.pullWishlist({ query: {} })])).flatMap(
      (page) => page.items,
    ),
  );
  for (const { shelf } of devices) {
    const { owned, wishlist, waitingEdits, refused } = shelf.snapshot();
    expect([byId([...owned, ...wishlist]), waitingEdits, refused]).toEqual([onServer, 0, []]);
  }
  for (const edit of saved) expectKeptOrReplaced(edit, accepted, onServer);
  expect(await lists.tally(user.id)).toEqual(tallyOf(devices[0].shelf.snapshot().owned));
  world.logLines.length = 0;
}

test(
  "three devices converge, and lose no saved edit that a later one did not replace",
  { timeout: 0 },
  () =>
    fc.assert(fc.asyncProperty(fc.array(anyStep, { maxLength: 40, size: "max" }), runHistory), {
      numRuns: HISTORIES,
    }),
);
