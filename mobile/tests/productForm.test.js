import fs from "node:fs";
import path from "node:path";
import { screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { generateBarcode, getBackendUrl, postProduct } from "./support/backend";
import { startFaultProxy } from "./support/faultProxy";
import {
  expectText,
  openProduct,
  scanBarcode,
  tap,
  typeText,
  waitForValue,
} from "./support/interactions";
import { startScenario } from "./support/scenario";

const PHOTO = {
  uri: "file:///photo.png",
  formPart: new Blob([fs.readFileSync(path.join(__dirname, "../assets/icon.png"))]),
};

async function fillProductForm() {
  await typeText("Name", "Acqua frizzante");
  await typeText("Multipack", "6");
  await typeText("Net quantity", "1,5");
  await tap("l", "radio");
  await tap("Category");
  await tap("Drinks");
  await tap("Water", "radio");
}

async function openFilledForm(options) {
  const scenario = await startScenario(options);
  const barcode = generateBarcode();
  await scanBarcode(barcode);
  await fillProductForm();
  return {
    ...scenario,
    findSavedProduct: async () =>
      (await scenario.user.send("GET", `/products?barcode=${barcode}`)).items[0],
  };
}

test("an unknown barcode is saved as a multipack, and the price sheet opens", async () => {
  const { findSavedProduct } = await openFilledForm();

  await tap("Save product");

  await screen.findByLabelText("Price in euros");
  expect(await findSavedProduct()).toMatchObject({
    name: "Acqua frizzante",
    netQuantity: 9,
    unit: "l",
    categoryId: "water",
    visibility: "public",
  });
});

test("a guest's product is saved after Sign-in", async () => {
  const { findSavedProduct } = await openFilledForm({ user: undefined });

  await tap("Save product");
  await tap("Continue with Google");

  await waitForValue(async () => (await findSavedProduct())?.name, "Acqua frizzante");
});

test("an empty form shows an error beside each required field", async () => {
  await startScenario();
  await scanBarcode(generateBarcode());

  await tap("Save product");

  for (const text of [
    "Fill in this field",
    "Enter the quantity",
    "Choose the unit",
    "Choose a category",
  ]) {
    await expectText(text);
  }
});

test("a form that lacks only its unit scrolls to that error", async () => {
  await startScenario();
  await scanBarcode("8001234567903");
  await screen.findByLabelText("Name");
  ScrollView.prototype.scrollTo.mockClear();

  await tap("Save product");

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalled());
});

test("a failed save keeps what was typed", async () => {
  const proxy = await startFaultProxy(getBackendUrl());
  await openFilledForm({ apiUrl: proxy.url });
  proxy.chooseFault = () => 503;

  await tap("Save product");

  await expectText(/server can’t be reached/);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Acqua frizzante");
});

test("a save that is repeated after a lost response stores the latest text", async () => {
  const proxy = await startFaultProxy(getBackendUrl());
  const { findSavedProduct } = await openFilledForm({ apiUrl: proxy.url });
  proxy.chooseFault = () => "dropResponse";
  await tap("Save product");
  await expectText(/server can’t be reached/);
  proxy.chooseFault = () => undefined;

  await typeText("Name", "Acqua naturale");
  await tap("Save product");

  await waitForValue(async () => (await findSavedProduct()).name, "Acqua naturale");
});

test("leaving a changed form asks before discarding it", async () => {
  await openFilledForm();

  await tap("Back");
  await tap("Discard");

  await expectText("Point at a barcode");
});

test("a barcode conflict offers the existing product", async () => {
  const { product } = await openFilledForm();
  await typeText("Barcode", product.barcode);

  await tap("Save product");
  await tap("Open it");

  await expectText("Latest: Conad");
});

async function saveWithFailedUpload() {
  const proxy = await startFaultProxy(getBackendUrl());
  proxy.chooseFault = ({ url }) => (url === "/media" ? 503 : undefined);
  const { phone, findSavedProduct } = await openFilledForm({ apiUrl: proxy.url });
  phone.adapters.photos.pickPhoto.mockResolvedValue(PHOTO);
  await tap("Add photo");
  await tap("Take a photo");
  await tap("Save product");
  await tap("Close");
  return { proxy, findSavedProduct };
}

test("a failed upload saves the product without its photo", async () => {
  const { findSavedProduct } = await saveWithFailedUpload();

  expect(await findSavedProduct()).toMatchObject({ photoKey: null });
});

test("Retry attaches the photo of a failed upload", async () => {
  const { proxy, findSavedProduct } = await saveWithFailedUpload();
  proxy.chooseFault = () => undefined;

  await tap("Retry");

  await waitForValue(async () => (await findSavedProduct()).photoKey, expect.any(String));
});

test("the form and its photo come back when the system ends the app during picking", async () => {
  const { phone } = await openFilledForm();
  phone.adapters.photos.pickPhoto.mockReturnValue(new Promise(() => {}));
  phone.adapters.photos.recoverPhoto.mockResolvedValue(PHOTO);
  await tap("Add photo");
  await tap("Choose from the gallery");

  await phone.restart();

  await screen.findByRole("button", { name: "Change photo" });
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Acqua frizzante");
});

test("turning Personal off publishes the product", async () => {
  const { user, contributor } = await startScenario();
  const product = await postProduct(user, { visibility: "personal" });
  await openProduct(product);

  await tap("More actions");
  await tap("Edit product");
  await tap(/Personal/, "switch");
  await tap("Save product");

  await waitForValue(
    async () => (await contributor.send("GET", `/products/${product.id}`)).visibility,
    "public",
  );
});

test("on another user's product only the missing fields can be edited", async () => {
  const { product } = await startScenario({ product: { brand: null } });
  await openProduct(product);

  await tap("More actions");
  await tap("Edit product");

  expect(await screen.findByLabelText("Name")).toBeDisabled();
  expect(screen.getByLabelText("Brand (optional)")).toBeEnabled();
});
