import {
  calculateTotals,
  EMPTY_INDEX,
  EMPTY_PAGE,
  type FlightIndex,
  type FlightPage,
  flightIndexSchema,
  flightPageSchema,
} from "@/domain/flightLog/flightLogRecords";
import { type RecordStorage, UnreadRecordError } from "@/storage/recordStorage";
import { getFlightIndexKey, getFlightPageKey } from "@/storage/storageKeys";
import type { FlightList, FlightLogSummary, FlightTotals, HourSettings } from "@/types/flightLog";

/** Storage cannot list its keys, so without an index every year that a clock can show is probed. */
const PROBED_YEARS = Array.from({ length: 130 }, (_, index) => 1970 + index);

/**
 * Stores each aircraft's flights in one page per year, under an index with each page's totals.
 * The page is the commit point. The caller runs one operation at a time; each rejects on failure.
 */
export interface FlightLogRepository {
  /** Reads no page, unless a write was interrupted or the index is corrupt. */
  readSummary: (profileId: string) => Promise<FlightLogSummary>;
  readList: (profileId: string) => Promise<FlightList>;
  /** Writes nothing if `getNextPage` returns its argument. Never replaces a corrupt page. */
  updatePage: (
    profileId: string,
    year: number,
    getNextPage: (page: FlightPage) => FlightPage
  ) => Promise<void>;
  /** Replaces a page, even a corrupt one, with an empty one. */
  clearPage: (profileId: string, year: number) => Promise<void>;
  writeHourSettings: (profileId: string, settings: HourSettings) => Promise<void>;
  removeLog: (profileId: string) => Promise<void>;
}

function setPageTotals(index: FlightIndex, year: number, totals: FlightTotals | null): FlightIndex {
  const pages = [...index.pages.filter((page) => page.year !== year), { year, totals }];
  pages.sort((first, second) => first.year - second.year);
  return { ...index, pages };
}

export function createFlightLogRepository(records: RecordStorage): FlightLogRepository {
  async function readPage(profileId: string, year: number) {
    const key = getFlightPageKey(profileId, year);
    const { value, error } = await records.readRecord(key, flightPageSchema);
    if (error === "rejected") {
      throw new UnreadRecordError(key);
    }
    return { year, page: value, isCorrupt: error === "corrupt" };
  }

  function readPages(profileId: string, years: readonly number[]) {
    return Promise.all(years.map((year) => readPage(profileId, year)));
  }

  /** Returns the index with the totals of every page. A corrupt index loses its hour settings. */
  async function readIndex(profileId: string): Promise<FlightIndex> {
    const key = getFlightIndexKey(profileId);
    const { value, error } = await records.readRecord(key, flightIndexSchema);
    if (error === "rejected") {
      throw new UnreadRecordError(key);
    }
    let index = value ?? EMPTY_INDEX;
    const uncountedYears = index.pages.filter(({ totals }) => !totals).map(({ year }) => year);
    const reads = await readPages(profileId, error === "corrupt" ? PROBED_YEARS : uncountedYears);
    for (const { year, page, isCorrupt } of reads) {
      if (page !== null || isCorrupt) {
        index = setPageTotals(index, year, calculateTotals(page?.flights ?? []));
      }
    }
    return index;
  }

  async function writePage(profileId: string, year: number, page: FlightPage) {
    const indexKey = getFlightIndexKey(profileId);
    const index = await readIndex(profileId);
    await records.writeRecord(indexKey, setPageTotals(index, year, null));
    await records.writeRecord(getFlightPageKey(profileId, year), flightPageSchema.parse(page));
    // If this write fails, the totals remain null and `readIndex` recounts the page.
    await Promise.allSettled([
      records.writeRecord(indexKey, setPageTotals(index, year, calculateTotals(page.flights))),
    ]);
  }

  return {
    async readSummary(profileId) {
      const { pages, ...hourSettings } = await readIndex(profileId);
      const sumTotals = (name: keyof FlightTotals) =>
        pages.reduce((sum, { totals }) => sum + (totals?.[name] ?? 0), 0);
      return {
        ...hourSettings,
        flightCount: sumTotals("flightCount"),
        durationMin: sumTotals("durationMin"),
      };
    },
    async readList(profileId) {
      const years = (await readIndex(profileId)).pages.map(({ year }) => year);
      const reads = await readPages(profileId, years);
      return {
        flights: reads.flatMap(({ page }) => page?.flights ?? []).reverse(),
        damagedYears: reads.filter(({ isCorrupt }) => isCorrupt).map(({ year }) => year),
      };
    },
    async updatePage(profileId, year, getNextPage) {
      const { page, isCorrupt } = await readPage(profileId, year);
      if (isCorrupt) {
        throw new Error(`The page of year ${year} and profileId "${profileId}" is corrupt`);
      }
      const nextPage = getNextPage(page ?? EMPTY_PAGE);
      if (nextPage !== page) {
        await writePage(profileId, year, nextPage);
      }
    },
    clearPage: (profileId, year) => writePage(profileId, year, EMPTY_PAGE),
    async writeHourSettings(profileId, settings) {
      const index = flightIndexSchema.parse({ ...(await readIndex(profileId)), ...settings });
      await records.writeRecord(getFlightIndexKey(profileId), index);
    },
    async removeLog(profileId) {
      const indexKey = getFlightIndexKey(profileId);
      const { value, error } = await records.readRecord(indexKey, flightIndexSchema);
      const years = error ? PROBED_YEARS : (value?.pages ?? []).map(({ year }) => year);
      await Promise.all(
        years.map((year) => records.removeRecord(getFlightPageKey(profileId, year)))
      );
      if (value !== null || error !== null) {
        await records.removeRecord(indexKey);
      }
    },
  };
}
