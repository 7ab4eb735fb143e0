import type {
  BadgeAward,
  Brand,
  CarriedFacts,
  Change,
  Entry,
  FieldsOf,
  ListName,
  PulledRow,
  UploadKind,
} from "@studshelf/core";
import type { Vault, Writes } from "./vault/vault";

/** What the server last said of a row. A deleted row stays only while queued edits need it. */
export interface ServerRow<L extends ListName = ListName> {
  row?: PulledRow<L>;
  deletedAt?: string;
}

export interface QueuedEdit<L extends ListName = ListName> {
  list: L;
  change: Change<L>;
  /** The correction that went into its stamp, so that a better one can replace it. */
  clockOffset: number;
  /** Shown until a pull brings the server's own facts. */
  catalog?: CarriedFacts;
  /** Shown where the change relies on fields that only the server has. */
  whole?: Partial<FieldsOf[L]>;
  /** The owned set whose refusal calls this edit off. */
  needsSet?: string;
}

export interface RefusedEdit<L extends ListName = ListName> {
  list: L;
  /** The entry as it would have been. */
  entry: Entry<L>;
  fields: Partial<FieldsOf[L]>;
  reason: string;
}

export interface WaitingPhoto {
  kind: UploadKind;
  targetId: string;
  file: string;
  chosenAt: string;
  refusal?: string;
}

export interface SyncState {
  clockOffset: number;
  /** The server's time when the offset was last confirmed. */
  heardAt?: number;
  generation?: string;
  cursors: Partial<Record<ListName, string>>;
  /** The server was restored from a backup, and has not had this device's copy yet. */
  owesCopy?: boolean;
}

/** Everything that a device stores of one account. These shapes are the stored format. */
export interface Tables {
  owned: ServerRow;
  wishlist: ServerRow;
  /** By a rising number. */
  queue: QueuedEdit;
  /** By `rowKey`. */
  refused: RefusedEdit;
  /** By `photoKey`. */
  photos: WaitingPhoto;
  /** By the wish's id. */
  readAlerts: { sent: boolean };
  /** By the badge's code. */
  badges: BadgeAward;
  /** One record each, under `ONLY`. */
  brands: Brand[];
  sync: SyncState;
}

export type Store = Vault<Tables>;
export type StoreWrites = Writes<Tables>;

export const ONLY = "only";

export const rowKey = (list: ListName, id: string): string => `${list}/${id}`;
export const photoKey = (kind: UploadKind, targetId: string): string => `${kind}/${targetId}`;

export function syncState(store: Store): SyncState {
  return store.table("sync").get(ONLY) ?? { clockOffset: 0, cursors: {} };
}

export function withSyncState(store: Store, changes: Partial<SyncState>): StoreWrites {
  return { sync: [[ONLY, { ...syncState(store), ...changes }]] };
}
