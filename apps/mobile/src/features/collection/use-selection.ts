import type { OwnedSet } from "@studshelf/core";
import { useIsFocused } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { useBackButton } from "@/hooks/use-back-button";

export interface Selection {
  /** Nothing while the user is not selecting. */
  ids: ReadonlySet<string> | undefined;
  /** Only those that the filters show, so that no action touches a set out of sight. */
  sets: OwnedSet[];
  select(sets: readonly OwnedSet[]): void;
  toggle(id: string): void;
  end(): void;
}

export function useSelection(shown: readonly OwnedSet[]): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const end = (): void => setIds(undefined);
  useBackButton(useIsFocused() && ids ? end : undefined);
  return {
    ids,
    sets: useMemo(() => (ids ? shown.filter((set) => ids.has(set.id)) : []), [shown, ids]),
    select: (sets) => setIds(new Set(sets.map((set) => set.id))),
    toggle: useCallback((id) => {
      setIds((before) => {
        const next = new Set(before);
        return next.delete(id) ? next : next.add(id);
      });
    }, []),
    end,
  };
}
