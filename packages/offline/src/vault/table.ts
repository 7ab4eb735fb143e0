import type { StoredPage } from "./root";

/** Even with the longest notes, a page stays under the 2 MB that Android can read from one key. */
const PAGE_RECORDS = 200;

interface Page {
  serial: number;
  records: Map<string, unknown>;
}

/** A key with its new value, or with none to remove it. */
export type Put<Value> = readonly [key: string, value: Value | undefined];

export interface Draft {
  /** The table's pages once the draft is kept. */
  serials: number[];
  written: StoredPage[];
  replaced: number[];
  keep(): void;
}

/** Records in the order of their arrival, split over pages so that a write touches few of them. */
export class Table {
  readonly records = new Map<string, unknown>();
  private readonly homes = new Map<string, Page>();
  private pages: Page[];

  constructor(stored: StoredPage[] = []) {
    this.pages = stored.map(({ serial, records }) => ({ serial, records: new Map(records) }));
    for (const page of this.pages) this.index(page);
  }

  /** Works out the pages that `puts` change. The table itself changes only on `keep`. */
  draft(puts: readonly Put<unknown>[], nextSerial: () => number): Draft {
    const pages = [...this.pages];
    const copies = new Map<Page, Page>();
    const latest = (page: Page): Page => copies.get(page) ?? page;
    const pageWithRoom = (): Page => {
      const last = pages.at(-1);
      if (last && latest(last).records.size < PAGE_RECORDS) return last;
      const fresh = { serial: 0, records: new Map() };
      pages.push(fresh);
      return fresh;
    };

    const values = new Map(puts);
    for (const [key, value] of values) {
      const home = this.homes.get(key) ?? (value === undefined ? undefined : pageWithRoom());
      if (!home) continue;
      if (!copies.has(home))
        copies.set(home, { serial: nextSerial(), records: new Map(home.records) });
      if (value === undefined) latest(home).records.delete(key);
      else latest(home).records.set(key, value);
    }

    const remaining = pages.filter((page) => latest(page).records.size > 0);
    return {
      serials: remaining.map((page) => latest(page).serial),
      written: [...copies.values()]
        .filter((copy) => copy.records.size > 0)
        .map(({ serial, records }) => ({ serial, records: [...records] })),
      replaced: [...copies.keys()].map((page) => page.serial).filter(Boolean),
      keep: () => {
        for (const [key, value] of values) if (value === undefined) this.forget(key);
        for (const [page, copy] of copies) this.index(Object.assign(page, copy));
        this.pages = remaining;
      },
    };
  }

  private index(page: Page): void {
    for (const [key, value] of page.records) {
      this.records.set(key, value);
      this.homes.set(key, page);
    }
  }

  private forget(key: string): void {
    this.records.delete(key);
    this.homes.delete(key);
  }
}
