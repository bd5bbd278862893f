import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { PRODUCT, PRODUCT_RESPONSES, buildScript } from "../../dev/scripted/scripts";
import { expectNoText, expectText, scanBarcode, tap, typeText } from "./support/interactions";
import { startScriptedPhone } from "./support/scriptedPhone";

let handlers;

beforeEach(async () => {
  handlers = [];
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, handler) => {
    handlers.unshift(handler);
    return {
      remove() {
        handlers = handlers.filter((other) => other !== handler);
      },
    };
  });
  await startScriptedPhone(buildScript("empty", PRODUCT_RESPONSES));
});

/** As on Android, the handlers run from the newest until one returns true. */
const pressBack = () => act(async () => handlers.some((handler) => handler()));

test("the back button closes a sheet and leaves its screen open", async () => {
  await scanBarcode(PRODUCT.barcode);
  await screen.findByLabelText("Price in euros");

  await pressBack();

  expect(screen.queryAllByLabelText("Price in euros").length).toBe(0);
  await expectText(PRODUCT.barcode);
});

test("the back button closes a dialog and leaves the sheet under it open", async () => {
  await scanBarcode(PRODUCT.barcode);
  await tap("Close");
  await tap("Add price");
  await tap("Continue with Google");
  await typeText("Price in euros", "1,29");
  await pressBack();
  await expectText("Discard your changes?");

  await pressBack();

  await expectNoText("Discard your changes?");
  expect(screen.getByLabelText("Price in euros")).toHaveDisplayValue("1,29");
});
