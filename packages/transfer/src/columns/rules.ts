import { brandFinder, KNOWN_BRANDS, mediaPathSchema } from "@studshelf/core";
import { namesOneDay } from "../cells/days";
import { keywords } from "../cells/keyword";
import { readCount } from "../cells/numbers";
import { splitPrice } from "../cells/prices";
import { looksLikeSetNumber, splitNumberAndName } from "../cells/set-numbers";
import { readFlag, readPriority, readStanding } from "../cells/words";
import type { ColumnRole } from "./roles";
import * as word from "./vocabulary";

interface Rule {
  role: ColumnRole;
  header: RegExp;
  /** For a header that can mean several things: what most cells below it must look like. */
  fits?: (cell: string) => boolean;
}

const { BRAND, BUILD, COST, COUNT, DATE, DESCRIPTION, EACH, ITEM, NAME, NUMBER } = word;
const { PAID, PIECES, PRICE, PURCHASE, SET, STATUS, paired } = word;

const NO_HEADER = "(?:)";

const findBrand = brandFinder(KNOWN_BRANDS);

const isBrand = (cell: string): boolean => findBrand(cell) !== undefined;
const isNumber = (cell: string): boolean =>
  looksLikeSetNumber(cell) || splitNumberAndName(cell) !== undefined;
const isWords = (cell: string): boolean => /\p{L}{3}/u.test(cell) && !cell.includes("://");
const isFlag = (cell: string): boolean => readFlag(cell) !== undefined;
const isFew = (cell: string): boolean => (readCount(cell) ?? 100) < 100;
const isStanding = (cell: string): boolean => readStanding(cell) !== undefined;
const isOne = (cell: string): boolean => cell === "1";
const isPrice = (cell: string): boolean => splitPrice(cell) !== undefined;
const isPriority = (cell: string): boolean => readPriority(cell) !== undefined;
const isAnswer = (cell: string): boolean => isFlag(cell) || isFew(cell) || isStanding(cell);

/** `headers` are patterns for a header's keyword, with white space between them. */
function rule(role: ColumnRole, headers: string, fits?: Rule["fits"]): Rule {
  return { role, header: keywords(headers), fits };
}

/** The first rule that suits a free column gives it its role, so surer rules come first. */
export const HEADER_RULES: readonly Rule[] = [
  rule("setNumber", paired(SET, NUMBER)),
  rule("setNumber", `${SET} sets ${paired(ITEM, NUMBER)} ${NUMBER} ${ITEM}`, isNumber),
  rule("setNumber", paired(SET, "id")),
  rule("setNumber", `${paired(ITEM, "id")} id`, isNumber),
  rule("brandId", `${BRAND}(?:name|id|${BRAND})? ${paired(SET, BRAND)}`),
  rule("brandId", "vendor company producer firma anbieter system type", isBrand),
  rule("name", paired(SET, NAME)),
  rule("name", `${NAME} ${paired(ITEM, NAME)}`),
  rule("name", `${SET} sets ${ITEM}`, isWords),
  rule("name", `(?:${SET}|${ITEM})?${DESCRIPTION}`, isWords),
  rule(
    "pieces",
    `${SET}?${PIECES}${EACH}? ${paired(PIECES, `(?:${COUNT}|${NUMBER}|zahl|nombre|nb|amount)`)}`,
  ),
  rule(
    "quantity",
    `${COUNT} ${paired("(?:owned|sets?)", COUNT)} (?:number|num|no)(?:ofsets|owned|ofcopies)`,
  ),
  rule("quantity", "amount howmany stock instock bestand nombre nb", isOne),
  rule("price", `(?:i|amount|valor)?${PAID}${EACH}? my(?:${PRICE}|${COST}) ek`, isPrice),
  rule("price", `${paired(`(?:${PAID}|${PURCHASE})`, `(?:${PRICE}|${COST}|amount|for)`)}${EACH}?`),
  rule("price", `${COST} ${paired(EACH, `(?:${PRICE}|${COST})`)}`),
  rule("price", `${SET}?${PRICE}`),
  rule(
    "currency",
    `(?:${PURCHASE}|price)?currency(?:code)? wa?e?hrung devise monnaie moneda moeda valuta waluta
    mena`,
  ),
  rule("purchaseDate", paired(PURCHASE, DATE)),
  rule(
    "purchaseDate",
    `${PURCHASE}(?:on|at|am|le|el|em|op)? ${DATE} ${paired("received", DATE)}`,
    namesOneDay,
  ),
  rule(
    "startedOn",
    `(?:build)?started(?:on|at)? ${paired("(?:build)?start(?:ed)?", DATE)} baubeginn`,
    namesOneDay,
  ),
  rule("builtOn", `${BUILD}(?:on|at|am|le|el|em|op)? ${paired(BUILD, DATE)}`, namesOneDay),
  rule(
    "addedAt",
    `added(?:on|at)? ${paired("added", DATE)} createdat hinzugefugt(?:am)?`,
    namesOneDay,
  ),
  rule("retireDate", `(?:retire[ds]?|retiring|retirement|exit|eol)(?:on|${DATE})?`, namesOneDay),
  rule("status", paired(BUILD, STATUS)),
  rule("status", "status"),
  rule(
    "status",
    `(?:${SET})?${STATUS} ${BUILD} condition zustand etat condicion stan tilstand skick`,
    isStanding,
  ),
  rule("built", `(?:is)?${BUILD}`, isFlag),
  rule("list", `list liste lista lijst (?:ownership|collection)${STATUS}? ${STATUS}`, isStanding),
  rule(
    "owned",
    `(?:is|i)?own(?:ed)?(?:it)? i?have(?:it)? incollection (?:im)?besitz vorhanden possede tengo
    tenho`,
    isAnswer,
  ),
  rule(
    "wanted",
    "(?:is|i)?want(?:ed)?(?:it)? (?:on|in|is)?wish(?:list)? wunsch(?:liste)? gesucht",
    isAnswer,
  ),
  rule("gone", "(?:is)?sold deleted verkauft vendu vendido venduto verkocht", isFlag),
  rule("variant", "(?:number)?variante?", isFew),
  rule("targetPrice", `${paired("(?:target|max|wish|wunsch|ziel)", PRICE)} budget`),
  rule("priority", "priority prio prioritat priorite prioridade? priorita prioriteit", isPriority),
  rule(
    "notes",
    `(?:user|my)?notes? comments? remarks? memo notiz(?:en)? (?:be|an)merkung(?:en)? kommentare?
    remarques? commentaires? notas? comentarios? observac(?:iones|oes|ao) obs commenti
    opmerking(?:en)? notities noter uwagi`,
  ),
  rule(
    "location",
    `(?:storage)?location storage storedin keptin shelf room (?:lager|stand)?ort emplacement
    ubicacion localizacao posizione locatie placering lokalizacja`,
  ),
  rule("tags", "tags? labels? schlagworte?r? etiquettes etiquetas tagi"),
  rule("photoPath", "photopath", (cell) => mediaPathSchema.safeParse(cell).success),
];

/** For what the rules above leave open: headers that only hint, and columns without a header. */
export const CONTENT_RULES: readonly Rule[] = [
  rule("setNumber", `(?:numero|number|nummer).* .*(?:number|nummer|nr) ${NO_HEADER}`, isNumber),
  rule("setNumber", ".*", (cell) => /^\d{5}(?:-\d)?$/.test(cell)),
  rule("pieces", paired("total", PIECES)),
  rule("brandId", NO_HEADER, isBrand),
  rule("status", NO_HEADER, isStanding),
  rule("name", `${NAME}.* ${NO_HEADER}`, isWords),
];
