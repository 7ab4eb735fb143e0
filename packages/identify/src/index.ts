export type { CatalogSource, IndexedSet } from "./catalog-source";
export type { Identification } from "./evidence/verdict";
export { createIdentifier, type Identifier } from "./identifier";
export { createPhotoDescriber, type PhotoDescriber } from "./photo-describer";
export { PHOTO_SUMMARY_BYTES } from "./photos/format";
