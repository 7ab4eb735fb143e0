import { router } from "expo-router";
import type { ReactElement } from "react";
import { Icon } from "@/components/Icon";
import { RoundButton } from "@/components/RoundButton";
import { Txt } from "@/components/Txt";
import { useOnline } from "@/device/services";
import { dotted, formatNumber } from "@/format";
import { useUnsent } from "./use-unsent";

/** Shows only while there is something to tell: no connection, or edits that the server lacks. */
export function SyncIndicator(): ReactElement | null {
  const online = useOnline();
  const { waiting, refused, summary } = useUnsent();
  if (online && !summary) return null;
  const tone = refused ? "danger" : "secondary";
  const cloud = online ? "cloud-upload-outline" : "cloud-offline-outline";
  return (
    <RoundButton
      bare
      label={dotted(!online && "Offline", summary)}
      onPress={() => router.push("/sync")}
    >
      <Icon name={refused ? "alert-circle-outline" : cloud} tone={tone} />
      {summary ? (
        <Txt kind="tiny" tone={tone} maxFontSizeMultiplier={1.2}>
          {formatNumber(waiting + refused)}
        </Txt>
      ) : null}
    </RoundButton>
  );
}
