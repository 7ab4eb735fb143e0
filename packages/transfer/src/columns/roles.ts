/** What a column can be read as, in the order in which the user is offered them. */
export const ROLE_LABELS = {
  setNumber: "Set number",
  brandId: "Brand",
  name: "Name",
  pieces: "Pieces",
  status: "Status",
  quantity: "Quantity",
  price: "Price paid",
  currency: "Currency",
  purchaseDate: "Purchase date",
  notes: "Notes",
  extraNote: "Add to notes",
  location: "Location",
  tags: "Tags",
  startedOn: "Date started",
  builtOn: "Date built",
  addedAt: "Date added",
  list: "Set or wish",
  owned: "Owned or not",
  wanted: "Wanted or not",
  built: "Built or not",
  gone: "Sold or not",
  targetPrice: "Target price",
  priority: "Priority",
  retireDate: "Retirement date",
  variant: "LEGO variant",
  photoPath: "Studshelf photo",
} as const;

export type ColumnRole = keyof typeof ROLE_LABELS;

export const PRICE_ROLES: readonly ColumnRole[] = ["price", "targetPrice"];
export const DATE_ROLES: readonly ColumnRole[] = [
  "purchaseDate",
  "startedOn",
  "builtOn",
  "retireDate",
  "addedAt",
];

/** Each column's role, or null where it is left out. Only `extraNote` can be there twice. */
export type Mapping = readonly (ColumnRole | null)[];

/** Gives a column a role, and takes that role from the column that had it. */
export function assignRole(mapping: Mapping, column: number, role: ColumnRole | null): Mapping {
  return mapping.map((held, index) => {
    if (index === column) return role;
    return held === role && role !== "extraNote" ? null : held;
  });
}
