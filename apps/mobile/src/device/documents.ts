import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Services } from "./services";

export const documents: Services["documents"] = {
  async pick() {
    // Apps label CSV files in many ways, so any type may be chosen and the reader judges it.
    const picked = (await getDocumentAsync()).assets?.[0];
    if (!picked) return undefined;
    const file = new File(picked.uri);
    return { name: picked.name, size: picked.size ?? file.size, bytes: () => file.bytes() };
  },

  async share({ name, text, mimeType }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    // As bytes, since a leading BOM may not survive the way to native text.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType });
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
