import {
  enteredFields,
  localDay,
  type OwnedSet,
  STATUS_LABELS,
  type Status,
  withStatus,
} from "@studshelf/core";
import { adding, changing, unlessRefused } from "@studshelf/offline";
import { randomUUID } from "expo-crypto";
import { useSheets } from "@/components/use-sheets";
import { useSave } from "../shelf/use-save";

/** What a status button does. */
export function useSetStatus(): (set: OwnedSet, status: Status) => Promise<void> {
  const save = useSave();
  const { ask } = useSheets();

  const askHowMany = ({ quantity }: OwnedSet): Promise<"one" | "all" | undefined> =>
    ask({
      title: `You have ${quantity} copies`,
      text: "Split one off to build it, and the rest stay as they are.",
      answers: [
        { value: "one", label: "Start one copy", look: "main" },
        { value: "all", label: `Start all ${quantity}` },
      ],
    });

  return async (set, status) => {
    if (status === set.status) return;
    const fields = withStatus(set, status, localDay());
    const copies = status === "in_progress" && set.quantity > 1 ? await askHowMany(set) : "all";
    if (!copies) return;
    if (copies === "all")
      return save([changing("owned", set, fields)], `Moved to ${STATUS_LABELS[status]}`);

    const id = randomUUID();
    const copy = adding(
      "owned",
      { ...enteredFields("owned", set), ...fields, quantity: 1 },
      { id, catalog: set.catalog },
    );
    const rest = changing("owned", set, { quantity: set.quantity - 1 });
    await save([copy, unlessRefused(id, rest)], "One copy split off and started");
  };
}
