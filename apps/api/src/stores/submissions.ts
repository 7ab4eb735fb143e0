import {
  ALREADY_REVIEWED,
  Failure,
  factsAfter,
  LIMITS,
  PENDING_CAP_REACHED,
  pick,
  proposedFacts,
  type Submission,
  setKey,
} from "@studshelf/core";
import { and, asc, desc, eq, getTableColumns, isNull, or, type SQL, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { users } from "../db/schema/accounts";
import { catalogSets } from "../db/schema/catalog";
import { submissions } from "../db/schema/community";
import { catalogSetColumns, isListed } from "./catalog-columns";
import { renumber } from "./catalog-renumber";
import { type CatalogPhoto, changeCatalog } from "./catalog-writes";

const LONGEST_LIST = 500;

export type NewSubmission = Pick<
  Submission,
  "id" | "kind" | "catalogSetId" | "payload" | "photoPath"
> & { userId: string; setKey: string };

interface Approval {
  id: string;
  curatorId: string;
  payload: Submission["payload"];
  photo: CatalogPhoto | undefined;
}

export interface SubmissionStore {
  ofUser(userId: string): Promise<Submission[]>;
  pending(): Promise<Submission[]>;
  /** With `userId`, only that user's. */
  byId(id: string, userId?: string): Promise<Submission | undefined>;
  /** Holds the cap on pending submissions. An id that is taken adds nothing. */
  add(submission: NewSubmission): Promise<void>;
  // These three fail on a submission that is no longer pending.
  attachPhoto(id: string, photoPath: string): Promise<void>;
  approve(approval: Approval): Promise<void>;
  reject(id: string, curatorId: string, reason: string): Promise<void>;
}

// biome-ignore format: a list of names
const ownColumns = pick(getTableColumns(submissions), [
  "id", "kind", "catalogSetId", "payload", "photoPath", "status", "reason", "createdAt",
]);

const isPending = eq(submissions.status, "pending");

function load(db: Db, where: SQL | undefined, order: typeof asc = asc): Promise<Submission[]> {
  const isItsSet = or(
    eq(catalogSets.id, submissions.catalogSetId),
    and(isNull(submissions.catalogSetId), eq(catalogSets.setKey, submissions.setKey)),
  );
  return db
    .select({ ...ownColumns, current: catalogSetColumns })
    .from(submissions)
    .leftJoin(catalogSets, and(isItsSet, isListed))
    .where(where)
    .orderBy(order(submissions.createdAt))
    .limit(LONGEST_LIST);
}

async function updatePending(
  db: Db,
  id: string,
  changes: Partial<typeof submissions.$inferInsert>,
): Promise<void> {
  const { rowCount } = await db
    .update(submissions)
    .set(changes)
    .where(and(eq(submissions.id, id), isPending));
  if (!rowCount) throw new Failure("conflict", ALREADY_REVIEWED);
}

function approve(db: Db, { id, curatorId, payload, photo }: Approval): Promise<void> {
  return changeCatalog(db, async (writer) => {
    const { tx, put, patch } = writer;
    await updatePending(tx, id, { status: "approved", reviewedBy: curatorId, payload });
    const isThis = eq(submissions.id, id);
    const { brandId, setNumber } = payload;
    if (brandId && setNumber) {
      await tx
        .update(submissions)
        .set({ setKey: setKey({ brandId, setNumber }) })
        .where(isThis);
    }

    const [submission] = await load(tx, isThis);
    if (!submission) return;
    const { current } = submission;
    const proposed = proposedFacts(submission);
    const facts = factsAfter(current, proposed);
    const key = setKey(facts);

    if (current && setKey(current) !== key) await renumber(writer, current, facts);
    await put([{ ...facts, source: "community" }]);
    const settled = Object.keys({ ...proposed, ...(photo && pick(photo, ["imagePath"])) });
    await patch(key, { ...photo, withdrawn: false }, settled);
    await tx
      .update(submissions)
      .set({ catalogSetId: sql`(select id from ${catalogSets} where set_key = ${key})` })
      .where(isThis);
  });
}

export function submissionStore(db: Db): SubmissionStore {
  return {
    ofUser: (userId) => load(db, eq(submissions.userId, userId), desc),

    pending: () => load(db, isPending),

    async byId(id, userId) {
      const isTheirs = userId ? eq(submissions.userId, userId) : undefined;
      const [submission] = await load(db, and(eq(submissions.id, id), isTheirs));
      return submission;
    },

    add: (submission) =>
      db.transaction(async (tx) => {
        const { userId } = submission;
        await tx
          .select({ id: users.id })
          .from(users)
          .where(eq(users.id, userId))
          .for("no key update");
        await tx.insert(submissions).values(submission).onConflictDoNothing();
        const waiting = await tx.$count(
          submissions,
          and(eq(submissions.userId, userId), isPending),
        );
        if (waiting > LIMITS.pendingSubmissions) {
          throw new Failure("limit_reached", PENDING_CAP_REACHED);
        }
      }),

    attachPhoto: (id, photoPath) => updatePending(db, id, { photoPath }),

    approve: (approval) => approve(db, approval),

    reject: (id, reviewedBy, reason) =>
      updatePending(db, id, { status: "rejected", reviewedBy, reason }),
  };
}
