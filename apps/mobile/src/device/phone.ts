import AsyncStorage from "@react-native-async-storage/async-storage";
import { SIGN_IN_RETURN_LINK } from "@studshelf/core";
import Constants from "expo-constants";
import { openSettings } from "expo-linking";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";
import { createApiClient } from "@/api/client";
import { watchConnection } from "./connection";
import { documents } from "./documents";
import { photoFiles } from "./photo-files";
import { pickPhoto } from "./photo-picker";
import { SystemDatePicker } from "./SystemDatePicker";
import type { Services } from "./services";

const SESSION_KEY = "session";

export function phoneServices(): Services {
  const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;
  return {
    apiUrl,
    createApi: (session) => createApiClient({ baseUrl: apiUrl, ...session }),
    storage: AsyncStorage,
    keychain: {
      read: () => getItemAsync(SESSION_KEY),
      write: (secret) => setItemAsync(SESSION_KEY, secret),
      clear: () => deleteItemAsync(SESSION_KEY),
    },
    connection: watchConnection(),
    documents,
    photoFiles,
    pickPhoto,
    openSettings,
    async openSignIn(url) {
      const result = await openAuthSessionAsync(url, SIGN_IN_RETURN_LINK);
      return result.type === "success" ? result.url : undefined;
    },
    DatePicker: SystemDatePicker,
  };
}
