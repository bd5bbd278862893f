import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { ProductHeader } from "@/components/product/ProductHeader";
import { startScriptedServer } from "../../dev/scripted/scriptedServer";
import {
  LONGEST_RESPONSES,
  PRICE,
  PRODUCT,
  PRODUCT_RESPONSES,
  buildFailure,
  buildScript,
} from "../../dev/scripted/scripts";
import {
  expectText,
  openProduct,
  openTab,
  scanAndTypePrice,
  scanBarcode,
  tap,
  typeText,
  waitForValue,
} from "./support/interactions";
import { startPhone } from "./support/phone";

jest.mock("@/components/product/ProductHeader", () => {
  const actual = jest.requireActual("@/components/product/ProductHeader");
  return { ...actual, ProductHeader: jest.fn(actual.ProductHeader) };
});

const SEARCH_ROUTE = "GET /products/search";
let server;

afterEach(() => server.stop());

async function startScriptedPhone(script) {
  server = await startScriptedServer(script);
  return startPhone({ apiUrl: server.url, position: PRICE.store });
}

async function searchScripted(script) {
  await startScriptedPhone(script);
  await openTab("Search");
  await typeText("Name, brand or barcode", "pasta");
}

const countRequests = (suffix) =>
  server.requests.filter((request) => request.endsWith(suffix)).length;

test("a slow search shows a skeleton", async () => {
  await searchScripted(buildScript("empty", { [SEARCH_ROUTE]: { isHanging: true } }));

  await waitForValue(() => countRequests("/search"), 1);

  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

test("a failed search shows its cause, and Retry loads it", async () => {
  const script = buildScript("empty", { [SEARCH_ROUTE]: buildFailure(503, "service_unavailable") });
  await searchScripted(script);
  await expectText(/briefly unavailable/);
  script.responses[SEARCH_ROUTE] = LONGEST_RESPONSES[SEARCH_ROUTE];

  await tap("Retry");

  await expectText(PRODUCT.name);
});

test("a product without prices shows a bar with Not enough data", async () => {
  await startScriptedPhone(buildScript("empty", PRODUCT_RESPONSES));

  await openProduct(PRODUCT);

  await expectText("Not enough data");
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

test("Android's back button closes the sheet and leaves the screen open", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await startScriptedPhone(buildScript("empty", PRODUCT_RESPONSES));
  await scanBarcode(PRODUCT.barcode);
  await screen.findByLabelText("Price in euros");

  const [, handleBackPress] = addEventListener.mock.lastCall;
  await act(async () => handleBackPress());

  expect(screen.queryAllByLabelText("Price in euros").length).toBe(0);
  await expectText(PRODUCT.barcode);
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
