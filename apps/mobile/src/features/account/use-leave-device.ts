import { Image } from "expo-image";
import { useToast } from "@/components/toast-context";
import { useSession } from "../session/session-context";
import { useShelf } from "../shelf/shelf-context";

/** Wipes the account from this device: its sets, queue, photos and session. */
export function useLeaveDevice(): () => Promise<void> {
  const { end } = useSession();
  const shelf = useShelf();
  const toast = useToast();
  return async () => {
    toast(undefined);
    await shelf.erase();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache(), end()]);
  };
}
