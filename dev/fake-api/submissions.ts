import type { SubmissionStore } from "@studshelf/api/stores/submissions";
import {
  ALREADY_REVIEWED,
  Failure,
  factsAfter,
  LIMITS,
  NUMBER_TAKEN,
  PENDING_CAP_REACHED,
  pick,
  proposedFacts,
  type Submission,
  setKey,
} from "@studshelf/core";
import { list } from "./catalog";
import type { Memory } from "./memory";

type Stored = Memory["submissions"][number];

export function memorySubmissions(memory: Memory): SubmissionStore {
  const waiting = (): Stored[] => memory.submissions.filter(({ status }) => status === "pending");

  function shown({ userId, setKey: key, ...submission }: Stored): Submission {
    const { catalogSetId } = submission;
    const current = catalogSetId
      ? memory.listedSets().find(({ id }) => id === catalogSetId)
      : memory.listed(key);
    return { ...submission, current: current ?? null };
  }

  function pending(id: string): Stored {
    const stored = waiting().find((submission) => submission.id === id);
    if (!stored) throw new Failure("conflict", ALREADY_REVIEWED);
    return stored;
  }

  return {
    ofUser: async (id) =>
      memory.submissions
        .filter(({ userId }) => userId === id)
        .map(shown)
        .reverse(),
    pending: async () => waiting().map(shown),
    byId: async (id, userId) =>
      memory.submissions
        .filter((stored) => stored.id === id && stored.userId === (userId ?? stored.userId))
        .map(shown)[0],

    async add(submission) {
      if (memory.submissions.some(({ id }) => id === submission.id)) return;
      const theirs = waiting().filter(({ userId }) => userId === submission.userId);
      if (theirs.length >= LIMITS.pendingSubmissions)
        throw new Failure("limit_reached", PENDING_CAP_REACHED);
      memory.submissions.push({
        ...submission,
        status: "pending",
        reason: null,
        createdAt: new Date().toISOString(),
      });
    },

    async attachPhoto(id, photoPath) {
      pending(id).photoPath = photoPath;
    },

    async approve({ id, payload, photo }) {
      const stored = pending(id);
      const key = stored.kind === "new" ? setKey(factsAfter(null, payload)) : stored.setKey;
      const { kind, current } = shown({ ...stored, setKey: key });
      const facts = factsAfter(current, proposedFacts({ kind, current, payload }));
      if (current && setKey(current) !== setKey(facts)) {
        if (memory.listed(setKey(facts))) throw new Failure("conflict", NUMBER_TAKEN);
        for (const { version } of memory.rowsOf(setKey(current))) {
          if (["", current.name].includes(version.fields.name))
            Object.assign(version.fields, pick(facts, ["brandId", "setNumber"]));
        }
        list(memory, { ...current, id: `${current.id}-old` }, { withdrawn: true });
      }
      const imagePath = photo?.imagePath ?? current?.imagePath ?? null;
      const set = list(
        memory,
        { ...current, ...facts, imagePath, source: "community" },
        { ...photo, withdrawn: false },
      );
      Object.assign(stored, { status: "approved", payload, catalogSetId: set.id });
    },

    async reject(id, _curatorId, reason) {
      Object.assign(pending(id), { status: "rejected", reason });
    },
  };
}
