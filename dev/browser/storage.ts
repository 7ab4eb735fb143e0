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

/** Holds the device for as long as this window is open, unless another window has it. */
function claim(device: number): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks.request(`device-${device}`, { ifAvailable: true }, (lock) => {
      resolve(Boolean(lock));
      return lock && new Promise(() => {});
    });
  });
}

/** Each window plays its own phone, with its own storage. */
async function openDevice(): Promise<UseStore> {
  let device = Number(sessionStorage.getItem("device"));
  const isReload = performance
    .getEntriesByType("navigation")
    .some((entry) => "type" in entry && entry.type === "reload");
  while (!(await claim(device)) && !isReload) device++;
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
