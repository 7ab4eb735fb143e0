import type { ReactElement } from "react";
import { useEditDraft } from "../entry-form/draft";
import { OwnedSetForm } from "./OwnedSetForm";
import { SetGone } from "./SetDetailScreen";

export function EditSetScreen(): ReactElement {
  const draft = useEditDraft("owned");
  return draft ? <OwnedSetForm title="Edit set" draft={draft} /> : <SetGone />;
}
