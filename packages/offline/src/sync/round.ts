import { LIST_NAMES } from "@studshelf/core";
import { syncState } from "../records";
import { pullExtras, sendReadAlerts } from "./extras";
import { type Link, Restored } from "./link";
import { pullList } from "./pull";
import { pushQueue } from "./push";
import { sendCopy } from "./send-copy";
import { uploadPhotos } from "./upload";

/** `edits` sends and pulls the lists. `everything` also checks alerts, badges and brands. */
export type SyncScope = "edits" | "everything";

export async function syncRound(link: Link, scope: SyncScope): Promise<void> {
  try {
    if (syncState(link.store).owesCopy) await sendCopy(link);
    await pushQueue(link);
    for (const list of LIST_NAMES) await pullList(link, list);
    await sendReadAlerts(link);
    if (scope === "everything") await pullExtras(link);
    // Last, so that a photo that will not upload holds nothing else up.
    await uploadPhotos(link);
  } catch (error) {
    if (!(error instanceof Restored)) throw error;
    await syncRound(link, scope);
  }
}
