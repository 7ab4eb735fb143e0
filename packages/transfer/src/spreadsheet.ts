// The readers of tables and cells, for files other than a user's collection.
export { holdsNothing, keyword } from "./cells/keyword";
export { readCount } from "./cells/numbers";
export { currenciesOf, splitPrice } from "./cells/prices";
export { bareSetNumber } from "./cells/set-numbers";
export { columnReader, DATES, PRICES } from "./cells/spelling";
export { isTotalLine } from "./read/filler";
export { splitTable } from "./read/table";
export { decodeText } from "./read/text";
