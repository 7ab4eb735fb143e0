import type { Api } from "@studshelf/core";
import type { KeyValueStorage, PhotoFiles } from "@studshelf/offline";
import type { ImportFile } from "@studshelf/transfer";
import { type ComponentType, useSyncExternalStore } from "react";
import { provided } from "@/hooks/provided";

export type PhotoSource = "camera" | "library";

export interface DatePickerProps {
  label: string;
  day: string;
  /** With no day when the user cancels. */
  onDone(day?: string): void;
}

/** What the app needs of the device that it runs on. An entry point hands these in. */
export interface Services {
  apiUrl: string;
  createApi(session: { token?: string; onSignedOut?(): void }): Api;
  storage: KeyValueStorage;
  /** Holds the one secret: the session. */
  keychain: {
    read(): Promise<string | null>;
    write(secret: string): Promise<void>;
    clear(): Promise<void>;
  };
  connection: { isOnline(): boolean; subscribe(listener: () => void): () => void };
  documents: {
    pick(): Promise<ImportFile | undefined>;
    share(file: { name: string; text: string; mimeType: string }): Promise<void>;
    shareText(text: string): Promise<void>;
  };
  photoFiles: PhotoFiles;
  pickPhoto(source: PhotoSource): Promise<{ uri: string } | "denied" | undefined>;
  openSettings(): Promise<void>;
  /** Shows a provider's page, and gives the link by which it came back. */
  openSignIn(url: string): Promise<string | undefined>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const [ServicesContext, useServices] = provided<Services>("Services");

export function useOnline(): boolean {
  const { connection } = useServices();
  return useSyncExternalStore(connection.subscribe, connection.isOnline);
}
