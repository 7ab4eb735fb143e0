import { Failure } from "@studshelf/core";
import type { MediaRecord, MediaStore } from "../stores/media";

export async function requireOwnPhoto(
  media: MediaStore,
  userId: string,
  path: string,
  kinds: MediaRecord["kind"][],
): Promise<void> {
  const record = await media.find(path);
  if (record?.userId !== userId || !kinds.includes(record.kind)) {
    throw new Failure("invalid", "Use a photo that you uploaded for this.");
  }
}
