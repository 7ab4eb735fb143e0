import { currenciesOf, splitPrice } from "../cells/prices";
import { filledWidth } from "../read/sheet";
import type { Row } from "./row";

type PriceRole = "price" | "targetPrice";

const NOT_AN_AMOUNT = "Use an amount such as 49.99";

/** `49,99` without quotes, in a file that commas separate, becomes two cells and a long row. */
function isCutAtComma({ cells, reading }: Row, column: number): boolean {
  return (
    filledWidth(cells) > reading.sheet.headerWidth &&
    /^\D*\d+,\d\d?\D*$/.test(`${cells[column]},${cells[column + 1]}`)
  );
}

/** A price's currency is the first one named: by the price, its row, its header, or the user. */
export function readMoney(
  row: Row,
  role: PriceRole,
  usualCurrency: string,
): { amount: string | null; currency: string } {
  const column = row.reading.columnOf.get(role) ?? -1;
  const { figure, currencies: ofPrice } =
    splitPrice(row.value(role)) ?? row.refuse(role, NOT_AN_AMOUNT);
  if (figure && isCutAtComma(row, column)) {
    row.refuse(role, "Its decimal comma cuts it in two. Put the price in quotes");
  }
  const amount = figure
    ? (row.reading.readers.get(role)?.read(figure) ?? row.refuse(role, NOT_AN_AMOUNT))
    : null;

  const stated = row.value("currency");
  const ofRow = currenciesOf(stated);
  if (stated && ofRow.length === 0) row.refuse("currency", "Use a code such as EUR or USD");
  if (stated && ofPrice.length > 0 && !ofPrice.some((code) => ofRow.includes(code))) {
    row.refuse(role, `The row's currency says ${stated}`);
  }

  // A sign such as `$` leaves several currencies open, which each later source narrows down.
  const named = [ofRow, row.reading.headerCurrencies[column] ?? []].reduce((open, codes) => {
    const shared = open.length > 0 ? open.filter((code) => codes.includes(code)) : codes;
    return shared.length > 0 ? shared : open;
  }, ofPrice);
  const currency = named.includes(usualCurrency) ? usualCurrency : (named[0] ?? usualCurrency);
  if (amount && named.length !== 1) {
    row.remarks.push(currency === usualCurrency ? "noCurrency" : "sharedSign");
  }
  return { amount, currency };
}
