import type { Submission } from "@studshelf/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useRemote } from "../session/use-remote";

export function useMySubmissions(): UseQueryResult<{ items: Submission[] }> {
  return useRemote(["submissions", "mine"], (api) => api.submissions());
}
