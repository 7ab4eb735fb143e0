import { Failure, LEGO_ID } from "@studshelf/core";
import type { DateOrder } from "../cells/days";
import { keyword, keywords } from "../cells/keyword";
import { CSV_COLUMNS } from "../export/columns";
import type { ColumnRole } from "./roles";

/** What is known of the program that wrote a file. */
export interface Layout {
  source: string;
  /** Columns whose header alone would mislead, by keyword. Null leaves one out. */
  roles?: ReadonlyMap<string, ColumnRole | null>;
  brandId?: string;
  dateOrder?: DateOrder;
  /** Text is the user's to the last space, and is not tidied. */
  verbatim?: boolean;
}

export const STUDSHELF: Layout = {
  source: "Studshelf",
  roles: new Map(CSV_COLUMNS.map(([header, role]) => [keyword(header), role])),
  verbatim: true,
};

export const REBRICKABLE: Layout = { source: "Rebrickable", brandId: LEGO_ID };

const BRICKSET: Layout = {
  source: "Brickset",
  brandId: LEGO_ID,
  dateOrder: "dayFirst",
  roles: new Map([
    ["number", "setNumber"],
    ["qtyowned", "owned"],
    ["wanted", "wanted"],
    ["want", "wanted"],
    ["qtywanted", "wanted"],
    // Brickset does not say which end of its scale is the highest.
    ["priority", null],
  ]),
};

const BRICKECONOMY: Layout = {
  source: "BrickEconomy",
  brandId: LEGO_ID,
  roles: new Map([
    ["number", "setNumber"],
    ["condition", null],
  ]),
};

/** Headers that are all there in such a file. Spaces part the spellings of one header. */
const signature = (...headers: string[]): RegExp[] => headers.map(keywords);

const SIGNATURES: readonly (readonly [Layout, RegExp[]])[] = [
  [STUDSHELF, signature("brand", "setnumber", "list", "targetprice", "addedat")],
  [REBRICKABLE, signature("setnumber", "includes?spares inventory(?:ver|version|id)")],
  [
    BRICKSET,
    signature("number", "theme", "subtheme", "u[ks](?:retail)?price rrp(?:gbp|usd) qtyownednew"),
  ],
  [BRICKSET, signature("collectionid", "setnumber", "dateacquired")],
  [BRICKECONOMY, signature("number", "theme", "subtheme", "retail", "owned paid")],
];

const WRONG_EXPORTS: readonly (readonly [string, RegExp[]])[] = [
  ["minifigures", signature("(?:mini)?fig(?:ure)?(?:num|number|id)")],
  [
    "loose parts",
    signature("part(?:num|number|no|id)? elementid designid blitemno", ".*colou?r.*"),
  ],
];

/** The layout of a known site's export. Refuses an export of something other than sets. */
export function recogniseLayout(headers: readonly string[]): Layout | undefined {
  const words = headers.map(keyword);
  const isSigned = ([, patterns]: readonly [unknown, RegExp[]]): boolean =>
    patterns.every((pattern) => words.some((word) => pattern.test(word)));
  const layout = SIGNATURES.find(isSigned)?.[0];
  const listed =
    layout || words.includes("setnumber") ? undefined : WRONG_EXPORTS.find(isSigned)?.[0];
  if (listed) {
    throw new Failure(
      "invalid",
      `This file lists ${listed}, not sets. Export your sets and choose that file.`,
    );
  }
  return layout;
}
