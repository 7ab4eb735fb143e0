import {
  enteredFields,
  localDay,
  type OwnedSet,
  STATUS_LABELS,
  type Status,
  setTitle,
  withStatus,
} from "@studshelf/core";
import { adding, changing, unlessRefused } from "@studshelf/offline";
import { randomUUID } from "expo-crypto";
import { useSheets } from "@/components/use-sheets";
import { formatDay } from "@/format";
import { useSave } from "../shelf/use-save";

type Dates = Pick<OwnedSet, "startedOn" | "builtOn">;

/** What a status button does. */
export function useSetStatus(): (set: OwnedSet, status: Status) => Promise<void> {
  const save = useSave();
  const { ask } = useSheets();

  async function copiesToStart({ quantity }: OwnedSet): Promise<number | undefined> {
    if (quantity === 1) return 1;
    return ask({
      title: `You have ${quantity} copies`,
      text: "Split one off to build it, and the rest stay as they are.",
      answers: [
        { value: 1, label: "Start one copy", look: "main" },
        { value: quantity, label: `Start all ${quantity}` },
      ],
    });
  }

  async function datesToKeep(set: Dates): Promise<Dates | undefined> {
    if (!set.builtOn || set.builtOn === localDay()) return set;
    return ask<Dates>({
      title: "Building it again?",
      text: `You finished this set on ${formatDay(set.builtOn)}. A new build replaces its dates.`,
      answers: [
        { value: { startedOn: null, builtOn: null }, label: "Start a new build", look: "main" },
        { value: set, label: "Keep the dates" },
      ],
    });
  }

  return async (set, status) => {
    if (status === set.status) return;
    const isStart = status === "in_progress";
    const quantity = isStart ? await copiesToStart(set) : set.quantity;
    const dates = quantity && isStart ? await datesToKeep(set) : set;
    if (!quantity || !dates) return;

    const edit = changing("owned", set, { ...withStatus(dates, status, localDay()), quantity });
    if (quantity === set.quantity)
      return save([edit], `${setTitle(set)} moved to ${STATUS_LABELS[status]}`);
    const id = randomUUID();
    const rest = { ...enteredFields("owned", set), quantity: set.quantity - quantity };
    await save(
      [adding("owned", rest, { id, catalog: set.catalog }), unlessRefused(id, edit)],
      "One copy split off and started",
    );
  };
}
