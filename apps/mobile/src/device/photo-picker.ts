import { LIMITS } from "@studshelf/core";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { Services } from "./services";

/** A JPEG copy whose longer side is at most 1024 px. */
export async function shrinkPhoto(uri: string): Promise<{ uri: string }> {
  const photo = ImageManipulator.manipulate(uri);
  // Measured after loading, which turns the photo upright.
  const whole = await photo.renderAsync();
  const longer = whole.width > whole.height ? "width" : "height";
  photo.resize({ [longer]: Math.min(whole[longer], LIMITS.photoSide) });
  const small = await photo.renderAsync();
  const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  // A camera's photo holds 50 MB or more of native memory until it is released.
  for (const held of [photo, whole, small]) held.release();
  return saved;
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
