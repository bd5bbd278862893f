import { screen } from "@testing-library/react-native";
import {
  LONGEST_RESPONSES,
  PRODUCT,
  PRODUCT_RESPONSES,
  buildFailure,
  buildScript,
} from "../../dev/scripted/scripts";
import {
  expectText,
  openProduct,
  openTab,
  scanBarcode,
  tap,
  typeText,
  waitForValue,
} from "./support/interactions";
import { countRequests, startScriptedPhone } from "./support/scriptedPhone";

const SEARCH_ROUTE = "GET /products/search";

async function searchScripted(script) {
  await startScriptedPhone(script);
  await openTab("Search");
  await typeText("Name, brand or barcode", "pasta");
}

test("a slow search shows a skeleton", async () => {
  await searchScripted(buildScript("empty", { [SEARCH_ROUTE]: { isHanging: true } }));

  await waitForValue(() => countRequests("/search"), 1);

  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

test("Retry loads a search that has failed", async () => {
  const script = buildScript("empty", { [SEARCH_ROUTE]: buildFailure(503, "service_unavailable") });
  await searchScripted(script);
  await expectText(/unavailable right now/);
  script.responses[SEARCH_ROUTE] = LONGEST_RESPONSES[SEARCH_ROUTE];

  await tap("Retry");

  await expectText(PRODUCT.name);
});

test("a product without prices shows a bar with Not enough data", async () => {
  await startScriptedPhone(buildScript("empty", PRODUCT_RESPONSES));

  await openProduct(PRODUCT);

  await expectText("Not enough data");
});

test("after a render error, Start again returns to the scanner", async () => {
  console.error.mockImplementation(() => {});
  await startScriptedPhone(
    buildScript("slow", { "GET /products": { body: { items: [{ ...PRODUCT, name: null }] } } }),
  );
  await scanBarcode(PRODUCT.barcode);

  await tap("Start again");

  await expectText("Point at a barcode");
});

test("an empty map claims no prices elsewhere while the product's summary is unknown", async () => {
  await startScriptedPhone(
    buildScript("empty", {
      ...PRODUCT_RESPONSES,
      "GET /products/:id/price-summary": { isHanging: true },
    }),
  );
  await openProduct(PRODUCT);

  await tap("Show on map");

  await expectText("No prices in this area");
  expect(screen.queryAllByText("It has prices elsewhere").length).toBe(0);
});
