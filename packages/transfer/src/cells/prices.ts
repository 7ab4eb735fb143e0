import { CURRENCY_NAMES } from "@studshelf/core";
import { holdsNothing, keyword, keywords } from "./keyword";

/** Signs, and the currencies that each may mean. The first is taken where nothing else decides. */
const SIGNS: Record<string, string> = {
  "€ EURO EUROS": "EUR",
  "£ POUND POUNDS": "GBP",
  "$ DOLLAR DOLLARS": "USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU",
  US$: "USD",
  "C$ CA$ CAN$": "CAD",
  "A$ AU$": "AUD",
  NZ$: "NZD",
  S$: "SGD",
  HK$: "HKD",
  NT$: "TWD",
  MX$: "MXN",
  R$: "BRL",
  "¥": "JPY CNY",
  "円 YEN": "JPY",
  "元 RMB YUAN CN¥": "CNY",
  KR: "DKK SEK NOK ISK",
  "FR SFR": "CHF",
  "ZŁ ZL": "PLN",
  KČ: "CZK",
  FT: "HUF",
  LEI: "RON",
  "₹ RS": "INR",
  "₩": "KRW",
  "₽": "RUB",
  "₴": "UAH",
  "₺ TL": "TRY",
  "₪": "ILS",
  "₱": "PHP",
  "฿": "THB",
  RM: "MYR",
  RP: "IDR",
  R: "ZAR",
};

const CURRENCIES_BY_SIGN = new Map<string, readonly string[]>([
  ...Object.keys(CURRENCY_NAMES).map((code) => [code, [code]] as const),
  ...Object.entries(SIGNS).flatMap(([signs, codes]) =>
    signs.split(" ").map((sign) => [sign, codes.split(" ")] as const),
  ),
]);

/** The currencies that `€`, `eur`, `$` or `$ CAD` may mean: none if it is no currency. */
export function currenciesOf(sign: string): readonly string[] {
  if (!sign) return [];
  const plain = sign.normalize("NFKC").toUpperCase().replace(/[\s.]/g, "");
  return CURRENCIES_BY_SIGN.get(plain) ?? CURRENCIES_BY_SIGN.get(plain.replace(/[$€£¥]/, "")) ?? [];
}

const FREE = keywords(`
  free gift gifted present gwp gratis geschenkt? kostenlos cadeau offert gratuit regalo oferta
  presente gave prezent
`);

export interface PriceCell {
  /** Empty where the price is unknown, as under a bare `$`. */
  figure: string;
  currencies: readonly string[];
}

/** Parts `1.174,50 €` into its figure and its currency, or gives nothing if it is no price. */
export function splitPrice(cell: string): PriceCell | undefined {
  if (/^\d+(?:[.,]\d+)?$/.test(cell)) return { figure: cell, currencies: [] };
  if (holdsNothing(cell)) return { figure: "", currencies: [] };
  const text = cell.normalize("NFKC").replace(/(\d)[.,:][-–]{1,2}(?!\d)/, "$1");
  const figure =
    /(?:^[.,]|(?<=[$€£])[.,])?\d(?:[\d.,'’ ]*\d)?(?:e[+-]?\d+)?/i.exec(text)?.[0] ?? "";
  if (!figure && FREE.test(keyword(text))) return { figure: "0", currencies: [] };
  const sign = text.replace(figure || "-", "").trim();
  const currencies = currenciesOf(sign);
  return sign && currencies.length === 0 ? undefined : { figure, currencies };
}
