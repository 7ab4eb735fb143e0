import type { OwnedSet } from "@studshelf/core";
import { useWaitingPhoto } from "../photos/use-waiting-photo";
import { useShelf } from "../shelf/shelf-context";

interface OwnPhoto {
  /** The photo that waits on the device, or else the stored one. */
  photo: string | null;
  /** Queues a new photo for upload, or with `null` drops a waiting one. */
  queue(photo: string | null): Promise<void>;
}

export function useOwnPhoto({ id, photoPath }: Pick<OwnedSet, "id" | "photoPath">): OwnPhoto {
  const shelf = useShelf();
  return {
    photo: useWaitingPhoto("set", id) ?? photoPath,
    queue: (photo) => (photo ? shelf.attachPhoto("set", id, photo) : shelf.discardPhoto("set", id)),
  };
}
