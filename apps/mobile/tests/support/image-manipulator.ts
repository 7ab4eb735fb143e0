/** A stand-in for expo-image-manipulator. A photo is a file that holds its size, as "4000x3000". */
import { File, Paths } from "expo-file-system";

export const SaveFormat = { JPEG: "jpeg" };

const release = () => {};

function imageOf(width, height) {
  async function saveAsync({ format }) {
    const file = new File(Paths.cache, `shrunk.${format}`);
    file.write(`${width}x${height}`);
    return { uri: file.uri };
  }
  return { width, height, saveAsync, release };
}

export const ImageManipulator = {
  manipulate(uri) {
    let image = imageOf(...new File(uri).textSync().split("x").map(Number));
    function resize({ width, height }) {
      const scale = width ? width / image.width : height / image.height;
      image = imageOf(Math.round(image.width * scale), Math.round(image.height * scale));
    }
    return { resize, renderAsync: async () => image, release };
  },
};
