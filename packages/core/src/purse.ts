import { fromUnits, type Money } from "./money";

export interface MoneyTotal extends Money {
  /** How many sets the amount covers. */
  sets: number;
}

/** The headline first, then the other currencies. */
export type MoneyTotals = readonly [headline: MoneyTotal, ...others: MoneyTotal[]];

/** Sums amounts exactly, each currency apart. */
export class Purse {
  private readonly sums = new Map<string, { units: bigint; sets: number }>();

  add(currency: string, units: bigint, sets: number): void {
    const sum = this.sums.get(currency);
    if (sum) {
      sum.units += units;
      sum.sets += sets;
    } else {
      this.sums.set(currency, { units, sets });
    }
  }

  total(currency: string): MoneyTotal {
    const { units = 0n, sets = 0 } = this.sums.get(currency) ?? {};
    return { currency, amount: fromUnits(units), sets };
  }

  /** The user's currency is the headline, unless it is zero and another is not. */
  totals(userCurrency: string): MoneyTotals {
    const used = [...this.sums]
      .filter(([, sum]) => sum.units > 0n)
      .sort(([a, ofA], [b, ofB]) => ofB.sets - ofA.sets || (a < b ? -1 : 1))
      .map(([currency]) => currency);
    const headline = used.includes(userCurrency) ? userCurrency : (used[0] ?? userCurrency);
    const others = used.filter((currency) => currency !== headline);
    return [this.total(headline), ...others.map((currency) => this.total(currency))];
  }
}
