import { isRetiringSoon, type Wish } from "@studshelf/core";
import { useMemo } from "react";
import { useToday } from "@/hooks/use-today";
import { useStored } from "../shelf/shelf-context";
import { sortWishes } from "./order";

/** A wish has one alert, so the device lists them from its own wishes, offline too. */
export function useAlerts(): { wish: Wish; read: boolean }[] {
  const [wishes, readAlerts, today] = [useStored("wishlist"), useStored("readAlerts"), useToday()];
  return useMemo(() => {
    const read = new Set(readAlerts);
    const retiring = wishes.filter((wish) => isRetiringSoon(wish, today));
    return sortWishes(retiring, "Retirement", today).map((wish) => ({
      wish,
      read: read.has(wish.id),
    }));
  }, [wishes, readAlerts, today]);
}
