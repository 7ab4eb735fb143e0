import { sumOf } from "../sum";
import type { BoxText } from "./box-text";
import { type KnownSet, type KnownSets, LONG_NUMBER } from "./known-sets";
import type { PrintedNumber } from "./printed-numbers";
import { editsToFind } from "./spelling";

/** How much each finding adds to the logarithm of the odds that the box is this set's. */
const WEIGHT = {
  barcode: 16,
  numberByLength: [0, 0, 0, 2, 4, 6, 6.5, 7.5, 8.5],
  yearLikeNumber: 2,
  /** Prices, weights and distances are often round, and set numbers seldom. */
  roundNumber: -1,
  onlyMainDigits: -0.5,
  amidOtherText: -1.5,
  perDoubt: -5,
  /** A long number misread by no, one or two characters. */
  nearLongNumber: [6, 3, 1.5],
  nearShortNumber: 1.5,
  anotherHeadline: -4.5,
  perRareNameWord: 2.5,
  wholeName: 4.5,
  brandNamed: 2,
  brandHinted: 1.5,
  anotherBrand: -4.5,
  pieces: 2.5,
  otherPieces: -1,
  theme: 1,
  looksLikeBox: 1.2,
} as const;

const MIN_LENGTH_OF_NEAR_NUMBER = 5;
const MAX_CERTAINTY_OF_MISREADING = 0.94;
/** A number this much taller than the headline shows it to be small print, like a postcode. */
const MIN_LEAD_IN_HEIGHT = 1.3;
const YEAR = /^(?:19[5-9]|20[0-3])\d$/;

function weighPrinted(printed: PrintedNumber | undefined): number {
  if (!printed) return 0;
  const { shape, line, standsAlone } = printed;
  const byLength = WEIGHT.numberByLength[Math.min(shape.length, LONG_NUMBER)] ?? 0;
  return (
    (YEAR.test(shape) ? WEIGHT.yearLikeNumber : byLength) +
    (shape.endsWith("000") ? WEIGHT.roundNumber : 0) +
    (standsAlone ? 0 : WEIGHT.amidOtherText) +
    (1 - line.certainty) * WEIGHT.perDoubt
  );
}

function weighExactNumber({ number, digits, pieces }: KnownSet, { numbers }: BoxText): number {
  return Math.max(
    0,
    weighPrinted(numbers.get(number)),
    weighPrinted(numbers.get(digits)) + WEIGHT.onlyMainDigits,
    number.length >= MIN_LENGTH_OF_NEAR_NUMBER ? weighPrinted(numbers.get(number + pieces)) : 0,
  );
}

function weighMisreadNumber(number: string, { numbers, headline }: BoxText): number {
  // A series is numbered in a row, so one off a number that was read clearly is another set.
  if (headline || number.length < MIN_LENGTH_OF_NEAR_NUMBER) return 0;
  let edits = number.length;
  for (const { shape, line } of numbers.values()) {
    if (line.certainty > MAX_CERTAINTY_OF_MISREADING) continue;
    if (Math.abs(shape.length - number.length) >= WEIGHT.nearLongNumber.length) continue;
    edits = Math.min(edits, Math.max(editsToFind(number, shape), shape.length - number.length));
  }
  if (number.length >= LONG_NUMBER) return WEIGHT.nearLongNumber[edits] ?? 0;
  return edits <= 1 ? WEIGHT.nearShortNumber : 0;
}

function weighName({ nameWords }: KnownSet, box: BoxText, catalog: KnownSets): number {
  const found = sumOf(nameWords, (word) => (box.hasWord(word) ? catalog.rarity(word) : 0));
  if (!found) return 0;
  const share = found / sumOf(nameWords, (word) => catalog.rarity(word));
  return Math.min(WEIGHT.wholeName, found * WEIGHT.perRareNameWord) * share;
}

/** Box backs advertise other sets, so a number counts for less beside a taller one. */
export function bearsAnotherNumber(set: KnownSet, box: BoxText): boolean {
  const other = box.headline ?? box.shortHeadline;
  if (!other || set.number.includes(other.shape)) return false;
  if ([set.digits, set.pieces, ...set.nameWords].includes(other.digits)) return false;
  if (other === box.shortHeadline)
    return !weighExactNumber(set, box) && !weighMisreadNumber(set.number, box);
  return other.line.height * MIN_LEAD_IN_HEIGHT > (box.numbers.get(set.number)?.line.height ?? 0);
}

function weighBrand({ brandId }: KnownSet, { brandsNamed, brandsHinted }: BoxText): number {
  if (brandsNamed.has(brandId)) return WEIGHT.brandNamed;
  if (brandsHinted.has(brandId)) return brandsNamed.size ? 0 : WEIGHT.brandHinted;
  return brandsNamed.size ? WEIGHT.anotherBrand : 0;
}

function weighPieces({ pieces, number }: KnownSet, { pieceCounts, numbers }: BoxText): number {
  if (!pieces || pieces === number) return 0;
  const isCounted = pieceCounts.includes(pieces) || pieceCounts.includes(number + pieces);
  if (isCounted || (pieces.length > 2 && numbers.get(pieces)?.standsAlone)) return WEIGHT.pieces;
  return pieceCounts.length ? WEIGHT.otherPieces : 0;
}

/** The sets that the box gives any reason to think of, some more than once. */
export function mentionedSets(box: BoxText, catalog: KnownSets): KnownSet[] {
  // A number may be read with the piece count run on.
  const beginnings = [...box.numbers.keys()].flatMap((shape) =>
    Array.from(shape, (_, last) => shape.slice(0, last + 1)),
  );
  return [
    ...catalog.withCodes([...box.barcodes].map(String)),
    ...catalog.withCodes(beginnings).filter((set) => weighExactNumber(set, box) > 0),
    ...catalog.withNameWord(box.hasWord).filter((set) => weighName(set, box, catalog) > 1),
    ...catalog.withLongNumber((number) => weighMisreadNumber(number, box) > 0),
  ];
}

function hasBarcode({ barcode }: KnownSet, { barcodes }: BoxText): boolean {
  return barcode !== undefined && barcodes.has(barcode);
}

export function weighText(set: KnownSet, box: BoxText, catalog: KnownSets): number {
  const exactNumber = weighExactNumber(set, box);
  return (
    (hasBarcode(set, box) ? WEIGHT.barcode : 0) +
    Math.max(exactNumber, weighMisreadNumber(set.number, box)) +
    (exactNumber && box.looksLikeBox ? WEIGHT.looksLikeBox : 0) +
    (bearsAnotherNumber(set, box) ? WEIGHT.anotherHeadline : 0) +
    weighName(set, box, catalog) +
    weighBrand(set, box) +
    weighPieces(set, box) +
    (set.theme && box.hasWord(set.theme) ? WEIGHT.theme : 0)
  );
}
