import type { Brand } from "./brand";
import type { CatalogFacts } from "./catalog-set";
import { mainDigits } from "./set-number";
import { searchWords, squeeze } from "./text";

const MOST_QUERY_WORDS = 12;
const LONGEST_WORD = 100;
const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];

/** People type these around a name that does not have them. */
const FILLERS = ["the", "a", "and", "of", "set", "no", "nr"];

const clipped = (word: string): string =>
  word.length > LONGEST_WORD ? [...word].slice(0, LONGEST_WORD).join("") : word;

/** The words of `text` in one piece, so that "Tree House" equals "Treehouse". */
export const joinedWords = (text: string): string => clipped(squeeze(text));

/** The words of `text`, and each hyphenated one also in one piece: `x`, `wing`, `xwing`. */
function wordsAndCompounds(text: string): string[] {
  return [...searchWords(text).map(clipped), ...text.split(/\s+/).map(joinedWords)];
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
    ...brandNames.flatMap((name) => [...searchWords(name), joinedWords(name)]),
  ]);
  own.delete("");
  const theme = set.theme ? [...wordsAndCompounds(set.theme), joinedWords(set.theme)] : [];
  return { own: [...own], theme: [...new Set(theme)].filter((word) => word && !own.has(word)) };
}

/** The words of a query. A number pasted from a LEGO site (`10305-1`) finds its box number. */
export function queryWords(query: string): string[] {
  const words = [...new Set(searchWords(query.replace(/(\d)-1(?=\s|$)/g, "$1")).map(clipped))];
  // The last word may be the beginning of a longer one.
  return words
    .filter((word) => !FILLERS.includes(word) || word === words.at(-1))
    .slice(0, MOST_QUERY_WORDS);
}

/** A word as typed and, for a plural, its singular. */
export function spellingsOf(word: string): string[] {
  return /^[a-z]{3,}[^s]s$/.test(word) ? [word, word.slice(0, -1)] : [word];
}

/** What else a word may have meant: each spelling one slip away, or the digits of `mk13056`. */
export function respellingsOf(word: string): string[] {
  if (/^[a-z]+\d{4,}$/.test(word)) return [mainDigits(word)].filter(Boolean);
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
