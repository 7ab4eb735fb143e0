import type { CatalogSet, ListName, SetIdentity } from "@studshelf/core";
import { router } from "expo-router";
import { usePickedSets } from "../catalog/queries";

/** How the user came to a new entry's form: a lookup can miss, or get no answer. */
export type Origin = "catalog" | "hand" | "missed" | "unanswered";

export type NewEntryParams = Partial<SetIdentity> & {
  origin?: Origin;
  status?: string;
  wishId?: string;
};

export interface FormOpener {
  withSet(set: CatalogSet): void;
  byHand(known: Partial<SetIdentity>, origin?: Origin): void;
}

interface Options {
  status?: string;
  how?: "push" | "replace";
}

export function useOpenForm(list: ListName, { status, how = "push" }: Options = {}): FormOpener {
  const { remember } = usePickedSets();
  const open: FormOpener["byHand"] = ({ brandId, setNumber }, origin = "hand") =>
    router[how]({
      pathname: list === "owned" ? "/set/new" : "/wish/new",
      params: { brandId, setNumber, origin, status },
    });
  return {
    byHand: open,
    withSet(set) {
      remember(set);
      open(set, "catalog");
    },
  };
}
