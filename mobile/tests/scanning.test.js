import { screen, waitFor } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { Linking } from "react-native";
import { moderateAsOtherUser, postProduct } from "./support/backend";
import {
  expectNoText,
  expectText,
  openProduct,
  openTab,
  readBarcodes,
  scanBarcode,
  tap,
  typeText,
  waitForValue,
} from "./support/interactions";
import { startScenario } from "./support/scenario";

const countPriceSheets = () =>
  screen.queryAllByLabelText("Price in euros", { includeHiddenElements: true }).length;

test("a misread with a valid check digit opens nothing; the code read twice does", async () => {
  const { contributor } = await startScenario({
    product: { barcode: "4006053155748", name: "Read twice" },
  });
  await postProduct(contributor, { barcode: "4016053145748", name: "Misread" });

  await readBarcodes("4016053145748", "4006053155748", "4006053155748");

  await expectText("Read twice");
  await expectNoText("Misread");
});

test("ten reads of one code open the product once", async () => {
  const { product } = await startScenario();

  await readBarcodes(...Array(10).fill(product.barcode));

  await tap("Close");
  await tap("Back");
  await expectText("Point at a barcode");
});

test("the same code can be scanned again after returning to the scanner", async () => {
  const { product } = await startScenario();
  await openProduct(product);
  await tap("Back");

  await scanBarcode(product.barcode);

  await waitForValue(countPriceSheets, 1);
});

test("the camera is unmounted while another tab has the focus", async () => {
  await startScenario();
  await waitFor(() => screen.UNSAFE_getByType(CameraView));

  await openTab("Search");

  expect(screen.UNSAFE_queryAllByType(CameraView).length).toBe(0);
});

test("the torch button turns the torch on", async () => {
  await startScenario();

  await tap("Torch", "switch");

  await waitForValue(() => screen.UNSAFE_getByType(CameraView).props.enableTorch, true);
});

test("a typed code with a wrong check digit gets a message", async () => {
  await startScenario();

  await tap("Type barcode");
  await typeText("Barcode", "8001234567890");
  await tap("Find product");

  await expectText(/One of the digits is wrong/);
});

test("a scale label opens Add product as personal and without a barcode", async () => {
  await startScenario();

  await scanBarcode("2123456003499");

  expect(await screen.findByRole("switch", { name: /Personal/ })).toBeChecked();
  expect(screen.getByLabelText("Barcode")).toHaveDisplayValue("");
});

test("scanning a hidden product says that it was removed", async () => {
  const { product } = await startScenario();
  await moderateAsOtherUser("product", product, "hide");

  await scanBarcode(product.barcode);

  await expectText("This product was removed from the catalog.");
});

test("a cartellino://product link opens the product", async () => {
  const { phone, product } = await startScenario();
  Linking.getInitialURL.mockResolvedValueOnce(`cartellino://product/${product.id}`);

  await phone.restart();

  await expectText(product.barcode);
});
