import {
  BLANK_OWNED,
  changedFields,
  LIMITS,
  type OwnedFields,
  type OwnedSet,
  setTitle,
} from "@studshelf/core";
import { useSheets } from "@/components/use-sheets";
import { countOf } from "@/format";
import type { Holding } from "../sets/use-holding";

type Copy = Pick<OwnedFields, "quantity" | "status"> & Partial<OwnedFields>;
type Placement = { addTo?: OwnedSet };

/** Whether raising the quantity of `entry` would drop something that the user entered. */
function differs(
  entry: OwnedSet,
  { brandId, setNumber, name, pieces, quantity, ...own }: Copy,
): boolean {
  const entered = changedFields("owned", { ...BLANK_OWNED, currency: own.currency }, own);
  return Object.keys(changedFields("owned", entry, entered)).length > 0;
}

/** Where new copies go: to an entry that exists, or to their own. Nothing if dismissed. */
export function useDuplicateQuestion({
  entries,
  copies,
}: Holding): (copy: Copy) => Promise<Placement | undefined> {
  const { ask } = useSheets();

  return async (copy) => {
    if (!entries[0]) return {};
    const roomy = entries.filter((entry) => entry.quantity + copy.quantity <= LIMITS.quantity);
    const alike = roomy.find((entry) => !differs(entry, copy));
    const addTo = alike ?? roomy[0];
    const separate = { value: {}, label: "Add a separate entry" };
    const increase = addTo
      ? [{ value: { addTo }, label: `Increase quantity to ${addTo.quantity + copy.quantity}` }]
      : [];
    const warning = alike
      ? ""
      : " Only a separate entry keeps the status and details that you entered.";
    return ask<Placement>({
      title: "You already have this set",
      text: `Your collection has ${countOf(copies, "copy")} of ${setTitle(entries[0])}.${warning}`,
      answers: (alike ? [...increase, separate] : [separate, ...increase]).map((answer, at) => ({
        ...answer,
        look: at ? "outline" : "main",
      })),
    });
  };
}
