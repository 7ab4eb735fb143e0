import { isUploaded, thumbnailPath } from "@studshelf/core";
import { palette } from "@studshelf/design";
import { Image } from "expo-image";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/device/services";
import { useSession } from "../session/session-context";

interface Props {
  /** A path on our API, or the address of a file on the device. */
  at: string;
  small?: boolean;
  fit?: "contain" | "cover";
  label?: string;
}

/**
 * Lies over its parent once it has loaded, so whatever is beneath shows until then, or if it fails.
 * The one place that fetches images: it sends the bearer header and caches on disk.
 */
export function Photo({ at, small, fit = "contain", label }: Props): ReactElement {
  const { apiUrl } = useServices();
  const token = useSession().session?.token;
  const [loaded, setLoaded] = useState<string>();
  const source = useMemo(
    () =>
      isUploaded(at)
        ? {
            uri: apiUrl + (small ? thumbnailPath(at) : at),
            headers: { Authorization: `Bearer ${token}` },
          }
        : { uri: at },
    [apiUrl, at, small, token],
  );
  return (
    <View aria-hidden={!label} style={[StyleSheet.absoluteFill, loaded === at && styles.tile]}>
      <Image
        key={at}
        source={source}
        accessibilityLabel={label ?? "Photo"}
        contentFit={fit}
        cachePolicy="memory-disk"
        onLoad={() => setLoaded(at)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { backgroundColor: palette.photoTile } });
