export type { Collection } from "./collection";
export { assignRole, type ColumnRole, ROLE_LABELS } from "./columns/roles";
export { exportCsv } from "./export/csv";
export { exportJson } from "./export/json";
export { IMPORT_LIMITS } from "./limits";
export { type ImportChoices, suggestChoices } from "./plan/choices";
export type { Outcome } from "./plan/outcomes";
export { type ImportPlan, planImport, type RowError } from "./plan/plan";
export { type ImportFile, readImportFile } from "./read/file";
export {
  type ListDestination,
  type RoutedList,
  readRebrickable,
  suggestDestination,
} from "./read/rebrickable";
export type { Sheet } from "./read/sheet";
