export { adding, changing, type Edit, type NewFields, removing, unlessRefused } from "./edits";
export type { PhotoFiles } from "./photos";
export { photoKey, type RefusedEdit, type WaitingPhoto } from "./records";
export { openShelf, type Saved, type Shelf } from "./shelf";
export type { Snapshot } from "./snapshot";
export { createSyncLoop, type SyncLoop, type SyncStatus } from "./sync/loop";
export type { KeyValueStorage } from "./vault/root";
