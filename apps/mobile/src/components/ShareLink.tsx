import { createURL } from "expo-linking";
import type { ReactElement } from "react";
import { useServices } from "@/device/services";
import { RoundButton } from "./RoundButton";

export function ShareLink({ about, path }: { about: string; path: string }): ReactElement {
  const { documents } = useServices();
  return (
    <RoundButton
      label="Share link"
      icon="share-outline"
      onPress={() => documents.shareText(`${about} on Studshelf: ${createURL(path.slice(1))}`)}
    />
  );
}
