import type { ReactElement } from "react";
import { Gone } from "@/components/Gone";
import { useEditDraft } from "../entry-form/draft";
import { WishForm } from "./WishForm";

export function EditWishScreen(): ReactElement {
  const draft = useEditDraft("wishlist");
  return draft ? (
    <WishForm draft={draft} />
  ) : (
    <Gone title="This wish is gone" text="It is no longer on your wishlist." />
  );
}
