import { useSheets } from "@/components/use-sheets";
import { type PhotoSource, useServices } from "@/device/services";

interface PhotoChoice {
  /** A denied camera offers the library, and a denied library offers Settings. */
  pickFrom(source: PhotoSource): Promise<string | undefined>;
  /** Asks where from. Gives `null` when the user removes the photo. */
  choosePhoto(removable: boolean): Promise<string | null | undefined>;
}

export function usePhotoChoice(): PhotoChoice {
  const { pickPhoto, openSettings } = useServices();
  const { ask, choose } = useSheets();

  async function pickFrom(source: PhotoSource): Promise<string | undefined> {
    const picked = await pickPhoto(source);
    if (picked !== "denied") return picked?.uri;
    const next = await ask<"library" | "settings">(
      source === "camera"
        ? {
            title: "Camera access is off",
            text: "You can choose a photo from your library instead.",
            answers: [{ value: "library", label: "Choose from library", look: "main" }],
          }
        : {
            title: "Photo access is off",
            text: "Allow Studshelf to use your photos or the camera in Settings.",
            answers: [{ value: "settings", label: "Open Settings", look: "main" }],
          },
    );
    if (next === "settings") await openSettings();
    return next === "library" ? pickFrom(next) : undefined;
  }

  async function choosePhoto(removable: boolean): Promise<string | null | undefined> {
    const source = await choose<PhotoSource | null>("Photo", [
      { value: "camera", label: "Take a photo", icon: "camera-outline" },
      { value: "library", label: "Choose from library", icon: "images-outline" },
      ...(removable
        ? [{ value: null, label: "Remove photo", icon: "trash-outline" as const }]
        : []),
    ]);
    return source && pickFrom(source);
  }

  return { pickFrom, choosePhoto };
}
