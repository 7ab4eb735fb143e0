import { BLANK_WISH, joinCatalog } from "@studshelf/core";
import type { ReactElement } from "react";
import { useNewEntry } from "../entry-form/use-new-entry";
import { WishForm } from "./WishForm";

export function NewWishScreen(): ReactElement {
  const { origin, catalog, basics } = useNewEntry();
  return (
    <WishForm
      origin={origin}
      draft={{ start: joinCatalog({ ...BLANK_WISH, ...basics, priority: 2 }, catalog) }}
    />
  );
}
