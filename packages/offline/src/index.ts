export { adding, changing, type Edit, type NewFields, removing } from "./edits";
export type { PhotoFiles } from "./photos";
export { photoKey, type RefusedEdit, type WaitingPhoto } from "./records";
export { openShelf, type Saved, type Shelf } from "./shelf";
export type { Snapshot } from "./snapshot";
export { type SyncLoop, type SyncStatus, startSyncLoop } from "./sync/loop";
export type { KeyValueStorage } from "./vault/root";
