import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

/** A calendar day, `2026-03-14`. It never passes through a time zone. */
export const daySchema = z.iso
  .date("Enter a real date")
  .refine((day) => day >= "1900" && day < "2200", "Enter a date between 1900 and 2199");

/** A point in time, kept in UTC to the millisecond so that two of them compare as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, error: "Use a time such as 2026-03-14T09:30:00Z" })
  .overwrite((instant) => (/\.\d{3}Z$/.test(instant) ? instant : new Date(instant).toISOString()))
  .refine((instant) => instant >= "1970-01-02" && instant < "9999", "Use a time after 1970");

/** The day that it is on this device at `moment`. */
export function localDay(moment: Date | string = new Date()): string {
  return lightFormat(moment, "yyyy-MM-dd");
}

export function daysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}
