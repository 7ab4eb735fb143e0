import type { Brand } from "./brand";
import type { CatalogFacts } from "./catalog-set";
import { mainDigits } from "./set-number";
import { searchWords } from "./text";

const MOST_QUERY_WORDS = 12;
const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];

/** The words of `text`, and each hyphenated one also in one piece: `x`, `wing`, `xwing`. */
function wordsAndCompounds(text: string): string[] {
  const compounds = text.split(/\s+/).map((part) => searchWords(part).join(""));
  return [...searchWords(text), ...compounds];
}

/** The words by which a set is found. Those of its theme rank below its own. */
export function indexWords(
  set: Pick<CatalogFacts, "name" | "setNumber" | "theme">,
  brand: Brand | undefined,
): { own: string[]; theme: string[] } {
  const brandNames = brand ? [brand.name, ...brand.aliases] : [];
  const own = new Set([
    ...wordsAndCompounds(`${set.name} ${set.setNumber}`),
    mainDigits(set.setNumber),
    ...brandNames.flatMap((name) => wordsAndCompounds(name.replaceAll(" ", "-"))),
  ]);
  own.delete("");
  return { own: [...own], theme: searchWords(set.theme ?? "").filter((word) => !own.has(word)) };
}

/** The words of a query. A number pasted from a LEGO site (`10305-1`) finds its box number. */
export function queryWords(query: string): string[] {
  const words = searchWords(query.replace(/(\d)-1(?=\s|$)/g, "$1"));
  return [...new Set(words)].slice(0, MOST_QUERY_WORDS);
}

/** Every spelling that is one slip away. Numbers and very short words are taken as typed. */
export function typoVariants(word: string): string[] {
  if (!/^[a-z]{3,24}$/.test(word)) return [];
  const variants = new Set<string>();
  for (let at = 0; at <= word.length; at++) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    variants.add(head + tail.slice(1));
    variants.add(head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2));
    for (const letter of ALPHABET) {
      variants.add(head + letter + tail).add(head + letter + tail.slice(1));
    }
  }
  return [...variants].filter((variant) => variant.length > 2 && !variant.startsWith(word));
}
