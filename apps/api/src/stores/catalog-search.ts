import { type CatalogSet, queryWords, respellingsOf, spellingsOf } from "@studshelf/core";
import type { PooledDb } from "../db/connection";
import { isAnyGiven } from "../db/given";
import { wordBeginnings } from "../db/schema/catalog";
import { catalogRanking } from "./catalog-ranking";

export type CatalogSearch = (query: string, brandId: string | undefined) => Promise<CatalogSet[]>;

export function catalogSearch(db: PooledDb): CatalogSearch {
  const rank = catalogRanking(db);
  const beginnings = db
    .select()
    .from(wordBeginnings)
    .where(isAnyGiven(wordBeginnings.letters, "spellings"))
    .prepare("word_beginnings");

  /** Leaves out those that no word of the catalog begins with. It keeps only plain letters on file. */
  async function possibleAmong(spellings: string[]): Promise<string[]> {
    const onFile = new Set((await beginnings.execute({ spellings })).map((row) => row.letters));
    return spellings.filter((spelling) => onFile.has(spelling) || /[^a-z]/.test(spelling));
  }

  /** Corrects the words that the catalog lacks, or any word if it has them all. */
  async function respell(typed: string[]): Promise<string[][]> {
    const possible = typed.length > 1 ? await possibleAmong(typed) : [];
    const trusted = possible.length < typed.length ? possible : [];
    return Promise.all(
      typed.map(async (word) =>
        trusted.includes(word) ? [word] : [word, ...(await possibleAmong(respellingsOf(word)))],
      ),
    );
  }

  return async (query, brandId) => {
    const typed = queryWords(query);
    if (!typed.length) return [];
    const found = await rank(query, typed.map(spellingsOf), brandId);
    return found.length ? found : rank(query, await respell(typed), brandId);
  };
}
