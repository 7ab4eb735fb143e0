import {
  type Brand,
  type CatalogFacts,
  type CatalogSet,
  indexWords,
  LIMITS,
  mainDigits,
  queryWords,
  searchWords,
  typoVariants,
} from "@studshelf/core";
import { and, desc, type SQL, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { brands, catalogSets, wordBeginnings } from "../db/schema/catalog";
import { catalogSetColumns, isListed } from "./catalog-columns";

/** Each kind of match brings at most this many sets to the ranking, so broad queries stay fast. */
const CANDIDATES = sql.raw("300");

export type CatalogSearch = (query: string, brandId: string | undefined) => Promise<CatalogSet[]>;

type SearchColumns = Pick<typeof catalogSets.$inferInsert, "words" | "searchName" | "mainDigits">;

// Words hold only letters and digits, and brand ids are slugs, so quoting them is safe.
const brandTerm = (brandId: string): string => `'@${brandId}'`;

/** What a set stores in order to be found. Its own words have weight A. */
export function searchColumns(set: CatalogFacts, brand: Brand | undefined): SearchColumns {
  const { own, theme } = indexWords(set, brand);
  const terms = [...own.map((word) => `'${word}':1A`), ...theme.map((word) => `'${word}':1`)];
  return {
    words: [...terms, brandTerm(set.brandId)].join(" "),
    searchName: searchWords(set.name).join(" "),
    mainDigits: mainDigits(set.setNumber),
  };
}

export function catalogSearch(db: Db): CatalogSearch {
  const { words, searchName } = catalogSets;
  const phrase = sql.placeholder("phrase");
  // The subquery hides the words from the planner, which would scan the table for common ones.
  const has = (terms: string): SQL => sql`${words} @@ (select ${sql.placeholder(terms)}::tsquery)`;
  const startsWithPhrase = sql`${searchName} between ${phrase} and ${phrase} || chr(1114111)`;
  const some = (where: SQL): SQL =>
    sql`array(select ctid from ${catalogSets} where ${where} limit ${CANDIDATES})`;

  const ranked = db
    .select(catalogSetColumns)
    .from(catalogSets)
    .where(
      and(
        sql`ctid = any(${some(has("wholeOwn"))} || ${some(has("begun"))}
          || ${some(sql`${startsWithPhrase} order by ${searchName}`)})`,
        sql`(${has("begun")}) is true`,
        isListed,
      ),
    )
    .orderBy(
      sql`array_position(${sql.placeholder("numbers")}::text[], lower(${catalogSets.setNumber}))`,
      desc(sql`${searchName} = ${phrase}`),
      desc(has("wholeOwn")),
      desc(has("begunOwn")),
      sql`cardinality(string_to_array(${searchName}, ' '))`,
      desc(sql`${catalogSets.brandId} in (select id from ${brands} where is_featured)`),
      sql`length(${searchName})`,
      sql`${catalogSets.year} desc nulls last`,
      catalogSets.setKey,
    )
    .limit(LIMITS.searchResults)
    .prepare("catalog_search");

  const beginnings = db
    .select()
    .from(wordBeginnings)
    .where(
      sql`${wordBeginnings.letters} = any(array(select unnest(${sql.placeholder("spellings")}::text[])))`,
    )
    .prepare("catalog_word_beginnings");

  async function knownAmong(spellings: string[]): Promise<string[]> {
    return (await beginnings.execute({ spellings })).map((row) => row.letters);
  }

  /** Corrects the words that the catalog lacks, or any word if it has them all. */
  async function respell(typed: string[]): Promise<string[][]> {
    const known = await knownAmong(typed);
    const isLacking = (word: string): boolean => /^[a-z]+$/.test(word) && !known.includes(word);
    const trusted = typed.some(isLacking) ? known : [];
    return Promise.all(
      typed.map(async (word) =>
        trusted.includes(word) ? [word] : [word, ...(await knownAmong(typoVariants(word)))],
      ),
    );
  }

  return async (query, brandId) => {
    const typed = queryWords(query);
    if (!typed.length) return [];

    const find = (spellings: string[][]): Promise<CatalogSet[]> => {
      const terms = (mark: string): string =>
        spellings
          .map((ofWord) => `(${ofWord.map((word) => `'${word}'${mark}`).join("|")})`)
          .concat(brandId ? brandTerm(brandId) : [])
          .join("&");
      return ranked.execute({
        begun: terms(":*"),
        wholeOwn: terms(":A"),
        begunOwn: terms(":*A"),
        phrase: searchWords(query).join(" "),
        numbers: [...query.toLowerCase().split(/\s+/), ...typed].filter((word) => /\d/.test(word)),
      });
    };

    const found = await find(typed.map((word) => [word]));
    return found.length ? found : find(await respell(typed));
  };
}
