import { LEGO_ID, mainDigits, searchWords, squeeze } from "@studshelf/core";
import type { SetFacts } from "../catalog-source";
import { numberShape } from "./spelling";

/** A set's facts in the forms in which they are compared with a box. */
export interface KnownSet {
  id: string;
  brandId: string;
  number: string;
  digits: string;
  nameWords: string[];
  theme: string | undefined;
  pieces: string | undefined;
  barcode: number | undefined;
}

function prepare({ id, brandId, setNumber, name, theme, pieces, ean }: SetFacts): KnownSet {
  // Catalogs tell LEGO's sets of one number apart by a suffix that no box bears.
  const printed = brandId === LEGO_ID ? setNumber.replace(/-\d+$/, "") : setNumber;
  return {
    id,
    brandId,
    number: numberShape(printed),
    digits: mainDigits(printed),
    nameWords: [...new Set(searchWords(name))].filter(
      (word) => word.length > 1 && word !== brandId && word !== printed,
    ),
    theme: theme ? squeeze(theme) : undefined,
    pieces: pieces ? String(pieces) : undefined,
    barcode: ean ? Number(ean) : undefined,
  };
}

export class KnownSets {
  private readonly sets = new Map<string, KnownSet>();
  private readonly namesWithWord = new Map<string, number>();

  put(facts: SetFacts): void {
    this.remove(facts.id);
    const set = prepare(facts);
    this.sets.set(set.id, set);
    this.countWords(set, 1);
  }

  remove(id: string): void {
    const set = this.sets.get(id);
    if (set) this.countWords(set, -1);
    this.sets.delete(id);
  }

  all(): KnownSet[] {
    return [...this.sets.values()];
  }

  /** 1 for a word in a single set's name, and towards 0 for a word in many. */
  rarity(word: string): number {
    return 1 / (1 + Math.log10(this.namesWithWord.get(word) || 1));
  }

  private countWords({ nameWords }: KnownSet, change: 1 | -1): void {
    for (const word of nameWords) {
      this.namesWithWord.set(word, (this.namesWithWord.get(word) ?? 0) + change);
    }
  }
}
