import type { Collector } from "@studshelf/core";
import { corner, palette } from "@studshelf/design";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Txt } from "@/components/Txt";
import { useUser } from "../session/session-context";
import { Photo } from "./Photo";
import { useWaitingPhoto } from "./use-waiting-photo";

function initials(name: string): string {
  const letters = name.split(/\s+/).map(([first]) => first);
  return letters.slice(0, 2).join("").toUpperCase();
}

export function Avatar({ of, size }: { of: Omit<Collector, "id">; size: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Txt kind={size > 60 ? "title" : "label"} tone="accent" allowFontScaling={false}>
        {initials(of.displayName)}
      </Txt>
      {of.avatarPath && <Photo at={of.avatarPath} small fit="cover" />}
    </View>
  );
}

export function OwnAvatar({ size }: { size: number }): ReactElement {
  const { id, displayName, avatarPath } = useUser();
  const waiting = useWaitingPhoto("avatar", id);
  return <Avatar of={{ displayName, avatarPath: waiting ?? avatarPath }} size={size} />;
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    overflow: "hidden",
    backgroundColor: palette.raised,
  },
});
