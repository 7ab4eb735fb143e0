import type { KeyValueStorage } from "@studshelf/offline";
import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  set,
  setMany,
  type UseStore,
} from "idb-keyval";
import type { Services } from "@/device/services";

/** How long a page that is being replaced may take to let go of its device. */
const HANDOVER_MS = 1000;

/** Holds the device for as long as this window is open, unless another window keeps it. */
function claim(device: number): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(`device-${device}`, { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

/** Each window plays its own phone, with its own storage. */
async function openDevice(): Promise<UseStore> {
  let device = Number(sessionStorage.getItem("device"));
  while (!(await claim(device))) device++;
  sessionStorage.setItem("device", String(device));
  return createStore(`studshelf-device-${device}`, "values");
}

const device = openDevice();

export const storage: KeyValueStorage = {
  getAllKeys: async () => keys<string>(await device),
  async multiGet(names) {
    const values = await getMany<string | undefined>([...names], await device);
    return names.map((name, at) => [name, values[at] ?? null]);
  },
  multiSet: async (pairs) => setMany(pairs, await device),
  multiRemove: async (names) => delMany([...names], await device),
};

export const keychain: Services["keychain"] = {
  read: async () => (await get<string>("keychain", await device)) ?? null,
  write: async (secret) => set("keychain", secret, await device),
  clear: async () => del("keychain", await device),
};
