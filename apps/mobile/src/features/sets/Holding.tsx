import { type SetIdentity, STATUS_LABELS, setTitle } from "@studshelf/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { layout } from "@/components/layout";
import { Notice } from "@/components/Notice";
import { Tag } from "@/components/Tag";
import { useHolding } from "./use-holding";

export function HoldingTags({ set }: { set: SetIdentity }): ReactElement | null {
  const { copies, wish } = useHolding(set);
  if (!copies && !wish) return null;
  return (
    <View style={layout.tight}>
      {copies > 0 && <Tag label={`Owned ×${copies}`} tone="success" />}
      {wish && <Tag label="Wanted" tone="ember" />}
    </View>
  );
}

export function HoldingNotice({ set }: { set: SetIdentity }): ReactElement | null {
  const {
    entries: [owned],
    copies,
    wish,
  } = useHolding(set);
  if (!owned)
    return wish ? <Notice text={`${setTitle(wish)} is already on your wishlist.`} /> : null;
  const state = copies > 1 ? `${copies} copies` : STATUS_LABELS[owned.status].toLowerCase();
  return (
    <Notice
      text={`You already own ${setTitle(owned)} (${state})${wish ? ", and it is on your wishlist" : ""}.`}
    />
  );
}
