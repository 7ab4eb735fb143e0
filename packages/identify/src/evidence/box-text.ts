import { type Brand, OTHER_BRAND_ID, searchWords, squeeze } from "@studshelf/core";
import type { Reading } from "../reading/reading";
import { type PrintedNumbers, printedNumbers } from "./printed-numbers";
import { editsToFind } from "./spelling";

/** A reading, sorted into what it says about a set. */
export interface BoxText extends PrintedNumbers {
  barcodes: Set<number>;
  /** Brands spelled right, and brands of which a logo may be one letter off. */
  brandsNamed: Set<string>;
  brandsHinted: Set<string>;
  hasWord(word: string): boolean;
}

/** What any box may say, whatever set is in it. */
const SMALL_PRINT = /warning|choking|buildingtoy|construction$|smallparts|[ck]ompatib/;
/** Shorter words turn up inside longer ones by chance. */
const MIN_LETTERS_INSIDE_LINE = 5;
const MIN_LETTERS_OF_LOGO = 4;

export function sortReading({ lines, barcodes }: Reading, brands: readonly Brand[]): BoxText {
  const texts = lines.map(({ text }) => text).filter((text) => !SMALL_PRINT.test(squeeze(text)));
  const words = new Set(texts.flatMap(searchWords));
  const squeezed = texts.map(squeeze);
  const wholeText = squeezed.join(" ");
  const hasWord = (word: string): boolean =>
    words.has(word) || (word.length >= MIN_LETTERS_INSIDE_LINE && wholeText.includes(word));

  const isNamed = (name: string): boolean =>
    hasWord(squeeze(name)) || searchWords(name).every((word) => words.has(word));
  const isHinted = (name: string): boolean => {
    const logo = squeeze(name);
    const isNear = (line: string): boolean =>
      line.length <= logo.length + 1 && editsToFind(logo, line) <= 1;
    return logo.length >= MIN_LETTERS_OF_LOGO && squeezed.some(isNear);
  };
  const brandsWhere = (isShown: (name: string) => boolean): Set<string> => {
    const isTelling = (name: string): boolean => !/^\w{0,2}$/.test(squeeze(name));
    const shown = brands.filter(
      ({ id, name, aliases }) =>
        id !== OTHER_BRAND_ID && [name, ...aliases].filter(isTelling).some(isShown),
    );
    return new Set(shown.map(({ id }) => id));
  };

  const brandsNamed = brandsWhere(isNamed);
  const brandWords = [...brandsNamed].flatMap((id) => [squeeze(id), ...searchWords(id)]);

  return {
    ...printedNumbers(lines, brandWords),
    // As numbers, since a UPC is its EAN without the leading zero.
    barcodes: new Set(barcodes.map(Number)),
    brandsNamed,
    brandsHinted: brandsWhere(isHinted),
    hasWord,
  };
}
