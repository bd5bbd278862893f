import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { photosAdapter } from "@/adapters/photos";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const PICKED = { canceled: false, assets: [{ uri: "file:///picked.heic", width: 0, height: 0 }] };

/** Simulates a photo of `size` whose successive encodings have `encodedBytes`. */
function simulatePhoto(size, encodedBytes = [1000]) {
  const saveAsync = jest.fn();
  for (const byteCount of encodedBytes) {
    saveAsync.mockResolvedValueOnce({
      uri: `file:///${byteCount}.jpg`,
      base64: Buffer.alloc(byteCount).toString("base64"),
    });
  }
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ ...size, saveAsync }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);
  return context;
}

test("a photo is cropped to its central square and reduced to 1280 px", async () => {
  const { crop, resize } = simulatePhoto({ width: 4000, height: 3000 });

  await photosAdapter.pickPhoto("gallery");

  expect(crop).toHaveBeenCalledWith({ originX: 500, originY: 0, width: 3000, height: 3000 });
  expect(resize).toHaveBeenCalledWith({ width: 1280 });
});

test("a photo over 500 KB is compressed further and becomes a React Native file part", async () => {
  simulatePhoto({ width: 2000, height: 2000 }, [600_000, 400_000]);

  const { formPart } = await photosAdapter.pickPhoto("gallery");

  expect(formPart).toEqual({ uri: "file:///400000.jpg", name: "photo.jpg", type: "image/jpeg" });
});

test("a cancelled picker gives no photo", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photosAdapter.pickPhoto("gallery")).toBeUndefined();
});

test("a denied camera gives an error that the app can translate", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(photosAdapter.pickPhoto("camera")).rejects.toMatchObject({ code: "camera_denied" });
});

test("a pending result is recovered as a photo", async () => {
  simulatePhoto({ width: 800, height: 800 });
  ImagePicker.getPendingResultAsync.mockResolvedValue(PICKED);

  expect(await photosAdapter.recoverPhoto()).toMatchObject({ uri: "file:///1000.jpg" });
});
