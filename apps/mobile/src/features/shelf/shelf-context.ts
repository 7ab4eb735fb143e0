import type { Shelf, Snapshot } from "@studshelf/offline";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { provided } from "@/hooks/provided";

export const [ShelfContext, useShelf] = provided<Shelf>("The shelf");

const rest = () => (): void => {};

/** One part of the device's copy. A screen renders again only when that part changes. */
export function useStored<Part extends keyof Snapshot>(part: Part): Snapshot[Part] {
  const shelf = useShelf();
  return useSyncExternalStore(shelf.subscribe, () => shelf.snapshot()[part]);
}

/** The same, but it rests while its screen is out of view, so an edit costs only what is seen. */
export function useStoredInView<Part extends keyof Snapshot>(part: Part): Snapshot[Part] {
  const shelf = useShelf();
  return useSyncExternalStore(
    useIsFocused() ? shelf.subscribe : rest,
    () => shelf.snapshot()[part],
  );
}
