const DECIMAL_MARKS = ["point", "comma"] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

const SPELLED_WITH: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?(e[+-]?\d{1,2})?$/i,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?(e[+-]?\d{1,2})?$/i,
};

const AMOUNT_DECIMALS = 4;

/** `1.174,50` as `1174.50`, or nothing if the figure cannot have been written with that mark. */
export function readDecimal(figure: string, mark: DecimalMark): string | undefined {
  const [, grouped = "", fraction = "", exponent = ""] = SPELLED_WITH[mark].exec(figure) ?? [];
  if (!(grouped || fraction) || (exponent && /\D/.test(grouped))) return undefined;
  const plain = `${grouped.replace(/\D/g, "") || 0}.${fraction || 0}`;
  // Only a spreadsheet's floating point gives exponents and long fractions.
  const isFloat = exponent !== "" || fraction.length > AMOUNT_DECIMALS;
  return isFloat ? Number(plain + exponent).toFixed(AMOUNT_DECIMALS) : plain;
}

const AROUND_A_COUNT =
  /^(?:[x×~≈]|ca\.?|about|approx\.?) ?| ?(?:[x×+]|pcs?|pi[eè]ces?|parts|bricks|teile|steine|st(?:k|ück|uks)?|pe[cç]as|piezas|pezzi|pz|szt|sets?|cop(?:y|ies))\.?$/gi;

/** A whole number. Counts have no fraction, so `8.388` and `8,388` need no question. */
export function readCount(cell: string): number | undefined {
  if (/^\d+$/.test(cell)) return Number(cell);
  const figure = cell.normalize("NFKC").replace(AROUND_A_COUNT, "");
  const whole = DECIMAL_MARKS.map((mark) => Number(readDecimal(figure, mark))).filter(
    Number.isInteger,
  );
  return whole.length ? Math.max(...whole) : undefined;
}
