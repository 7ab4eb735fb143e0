/**
 * A cell that a spreadsheet would run. Export puts an apostrophe before it. Cells that already
 * look escaped get one more, so that taking one away always gives the user's text back.
 */
export const FORMULA = /^(?:['\s]*[=+\-@＝＋－＠]|'*[\t\r])/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
