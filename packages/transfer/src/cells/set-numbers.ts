/** A set number without what people and spreadsheets put around it: `#10305`, `="011"`, `10,305`. */
export function bareSetNumber(cell: string): string {
  if (/^[A-Za-z\d-]*$/.test(cell)) return cell;
  const number = cell
    .normalize("NFKC")
    .replace(/^="(.*)"$/, "$1")
    .replace(/^(?:(?:set|lego) )?(?:['#]|n[or]\.? |n[or]\.)? ?(?=\d)/i, "")
    .replace(/[‐–]/g, "-");
  return /^[1-9]\d{0,2}(?:[., ]\d{3})+$/.test(number) ? number.replace(/\D/g, "") : number;
}

/** Parts "10305 Lion Castle" or "Lion Castle (10305)", for sheets that have one column for both. */
export function splitNumberAndName(cell: string): { number: string; name: string } | undefined {
  const leading = /^#?([A-Z]{0,2}\d{3,7}[A-Z]?(?:-\d+)?)(?: [-–]|:)? (\p{L}.*)$/u.exec(cell);
  if (leading) return { number: leading[1] ?? "", name: leading[2] ?? "" };
  const trailing = / \(#?([A-Z]{0,2}\d{3,7}[A-Z]?(?:-\d+)?)\)$/.exec(cell);
  return trailing ? { number: trailing[1] ?? "", name: cell.slice(0, trailing.index) } : undefined;
}

/** Whether a cell has the usual shape of a set number, which a row's index and a year have not. */
export function looksLikeSetNumber(cell: string): boolean {
  const number = bareSetNumber(cell);
  return (
    /^(?:[a-z]{1,4}\d{0,2}[-_]?[a-z]?)?\d{3,8}[a-z]{0,2}(?:-\d{1,2}|\.0)?$/i.test(number) &&
    !/^(?:19[5-9]|20[0-3])\d$/.test(number)
  );
}
