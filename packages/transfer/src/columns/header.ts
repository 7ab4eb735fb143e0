import { keyword } from "../cells/keyword";
import { currenciesOf } from "../cells/prices";

const LONGEST_HEADER = 80;

/** In brackets, these turn "Price" into something other than what was paid for one copy. */
const NOT_PAID = /rrp|msrp|uvp|pvp|retail|list|value|market|current|new|used|sold|sale|total/i;

function wordsOf(header: string): string[] {
  return header
    .slice(0, LONGEST_HEADER)
    .replace(/(\p{Ll})(\p{Lu}|\p{Sc})/gu, "$1 $2")
    .replaceAll("#", " number ")
    .split(/[\s_()[\]/,:-]+/);
}

/** The currencies that a header such as "Price (EUR)" or "Preis in €" may mean. */
export function headerCurrencies(header: string): readonly string[] {
  return (
    wordsOf(header)
      .map(currenciesOf)
      .findLast((codes) => codes.length > 0) ?? []
  );
}

function withoutCurrency(header: string): string {
  const words = wordsOf(header).filter((word) => currenciesOf(word).length === 0);
  return keyword(words.join(" ").replace(/ (?:in|en|em|i|w) *$/i, ""));
}

/** The keywords by which a header is known: as it stands, and without its remark in brackets. */
export function headerKeywords(header: string): string[] {
  const [beforeBrackets = ""] = header.split(/[([]/, 1);
  const hasRemark = beforeBrackets !== header && beforeBrackets !== "" && !NOT_PAID.test(header);
  return (hasRemark ? [header, beforeBrackets] : [header]).map(withoutCurrency);
}
