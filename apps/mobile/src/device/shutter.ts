import type { CameraView } from "expo-camera";
import { shrinkPhoto } from "./photo-picker";

const NOT_READY = /^ERR_CAMERA_(OUTPUT_)?NOT_READY$/;
const [TRIES, PAUSE_MS] = [50, 100];

/** A camera says that it is ready before its first frame, so a quick tap waits for that frame. */
export async function takePhoto(camera: CameraView, triesLeft = TRIES): Promise<{ uri: string }> {
  try {
    return await shrinkPhoto((await camera.takePictureAsync()).uri);
  } catch (error) {
    if (!triesLeft || !NOT_READY.test(Object(error).code)) throw error;
    await new Promise((resume) => setTimeout(resume, PAUSE_MS));
    return takePhoto(camera, triesLeft - 1);
  }
}
