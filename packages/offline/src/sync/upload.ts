import { Failure, type FailureCode } from "@studshelf/core";
import { readClock } from "../clock";
import { replacePhoto } from "../photos";
import { rowKey, type WaitingPhoto } from "../records";
import type { Link } from "./link";
import { pullList } from "./pull";

const FOR_GOOD: FailureCode[] = ["invalid", "conflict", "too_large", "not_an_image"];

/** A set's photo waits for as long as the server may not have the set. */
function isDue({ store }: Link, { kind, targetId, refusal }: WaitingPhoto): boolean {
  if (refusal) return false;
  if (kind !== "set") return true;
  const isQueued = [...store.table("queue").values()].some(({ change }) => change.id === targetId);
  return !isQueued && !store.table("refused").has(rowKey("owned", targetId));
}

/** The reason, if the photo is refused for good. One whose set is gone has nothing left to do. */
async function upload(
  link: Link,
  { kind, targetId, file, chosenAt }: WaitingPhoto,
): Promise<string | undefined> {
  const content = await link.files.asUpload(link.files.uriOf(file)).catch(() => undefined);
  if (!content) return "The photo is no longer on this phone.";
  const serverNow = readClock(link.store, link.now()).now;
  const updatedAt = new Date(Math.min(Date.parse(chosenAt), serverNow)).toISOString();
  try {
    await link.api.uploadPhoto({
      form: { kind, targetId, updatedAt, file: content },
    });
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    if (FOR_GOOD.includes(error.code)) return error.message;
    if (error.code !== "not_found") throw error;
  }
  // The new path arrives before the local file goes, so the picture never blinks.
  if (kind === "avatar") await link.onAccount(await link.api.account());
  if (kind === "set") await pullList(link, "owned");
  return undefined;
}

export async function uploadPhotos(link: Link): Promise<void> {
  for (const [key, photo] of [...link.store.table("photos")]) {
    if (!isDue(link, photo)) continue;
    const refusal = await upload(link, photo);
    await replacePhoto(link.store, link.files, key, (current) => {
      if (current !== photo) return current;
      return refusal ? { ...photo, refusal } : undefined;
    });
  }
}
