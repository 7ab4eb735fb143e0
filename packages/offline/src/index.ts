export { adding, changing, type Edit, type NewFields, removing, unlessRefused } from "./edits";
export type { PhotoFiles } from "./photos";
export type { RefusedEdit } from "./records";
export { openShelf, type Shelf } from "./shelf";
export type { Snapshot } from "./snapshot";
export { createSyncLoop, type SyncLoop, type SyncStatus } from "./sync/loop";
export type { KeyValueStorage } from "./vault/root";
