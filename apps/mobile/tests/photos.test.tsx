import { fireEvent, screen } from "@testing-library/react-native";
import { CameraView, useCameraPermissions } from "expo-camera";
import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";
import { shrinkPhoto } from "@/device/photo-picker";
import { owned } from "./support/account";
import { openApp, press } from "./support/app";

function photoOf(size) {
  const file = new File(Paths.cache, "original.heic");
  file.write(size);
  return { uri: file.uri };
}

function allow({ camera, library }) {
  useCameraPermissions.mockReturnValue([{ granted: camera }]);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: camera });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: library });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [photoOf("4000x3000")] });
}

test.each([
  ["4000x3000", "1024x768"],
  ["3000x4000", "768x1024"],
  ["640x480", "640x480"],
])("a photo of %s becomes a JPEG of %s", async (size, shrunk) => {
  const file = new File((await shrinkPhoto(photoOf(size).uri)).uri);
  expect([await file.text(), file.extension]).toEqual([shrunk, ".jpeg"]);
});

test("a set's photo waits outside the cache, and goes once it is uploaded", async () => {
  allow({ library: true });
  const { server } = await openApp(`/set/${owned[1].id}`);
  server.isDown = true;
  await press("Add a photo");
  await press("Choose from library");
  const [kept] = Paths.document.list();
  expect(await kept.text()).toBe("1024x768");

  screen.unmount();
  const [{ headers, body }] = (await openApp("/sync")).server.received("uploadPhoto");
  expect(body).toContainEqual(
    expect.objectContaining({ fieldName: "file", uri: kept.uri, type: "image/jpeg" }),
  );
  // Android refuses a form under any type but the one that it sets itself.
  expect(headers).not.toHaveProperty("content-type");
  expect(kept.exists).toBe(false);
});

test("Identify sends the viewfinder's photo, shrunk", async () => {
  allow({ camera: true });
  CameraView.prototype.takePictureAsync = async () => photoOf("3000x4000");
  const { server } = await openApp("/add?mode=identify");
  expect(server.received("prepareIdentify")).toHaveLength(1);
  fireEvent(screen.UNSAFE_getByType(CameraView), "cameraReady");
  await press("Take photo");

  const [image] = server.received("identify")[0].body;
  expect(await new File(image.uri).text()).toBe("768x1024");
  expect(screen.getByText("90%")).toBeVisible();
});

test.each([
  ["ERR_CAMERA_NOT_READY", "90%"],
  ["ERR_CAMERA_OUTPUT_NOT_READY", "90%"],
  ["ERR_CAMERA_IMAGE_CAPTURE", "That didn't work. Please try again."],
])("a shot that first meets %s ends in %s", async (code, shown) => {
  allow({ camera: true });
  CameraView.prototype.takePictureAsync = jest
    .fn(async () => photoOf("3000x4000"))
    .mockRejectedValueOnce({ code });
  await openApp("/add?mode=identify");
  fireEvent(screen.UNSAFE_getByType(CameraView), "cameraReady");
  await press("Take photo");
  expect(screen.getByText(shown)).toBeOnTheScreen();
});

test("Identify with a denied camera works from the library", async () => {
  allow({ camera: false, library: true });
  await openApp("/add?mode=identify");
  expect(screen.getByText("Camera access is off")).toBeVisible();
  await press("Choose from library");
  expect(screen.getByText("90%")).toBeVisible();
});

test("a denied camera offers the library, and a denied library offers Settings", async () => {
  allow({ camera: false, library: false });
  await openApp("/profile");
  for (const button of ["Profile photo", "Take a photo", "Choose from library", "Open Settings"]) {
    await press(button);
  }
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});
