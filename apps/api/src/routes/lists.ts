import {
  Failure,
  joinCatalog,
  LIMITS,
  type ListName,
  type listsContract,
  type PulledPage,
  type PulledRow,
  type Reply,
  receiveChanges,
  type User,
} from "@studshelf/core";
import type { Handlers } from "../http/handlers";
import type { Parts } from "../parts";
import type { Position, Standing } from "../stores/generation";
import type { ChangedRow } from "../stores/lists";

const START: Position = { revision: 0, id: "00000000-0000-0000-0000-000000000000" };
const CURSOR = /^([\w-]+)\.(\d{1,15})\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

function readCursor(cursor: string): Position & { generation: string | undefined } {
  const [, generation, revision, id] = CURSOR.exec(cursor) ?? [];
  if (!id) throw new Failure("invalid", "since: Send a cursor that this API gave");
  return { generation, revision: Number(revision), id };
}

function asPulled<L extends ListName>(row: ChangedRow<L>): PulledRow<L> {
  const { id, fields, updatedAt, stamps, catalog } = row;
  return Object.assign(joinCatalog(fields, catalog), {
    id,
    updatedAt,
    stamps,
    catalogSetId: catalog?.id ?? null,
  });
}

export function listRoutes({ stores: { lists }, brands }: Parts): Handlers<typeof listsContract> {
  async function push(list: ListName, user: User, changes: unknown[]): Promise<Reply<"pushOwned">> {
    const batch = receiveChanges(list, changes);
    const brandIds = await brands.ids(batch.flatMap(({ change }) => change?.fields?.brandId ?? []));
    const pushed = await lists.push({ user, list, batch, brandIds });
    return { ...pushed, serverTime: new Date().toISOString() };
  }

  /** Where a pull goes on. A cursor of another generation means nothing here, so it starts over. */
  async function resume(
    list: ListName,
    userId: string,
    since?: string,
  ): Promise<Standing & { after: Position }> {
    if (!since) return { ...(await lists.standing(userId, list, START)), after: START };
    const after = readCursor(since);
    const standing = await lists.standing(userId, list, after);
    if (after.generation !== standing.generation) return resume(list, userId);
    if (standing.rowRevision >= after.revision) return { ...standing, after };
    // Rows stay and revisions only rise, so the database has been restored without notice.
    await lists.renewGeneration(userId);
    return resume(list, userId);
  }

  async function pull<L extends ListName>(
    list: L,
    user: User,
    since?: string,
  ): Promise<PulledPage<L>> {
    const { generation, after, hasNewer } = await resume(list, user.id, since);
    const changed = hasNewer ? await lists.changedAfter(user.id, list, after) : [];
    const page = changed.slice(0, LIMITS.rowsPerPull);
    const gone = page.filter((row) => !row.live);
    const last = page.at(-1) ?? after;
    return {
      items: page.filter((row) => row.live).map(asPulled),
      deleted: gone.map((row) => row.id),
      deletedAt: gone.flatMap((row) => row.deletedAt ?? []),
      cursor: `${generation}.${last.revision}.${last.id}`,
      more: changed.length > page.length,
      generation,
      serverTime: new Date().toISOString(),
    };
  }

  return {
    pushOwned: ({ user, body }) => push("owned", user, body.changes),
    pullOwned: ({ user, query }) => pull("owned", user, query.since),
    pushWishlist: ({ user, body }) => push("wishlist", user, body.changes),
    pullWishlist: ({ user, query }) => pull("wishlist", user, query.since),
    badges: async ({ user }) => ({ items: await lists.badges(user.id) }),
  };
}
