import type { Identity } from "@studshelf/api/stores/accounts";
import type { DatedWish } from "@studshelf/api/stores/alerts";
import type { MediaRecord } from "@studshelf/api/stores/media";
import type { NewSubmission } from "@studshelf/api/stores/submissions";
import {
  type BadgeAward,
  type CarriedFacts,
  type CatalogSet,
  carriedFactsSchema,
  type Entry,
  joinCatalog,
  type ListName,
  liveFields,
  type RowState,
  type SetIdentity,
  type Submission,
  setKey,
  type User,
  type Version,
} from "@studshelf/core";

export interface Account {
  user: User;
  passwordHash: string | null;
  identities: Identity[];
  /** When each session expires, by its token's hash. */
  sessions: Map<string, string>;
  rows: { [L in ListName]: Map<string, RowState<L> & { revision: number }> };
  badges: BadgeAward[];
  alerts: Map<string, NonNullable<DatedWish["alert"]>>;
  dayOffset: number;
  generation: string;
}

export interface Listing {
  set: CatalogSet;
  withdrawn: boolean;
  photoFeatures: Uint8Array | null;
  revision: number;
}

/** What the fake API holds in place of a database. */
export class Memory {
  readonly accounts = new Map<string, Account>();
  /** By `setKey`. */
  readonly catalog = new Map<string, Listing>();
  readonly media = new Map<string, MediaRecord>();
  submissions: (NewSubmission & Pick<Submission, "status" | "reason" | "createdAt">)[] = [];
  revision = 0;

  account(id: string): Account {
    const account = this.accounts.get(id);
    if (!account) throw new Error(`No account has the id ${id}`);
    return account;
  }

  findAccount(matches: (account: Account) => boolean): Account | undefined {
    return [...this.accounts.values()].find(matches);
  }

  /** Everyone's rows of one set, in both lists. */
  rowsOf(key: string): (Required<Pick<RowState, "version">> & { revision: number })[] {
    return [...this.accounts.values()]
      .flatMap(({ rows }): (RowState & { revision: number })[] => [
        ...rows.owned.values(),
        ...rows.wishlist.values(),
      ])
      .filter((row): row is typeof row & { version: Version } =>
        Boolean(row.version && setKey(row.version.fields) === key),
      );
  }

  listedSets(): CatalogSet[] {
    return [...this.catalog.values()].flatMap(({ set, withdrawn }) => (withdrawn ? [] : set));
  }

  listed(key: string): CatalogSet | undefined {
    const listing = this.catalog.get(key);
    return listing?.withdrawn ? undefined : listing?.set;
  }

  factsOf(set: SetIdentity): CarriedFacts | null {
    return carriedFactsSchema.safeParse(this.listed(setKey(set))).data ?? null;
  }

  entries<L extends ListName>(userId: string, list: L): Entry<L>[] {
    return [...this.account(userId).rows[list]].flatMap(([id, row]) => {
      const fields = liveFields<L>(row);
      if (!fields || !row.version) return [];
      return [
        joinCatalog({ ...fields, id, updatedAt: row.version.updatedAt }, this.factsOf(fields)),
      ];
    });
  }
}
