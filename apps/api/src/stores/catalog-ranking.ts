import {
  type Brand,
  type CatalogFacts,
  type CatalogSet,
  indexWords,
  joinedWords,
  LIMITS,
  mainDigits,
} from "@studshelf/core";
import { and, desc, type SQL, sql } from "drizzle-orm";
import type { PooledDb } from "../db/connection";
import { given } from "../db/given";
import { prepareManyRows } from "../db/many-rows";
import { catalogSets } from "../db/schema/catalog";
import { catalogSetColumns, isListed } from "./catalog-columns";

/** Each kind of match brings at most this many sets to the ranking, so broad queries stay fast. */
const CANDIDATES = sql.raw("150");

/** Sets from this size up are the ones that people look for, among the spare parts and giveaways. */
const LARGE_FROM = 500;

// Words hold only letters and digits, and brand ids are slugs, so quoting them is safe.
const brandTerm = (brandId: string): string => `'@${brandId}'`;
const LARGE = "'#large'";

type SearchColumns = Pick<
  typeof catalogSets.$inferInsert,
  "words" | "searchName" | "mainDigits" | "prominence"
>;

/** What a set stores in order to be found. Its own words have weight A. */
export function searchColumns(set: CatalogFacts, brand: Brand | undefined): SearchColumns {
  const { own, theme } = indexWords(set, brand);
  const pieces = set.pieces || (brand?.isMainstream ? 1 : LARGE_FROM);
  const terms = [...own.map((word) => `'${word}':1A`), ...theme.map((word) => `'${word}':1`)];
  return {
    words: [...terms, brandTerm(set.brandId), pieces < LARGE_FROM ? "" : LARGE].join(" "),
    searchName: joinedWords(set.name),
    mainDigits: mainDigits(set.setNumber),
    prominence: Math.log(pieces) - set.name.length / 15 + (brand?.isFeatured ? 0.5 : 0),
  };
}

/** The best sets that have, for each word of the query, one of its spellings. */
type Ranking = (
  query: string,
  spellings: string[][],
  brandId: string | undefined,
) => Promise<CatalogSet[]>;

export function catalogRanking(db: PooledDb): Ranking {
  const { words, searchName, brandId, setNumber, prominence } = catalogSets;
  // If the planner saw the words, it would scan the table for common ones.
  const has = (terms: string): SQL => sql`(${words} @@ ${given(terms, "tsquery")})`;
  const phrase = given("phrase");
  const beginsSo = sql`${searchName} between ${phrase} and ${given("pastPhrase")}`;
  const isOfBrand = sql`${brandId} = coalesce(${given("brandId")}, ${brandId})`;
  const some = (where: SQL): SQL =>
    sql`array(select ctid from ${catalogSets} where ${where} limit ${CANDIDATES})`;
  // Beginnings of words cost the most to look up, and rank below enough whole words anyway.
  const candidates = sql`${some(has("largeWhole"))} || ${some(sql`${beginsSo} order by ${searchName}`)} || (
    select case when cardinality(own) < ${CANDIDATES} then own || ${some(has("begun"))} else own end
    from (select ${some(has("wholeOwn"))} as own offset 0) as found)`;

  const ranked = prepareManyRows(db, "catalog_search", catalogSetColumns, (columns) =>
    db
      .select(columns)
      .from(catalogSets)
      .where(
        and(
          sql`ctid = any(${candidates})`,
          // "is true" keeps the planner on the candidates, and off the indexes.
          sql`(${has("begun")} or ${beginsSo} and ${isOfBrand}) is true`,
          isListed,
        ),
      )
      .orderBy(
        sql`array_position(${sql.placeholder("numbers")}::text[], lower(${setNumber} collate "C"))`,
        desc(sql`${searchName} = ${phrase}`),
        desc(sql`${prominence} + 4 * ${has("whole")}::int + 2 * ${has("begunOwn")}::int`),
        catalogSets.setKey,
      )
      .limit(LIMITS.searchResults),
  );

  return (query, spellings, brand) => {
    const terms = (mark: string): string =>
      spellings
        .map((ofWord) => `(${ofWord.map((word) => `'${word}'${mark}`).join("|")})`)
        .concat(brand ? brandTerm(brand) : [])
        .join("&");
    return ranked({
      whole: terms(""),
      largeWhole: `${terms("")}&${LARGE}`,
      wholeOwn: terms(":A"),
      begun: terms(":*"),
      begunOwn: terms(":*A"),
      phrase: joinedWords(query),
      pastPhrase: `${joinedWords(query)}\u{10FFFF}`,
      brandId: brand ?? null,
      numbers: [...query.toLowerCase().split(/\s+/), ...spellings.flat()].filter((word) =>
        /\d/.test(word),
      ),
    });
  };
}
