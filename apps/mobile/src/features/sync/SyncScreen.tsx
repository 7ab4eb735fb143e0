import type { ReactElement } from "react";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { Notice, OfflineNotice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useOnline } from "@/device/services";
import { RefusedEdits } from "./RefusedEdits";
import { useSyncNow, useSyncStatus } from "./SyncProvider";
import { useUnsent } from "./use-unsent";

export function SyncScreen(): ReactElement {
  const online = useOnline();
  const status = useSyncStatus();
  const syncNow = useSyncNow();
  const { refused, summary } = useUnsent();
  return (
    <Screen
      title="Sync"
      footer={<Button look="main" label="Sync now" disabled={!online} onPress={syncNow} />}
    >
      {summary ? (
        <Blank
          art="cloud-upload-outline"
          title={summary}
          text="Everything is saved on this phone until the server has it."
        />
      ) : (
        <Blank
          art="cloud-done-outline"
          title="All edits sent"
          text="The server has everything that you did on this phone."
        />
      )}
      {!online && <OfflineNotice text="Syncing starts by itself when you're back online." />}
      {online && status === "failed" && (
        <Notice
          tone="ember"
          title="Sync didn't finish"
          text="The server is out of reach or busy. Studshelf keeps trying."
        />
      )}
      {refused > 0 && <RefusedEdits />}
    </Screen>
  );
}
