import { fireEvent, screen } from "@testing-library/react-native";
import { ProductHeader } from "@/components/product/ProductHeader";
import { LONGEST_RESPONSES, PRICE, PRODUCT, buildScript } from "../../dev/scripted/scripts";
import {
  expectText,
  openProduct,
  scanAndTypePrice,
  scanBarcode,
  typeText,
  waitForValue,
} from "./support/interactions";
import { countRequests, startScriptedPhone } from "./support/scriptedPhone";

jest.mock("@/components/product/ProductHeader", () => {
  const actual = jest.requireActual("@/components/product/ProductHeader");
  return { ...actual, ProductHeader: jest.fn(actual.ProductHeader) };
});

test("the verdict of a scan needs only the barcode request and then the summary request", async () => {
  const routes = ["GET /products", "GET /products/:id/price-summary"];
  await startScriptedPhone(
    buildScript(
      "slow",
      Object.fromEntries(routes.map((route) => [route, LONGEST_RESPONSES[route]])),
    ),
  );

  await scanBarcode(PRODUCT.barcode);
  await typeText("Price in euros", "1");

  await expectText("Good price · the lowest price");
});

test("typing a price does not render the screen under the sheet again", async () => {
  await startScriptedPhone(buildScript("empty", LONGEST_RESPONSES));
  await scanAndTypePrice(PRODUCT, "1");
  const input = screen.getByLabelText("Price in euros");
  ProductHeader.mockClear();

  for (const text of ["1,", "1,2", "1,29"]) fireEvent.changeText(input, text);

  expect(ProductHeader).not.toHaveBeenCalled();
});

test("a burst of live events causes one refetch", async () => {
  const burst = Array(20).fill({ type: "price.created", price: PRICE });
  await startScriptedPhone({
    ...buildScript("empty", LONGEST_RESPONSES),
    events: { [`product:${PRODUCT.id}`]: burst },
  });

  await openProduct(PRODUCT);
  await waitForValue(() => countRequests(`${PRODUCT.id}/prices`) > 1, true);
  await expectText("Recent prices");

  expect(countRequests(`${PRODUCT.id}/prices`)).toBe(2);
});
