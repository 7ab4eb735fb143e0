import { type SetIdentity, setTitle } from "@studshelf/core";
import { drawCover } from "@studshelf/design";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { BrickArt, cornerFor } from "@/components/BrickArt";
import { Photo } from "../photos/Photo";
import { useWaitingPhoto } from "../photos/use-waiting-photo";

/** An owned set, a wish or a catalog set. */
export interface ShownSet extends SetIdentity {
  name: string;
  id?: string;
  pieces?: number | null;
  quantity?: number;
  year?: number | null;
  photoPath?: string | null;
  imagePath?: string | null;
  catalog?: { imagePath: string | null; pieces: number | null; year: number | null } | null;
}

interface Props {
  set: ShownSet;
  size?: number;
  wide?: boolean;
}

/** One's own photo, or the catalog's, or a drawn cover. */
export function SetPicture({ set, size = 56, wide }: Props): ReactElement {
  const photo =
    useWaitingPhoto("set", set.id) ?? set.photoPath ?? set.imagePath ?? set.catalog?.imagePath;
  const cover = useMemo(() => drawCover(set.brandId, set.setNumber), [set.brandId, set.setNumber]);
  return (
    <View style={[styles.frame, { borderRadius: cornerFor(size) }]}>
      <BrickArt cover={cover} width={wide ? "100%" : size} height={size} />
      {photo && (
        <Photo at={photo} small={!wide} label={wide ? `Photo of ${setTitle(set)}` : undefined} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
