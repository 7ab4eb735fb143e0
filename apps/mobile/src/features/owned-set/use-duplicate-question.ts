import { LIMITS, type OwnedSet, type SetIdentity, setTitle } from "@studshelf/core";
import { useSheets } from "@/components/use-sheets";
import { countOf } from "@/format";
import { useHolding } from "../sets/use-holding";

type Placement = { addTo?: OwnedSet };

/** Where new copies of `set` go: to an entry that exists, or to their own. Nothing if dismissed. */
export function useDuplicateQuestion({
  brandId,
  setNumber,
}: SetIdentity): (copy: Pick<OwnedSet, "quantity" | "status">) => Promise<Placement | undefined> {
  const { entries, copies } = useHolding({ brandId, setNumber: setNumber.trim() });
  const { ask } = useSheets();

  return async ({ quantity, status }) => {
    if (!entries[0]) return {};
    const roomy = entries.filter((entry) => entry.quantity + quantity <= LIMITS.quantity);
    const addTo = roomy.find((entry) => entry.status === status) ?? roomy[0];
    const increase = addTo && {
      value: { addTo },
      label: `Increase quantity to ${addTo.quantity + quantity}`,
      look: "main" as const,
    };
    return ask<Placement>({
      title: "You already have this set",
      text: `Your collection has ${countOf(copies, "copy")} of ${setTitle(entries[0])}. Only a separate entry keeps the status, price and notes that you entered here.`,
      answers: [increase ?? [], { value: {}, label: "Add a separate entry" }].flat(),
    });
  };
}
