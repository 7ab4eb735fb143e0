import { z } from "zod";
import { LEGO_ID } from "./brand";
import { LIMITS } from "./limits";

export const setNumberSchema = z
  .string()
  .trim()
  .min(1, { abort: true, error: "Enter the set number" })
  .max(LIMITS.setNumberLength, `Use at most ${LIMITS.setNumberLength} characters`)
  .regex(/^[A-Za-z0-9-]+$/, "Use only letters, digits and hyphens");

/** What a set is known by. */
export interface SetIdentity {
  brandId: string;
  setNumber: string;
}

/** LEGO's `10305-1` is the box number `10305`. Every other suffix names another set. */
export function boxNumber(brandId: string, setNumber: string): string {
  return brandId === LEGO_ID ? setNumber.replace(/^([^-]+)-1$/, "$1") : setNumber;
}

/** Equal for two entries exactly when they are the same set. */
export function setKey({ brandId, setNumber }: SetIdentity): string {
  return `${brandId}/${boxNumber(brandId, setNumber).toUpperCase()}`;
}

/**
 * A number from a file, brought under the character rule: a spreadsheet's `10305.0` is `10305`,
 * and `_` and `.` become `--`, which keeps `PE770439_1` apart from `PE770439`.
 */
export function numberFromFile(
  brandId: string,
  cell: string,
): { setNumber: string; respelled: boolean } {
  const number = boxNumber(
    brandId,
    cell
      .trim()
      .replace(/ ?- ?/g, "-")
      .replace(/^(\d+)\.0+$/, "$1"),
  );
  const setNumber = number.replace(/[_.]/g, "--");
  return { setNumber, respelled: setNumber !== number };
}

/** The longest run of digits, by which near numbers are found: `61042` for `C61042W`. */
export function mainDigits(setNumber: string): string {
  const runs = setNumber.match(/[1-9]\d*/g) ?? [];
  return runs.reduce((longest: string, run) => (run.length > longest.length ? run : longest), "");
}
