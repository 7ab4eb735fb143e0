import type { SetIdentity, Submission } from "@studshelf/core";
import { router } from "expo-router";

export type SubmitParams = Partial<
  Record<"kind" | "brandId" | "setNumber" | "name" | "pieces" | "photoOf", string>
>;

type Known = SetIdentity & { name: string; pieces?: number | string | null };

/** `photoOf` names the owned set whose photo goes along. */
export function openSubmission(
  kind: Submission["kind"],
  { brandId, setNumber, name, pieces }: Known,
  photoOf?: string,
): void {
  const params: SubmitParams = {
    kind,
    brandId,
    setNumber,
    name,
    pieces: String(pieces || ""),
    photoOf,
  };
  router.push({ pathname: "/submit", params });
}
