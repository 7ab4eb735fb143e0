import { type Entry, type ListName, setTitle } from "@studshelf/core";
import { removing } from "@studshelf/offline";
import type { ReactElement } from "react";
import { RoundButton } from "@/components/RoundButton";
import { useSheets } from "@/components/use-sheets";
import { useSave } from "../shelf/use-save";

interface Props {
  list: ListName;
  entry: Entry;
  onDeleted(): void;
}

export function DeleteButton({ list, entry, onDeleted }: Props): ReactElement {
  const save = useSave();
  const { confirm } = useSheets();

  async function remove(): Promise<void> {
    const text = `It leaves your ${list === "owned" ? "collection" : "wishlist"} on all your devices.`;
    if (!(await confirm({ title: `Delete ${setTitle(entry)}?`, text, yes: "Delete" }))) return;
    await save([removing(list, entry)], `${setTitle(entry)} deleted`);
    onDeleted();
  }

  return <RoundButton label="Delete" icon="trash-outline" onPress={remove} />;
}
