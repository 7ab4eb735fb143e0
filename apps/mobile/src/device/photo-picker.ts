import { LIMITS } from "@studshelf/core";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { Services } from "./services";

/** A JPEG copy whose longer side is at most 1024 px. */
export async function shrinkPhoto(uri: string): Promise<{ uri: string }> {
  const photo = ImageManipulator.manipulate(uri);
  const { width, height } = await photo.renderAsync();
  const side = Math.min(Math.max(width, height), LIMITS.photoSide);
  const small = await photo
    .resize(width > height ? { width: side } : { height: side })
    .renderAsync();
  return small.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
}

const SOURCES = {
  camera: [ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync],
  library: [ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync],
} as const;

export const pickPhoto: Services["pickPhoto"] = async (source) => {
  const [askPermission, launch] = SOURCES[source];
  if (!(await askPermission()).granted) return "denied";
  const picked = (await launch({ mediaTypes: "images" })).assets?.[0];
  return picked && shrinkPhoto(picked.uri);
};
