import { fireEvent, screen, within } from "@testing-library/react-native";
import { LIGHT_TOKENS } from "@/constants/colors";
import { postPrice } from "./support/backend";
import { expectText, openProduct, tap, waitForValue } from "./support/interactions";
import { startScenario } from "./support/scenario";

const listRowTexts = (pattern) => screen.getAllByText(pattern).map(({ props }) => props.children);

async function openReport(pamPrice) {
  const { contributor, product, pam } = await startScenario();
  await postPrice(contributor, { product, store: pam, priceCents: 150, ...pamPrice });
  await openProduct(product);
  await tap("Price report");
}

const listStoreNames = () => listRowTexts(/^(Pam|Lidl|Conad)$/);

test("the report lists the cheapest store first", async () => {
  await openReport();

  await waitForValue(listStoreNames, ["Lidl", "Pam", "Conad"]);
});

test("the sort button lists the nearest store first", async () => {
  await openReport();

  await tap("By price");

  await waitForValue(listStoreNames, ["Pam", "Lidl", "Conad"]);
});

test("in the 365-day report a price older than 90 days is marked and has no verdict colour", async () => {
  await openReport({ priceCents: 130, ageDays: 120 });

  await tap("365 days", "radio");

  const row = await screen.findByRole("button", { name: /Older than 90 days/ });
  expect(within(row).getByText("€1.30")).toHaveStyle({ color: LIGHT_TOKENS.onSurfaceVariant });
});

test("touching the chart shows the median of the nearest day", async () => {
  await openReport({ priceCents: 130, ageDays: 80 });

  const chart = await screen.findByRole("slider");
  fireEvent(chart, "responderGrant", { nativeEvent: { locationX: 60 } });

  await expectText(/^Median on /);
  expect(chart).toHaveAccessibilityValue({ text: /€1.30/ });
});

test("a price can be flagged from its row in the report", async () => {
  await openReport();

  await tap("Conad");
  await tap("Flag this price");
  await tap("Duplicate", "radio");
  await tap("Send flag");

  await expectText(/A moderator will look at it/);
});
