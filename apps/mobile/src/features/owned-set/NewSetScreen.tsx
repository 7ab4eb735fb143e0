import {
  BLANK_OWNED,
  enteredFields,
  joinCatalog,
  type OwnedSet,
  pick,
  STATUSES,
  type Wish,
} from "@studshelf/core";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import type { NewEntryParams } from "../entry-form/opening";
import { useNewEntry } from "../entry-form/use-new-entry";
import { useShelf } from "../shelf/shelf-context";
import { OwnedSetForm } from "./OwnedSetForm";

/** The set takes the wish's id while that is free, so two devices that both say "Got it" make one set. */
function takenFrom(wish: Wish, owned: readonly OwnedSet[]): Partial<OwnedSet> {
  const fields = pick(enteredFields("wishlist", wish), ["brandId", "setNumber", "name", "notes"]);
  return owned.some(({ id }) => id === wish.id) ? fields : { ...fields, id: wish.id };
}

export function NewSetScreen(): ReactElement {
  const params = useLocalSearchParams<NewEntryParams>();
  const { origin, catalog, basics } = useNewEntry();
  const [{ owned, wishlist }] = useState(useShelf().snapshot);
  const wish = wishlist.find(({ id }) => id === params.wishId);
  const status = STATUSES.find((known) => known === params.status) ?? "backlog";
  const blank = { ...BLANK_OWNED, ...basics, pieces: 0, quantity: 1, status };

  if (!wish)
    return (
      <OwnedSetForm
        title="Add to collection"
        origin={origin}
        draft={{ start: joinCatalog(blank, catalog) }}
      />
    );
  const start = joinCatalog({ ...blank, ...takenFrom(wish, owned) }, wish.catalog);
  return <OwnedSetForm title="Got it" wish={wish} draft={{ start }} />;
}
