import { palette } from "@studshelf/design";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { unreachable } from "@/api/client";
import { useAction } from "@/components/use-action";
import { useSyncNow } from "./SyncProvider";

/** Pull-to-refresh, for a list's `refreshControl`. */
export function useRefresh(): ReactElement<RefreshControlProps> {
  const syncNow = useSyncNow();
  const queries = useQueryClient();
  const [refresh, refreshing] = useAction(async () => {
    const [status] = await Promise.all([syncNow(), queries.invalidateQueries()]);
    if (status === "failed") throw unreachable();
  });
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.raised}
    />
  );
}
