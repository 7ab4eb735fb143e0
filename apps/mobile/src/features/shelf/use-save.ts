import type { Edit } from "@studshelf/offline";
import { useCallback } from "react";
import { useToast } from "@/components/toast-context";
import { useCelebrate } from "../badges/CelebrationHost";
import { useShelf } from "./shelf-context";

type Save = (
  edits: readonly Edit[],
  done: string,
  options?: { undoable: boolean },
) => Promise<void>;

/** Saves an action, says `done` with an Undo, and celebrates the badges that it earns. */
export function useSave(): Save {
  const shelf = useShelf();
  const toast = useToast();
  const celebrate = useCelebrate();
  return useCallback(
    async (edits, done, { undoable } = { undoable: true }) => {
      const { awards, undo } = await shelf.save(edits);
      toast({ text: done, undo: undoable ? undo : undefined });
      celebrate(awards);
    },
    [shelf, toast, celebrate],
  );
}
