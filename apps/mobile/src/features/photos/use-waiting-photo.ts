import type { UploadKind } from "@studshelf/core";
import { useServices } from "@/device/services";
import { useStored } from "../shelf/shelf-context";

/** The address of a photo that is still on the device, waiting for its upload. */
export function useWaitingPhoto(
  kind: UploadKind,
  targetId: string | undefined,
): string | undefined {
  const { photoFiles } = useServices();
  const waiting = useStored("photos").find(
    (photo) => photo.kind === kind && photo.targetId === targetId,
  );
  return waiting && photoFiles.uriOf(waiting.file);
}
