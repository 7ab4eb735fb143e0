import { openShelf, type Shelf } from "@studshelf/offline";
import { randomUUID } from "expo-crypto";
import { type ReactElement, type ReactNode, useCallback } from "react";
import { LoadingRows } from "@/components/LoadingRows";
import { Column, Frame } from "@/components/Screen";
import { useServices } from "@/device/services";
import { useOpened } from "@/hooks/use-opened";
import { useSession, useUser } from "../session/session-context";
import { ShelfContext } from "./shelf-context";

const close = (shelf: Shelf): Promise<void> => shelf.close();

export function ShelfProvider({ children }: { children: ReactNode }): ReactElement {
  const { storage, photoFiles: files } = useServices();
  const { api, update: onAccount } = useSession();
  const accountId = useUser().id;
  const open = useCallback(
    () =>
      openShelf({ accountId, storage, files, api, onAccount, newId: randomUUID, now: Date.now }),
    [accountId, storage, files, api, onAccount],
  );
  const shelf = useOpened(open, close);
  if (shelf) return <ShelfContext value={shelf}>{children}</ShelfContext>;
  return (
    <Frame>
      <Column>
        <LoadingRows />
      </Column>
    </Frame>
  );
}
