import type { Api } from "@studshelf/core";
import { getDocumentAsync } from "expo-document-picker";
import { createApiClient, unreachable } from "@/api/client";
import { pickPhoto } from "@/device/photo-picker";
import type { Services } from "@/device/services";
import { API_PORT } from "../ports";
import { connection } from "./connection";
import { DateInput } from "./DateInput";
import { keychain, storage } from "./storage";

const apiUrl = sessionStorage.getItem("api") ?? `http://127.0.0.1:${API_PORT}`;

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

function cutOffWhileOffline(api: Api): Api {
  const calls = Object.entries(api).map(([name, call]: [string, (sent: never) => unknown]) => [
    name,
    (sent: never) => (connection.isOnline() ? call(sent) : Promise.reject(unreachable())),
  ]);
  return Object.fromEntries(calls);
}

async function download(name: string, text: string, type: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
}

async function asDataUrl(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await blobAt(uri));
  await new Promise((resolve) => reader.addEventListener("loadend", resolve));
  return String(reader.result);
}

function signInPopup(url: string): Promise<string | undefined> {
  const popup = open(url, "sign-in", "width=420,height=560");
  const channel = new BroadcastChannel("signed-in");
  let watch: ReturnType<typeof setInterval>;
  return new Promise<string | undefined>((resolve) => {
    channel.onmessage = (message) => resolve(message.data);
    watch = setInterval(() => popup?.closed && setTimeout(resolve, 1000), 300);
  }).finally(() => {
    clearInterval(watch);
    channel.close();
  });
}

/** The browser's stand-ins for a phone's services. */
export const browserServices: Services = {
  apiUrl,
  createApi: (session) => cutOffWhileOffline(createApiClient({ baseUrl: apiUrl, ...session })),
  storage,
  keychain,
  connection,
  documents: {
    async pick() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file && { name: file.name, size: file.size, bytes: () => file.bytes() };
    },
    share: ({ name, text, mimeType }) => download(name, text, mimeType),
    shareText: (text) => download("shared.txt", text, "text/plain"),
  },
  // A waiting photo is kept as a data URL, which is its own name.
  photoFiles: { keep: asDataUrl, uriOf: (file) => file, asUpload: blobAt, remove: async () => {} },
  pickPhoto: async (source) =>
    sessionStorage.getItem(`deny-${source}`) ? "denied" : pickPhoto(source),
  openSettings: async () => alert("A phone would open its Settings here."),
  openSignIn: signInPopup,
  DatePicker: DateInput,
};
