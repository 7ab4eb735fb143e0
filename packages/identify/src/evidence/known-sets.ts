import { LEGO_ID, mainDigits, searchWords, squeeze } from "@studshelf/core";
import type { SetFacts } from "../catalog-source";
import { numberShape } from "./spelling";

/** From this length on, a number still tells its set when it is misread by a character or two. */
export const LONG_NUMBER = 8;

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

type Register = Map<string, KnownSet[]>;

/** The catalog's sets, filed under what a box may bear. */
export class KnownSets {
  private readonly byId = new Map<string, KnownSet>();
  private readonly byWord: Register = new Map();
  private readonly byCode: Register = new Map();
  private readonly byLongNumber: Register = new Map();

  put(facts: SetFacts): void {
    this.remove(facts.id);
    const set = prepare(facts);
    this.byId.set(set.id, set);
    for (const [register, key] of this.placesOf(set)) {
      if (!register.get(key)?.push(set)) register.set(key, [set]);
    }
  }

  remove(id: string): void {
    const set = this.byId.get(id);
    if (!set) return;
    this.byId.delete(id);
    for (const [register, key] of this.placesOf(set)) {
      const filed = register.get(key);
      filed?.splice(filed.indexOf(set), 1);
    }
  }

  withIds(ids: Iterable<string>): KnownSet[] {
    return [...ids].flatMap((id) => this.byId.get(id) ?? []);
  }

  /** A code is a set's number, its main digits or its barcode. */
  withCodes(codes: string[]): KnownSet[] {
    return codes.flatMap((code) => this.byCode.get(code) ?? []);
  }

  withNameWord(isWanted: (word: string) => boolean): KnownSet[] {
    return filedUnder(this.byWord, isWanted);
  }

  withLongNumber(isWanted: (number: string) => boolean): KnownSet[] {
    return filedUnder(this.byLongNumber, isWanted);
  }

  /** 1 for a word in a single set's name, and towards 0 for a word in many. */
  rarity(word: string): number {
    return 1 / (1 + Math.log10(this.byWord.get(word)?.length || 1));
  }

  private *placesOf(set: KnownSet): Iterable<[Register, key: string]> {
    const { nameWords, number, digits, barcode } = set;
    for (const word of nameWords) yield [this.byWord, word];
    for (const code of new Set([number, digits, barcode])) if (code) yield [this.byCode, `${code}`];
    if (number.length >= LONG_NUMBER) yield [this.byLongNumber, number];
  }
}

function filedUnder(register: Register, isWanted: (key: string) => boolean): KnownSet[] {
  return [...register.keys()].filter(isWanted).flatMap((key) => register.get(key) ?? []);
}
