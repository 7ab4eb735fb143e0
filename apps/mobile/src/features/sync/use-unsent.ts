import { countOf } from "@/format";
import { useStored } from "../shelf/shelf-context";

interface Unsent {
  waiting: number;
  refused: number;
  /** "2 edits and 1 photo waiting", or nothing when the server has everything. */
  summary: string;
}

export function useUnsent(): Unsent {
  const edits = useStored("waitingEdits");
  const allPhotos = useStored("photos");
  const photos = allPhotos.filter((photo) => !photo.refusal).length;
  const refused = useStored("refused").length + allPhotos.length - photos;
  const waiting = [edits && countOf(edits, "edit"), photos && countOf(photos, "photo")]
    .filter(Boolean)
    .join(" and ");
  const summary = [
    waiting && `${waiting} waiting`,
    refused && `${countOf(refused, "edit")} refused`,
  ];
  return { waiting: edits + photos, refused, summary: summary.filter(Boolean).join(", ") };
}
