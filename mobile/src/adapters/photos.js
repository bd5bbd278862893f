import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from "@cartellino/domain/limits";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const PICKER_OPTIONS = { mediaTypes: ["images"], allowsEditing: true, aspect: [1, 1] };
const ENCODINGS = [
  { maxPixels: MAX_PHOTO_PIXELS, compress: 0.7 },
  { maxPixels: 1024, compress: 0.5 },
  { maxPixels: 512, compress: 0.5 },
];

async function encodeSquare(image, { maxPixels, compress }) {
  const side = Math.min(image.width, image.height);
  const originX = Math.floor((image.width - side) / 2);
  const originY = Math.floor((image.height - side) / 2);
  const square = await ImageManipulator.manipulate(image)
    .crop({ originX, originY, width: side, height: side })
    .resize({ width: Math.min(side, maxPixels) })
    .renderAsync();
  return square.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
}

async function convertPickerResult(result) {
  const asset = result?.assets?.[0];
  if (!asset) return undefined;
  // The picker may report a size of 0, or one from before the photo's rotation.
  const image = await ImageManipulator.manipulate(asset.uri).renderAsync();
  for (const encoding of ENCODINGS) {
    const { uri, base64 } = await encodeSquare(image, encoding);
    if ((base64.length * 3) / 4 <= MAX_PHOTO_BYTES) {
      return { uri, formPart: { uri, name: "photo.jpg", type: "image/jpeg" } };
    }
  }
  throw Object.assign(new Error(`The photo does not compress to ${MAX_PHOTO_BYTES} bytes`), {
    code: "photo_too_large",
  });
}

async function launchCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    throw Object.assign(new Error("The camera permission is denied"), { code: "camera_denied" });
  }
  return ImagePicker.launchCameraAsync(PICKER_OPTIONS);
}

export const photosAdapter = {
  /**
   * @param {"camera" | "gallery"} source
   * @returns {Promise<{ uri: string, formPart: object } | undefined>} undefined if the user cancels
   */
  async pickPhoto(source) {
    return convertPickerResult(
      await (source === "camera"
        ? launchCamera()
        : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
    );
  },

  /** Returns the photo that was being picked when Android destroyed the app's activity. */
  recoverPhoto: async () => convertPickerResult(await ImagePicker.getPendingResultAsync()),
};
