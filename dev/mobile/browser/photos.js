const PHOTO_PIXELS = 800;

function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
    });
    input.onchange = input.oncancel = () => resolve(input.files[0]);
    input.click();
  });
}

export const photosStandIn = {
  async pickPhoto() {
    const file = await chooseFile();
    if (!file) return undefined;
    const image = await createImageBitmap(file);
    const side = Math.min(image.width, image.height);
    const canvas = new OffscreenCanvas(PHOTO_PIXELS, PHOTO_PIXELS);
    canvas
      .getContext("2d")
      .drawImage(
        image,
        (image.width - side) / 2,
        (image.height - side) / 2,
        side,
        side,
        0,
        0,
        PHOTO_PIXELS,
        PHOTO_PIXELS,
      );
    const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.7 });
    return { uri: URL.createObjectURL(blob), formPart: blob };
  },
  recoverPhoto: async () => undefined,
};
