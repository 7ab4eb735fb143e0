import { daysBetween } from "./dates";

export const RETIRING_WINDOW_DAYS = 60;

interface Dated {
  retireDate: string | null;
  catalog: { retireDate: string | null } | null;
}

export interface Retirement {
  date: string;
  daysLeft: number;
  phase: "retired" | "soon" | "later";
}

/** The catalog's date, or the user's own where the catalog has none. */
export function retireDateOf(wish: Dated): string | null {
  return wish.catalog?.retireDate ?? wish.retireDate;
}

export function retirementOn(date: string, today: string): Retirement {
  const daysLeft = daysBetween(today, date);
  if (daysLeft < 0) return { date, daysLeft, phase: "retired" };
  return { date, daysLeft, phase: daysLeft <= RETIRING_WINDOW_DAYS ? "soon" : "later" };
}

export function isRetiringSoon(wish: Dated, today: string): boolean {
  const date = retireDateOf(wish);
  return date !== null && retirementOn(date, today).phase === "soon";
}
