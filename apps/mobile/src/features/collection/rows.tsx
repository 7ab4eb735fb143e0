import type { OwnedSet, Wish } from "@studshelf/core";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { Icon } from "@/components/Icon";
import { Tag } from "@/components/Tag";
import { feelTick } from "@/device/haptics";
import { SetRow } from "../sets/SetRow";
import { StatusTag } from "../sets/status";

interface Props {
  set: OwnedSet;
  /** Nothing while the user is not selecting. */
  selected: boolean | undefined;
  toggle(id: string): void;
}

export const OwnedRow = memo(function OwnedRow({ set, selected, toggle }: Props): ReactElement {
  const isSelecting = selected !== undefined;
  function select(): void {
    feelTick();
    toggle(set.id);
  }
  return (
    <SetRow
      set={set}
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={selected}
      onPress={isSelecting ? select : () => router.push(`/set/${set.id}`)}
      onLongPress={select}
      trailing={
        <>
          <StatusTag status={set.status} />
          {isSelecting && (
            <Icon
              name={selected ? "checkmark-circle" : "ellipse-outline"}
              size={24}
              tone={selected ? "accent" : "faint"}
            />
          )}
        </>
      }
    />
  );
});

export function WantedRow({ wish }: { wish: Wish }): ReactElement {
  return (
    <SetRow
      set={wish}
      trailing={<Tag label="Wanted" tone="ember" />}
      onPress={() => router.push(`/wish/${wish.id}`)}
    />
  );
}
