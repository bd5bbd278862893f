import { screen } from "@testing-library/react-native";
import { createMarket, getBackendUrl, postProduct } from "./backend";
import { expectText, openTab, tap } from "./interactions";
import { startPhone } from "./phone";

/** Creates a market on the real backend and starts a signed-in phone in it. `options` override the phone's. */
export async function startScenario({ product, ...options } = {}) {
  const market = await createMarket(product);
  return { ...market, phone: await startPhone({ ...market, apiUrl: getBackendUrl(), ...options }) };
}

export async function showPersonalProduct() {
  const scenario = await startScenario();
  await openTab("My Products");
  await tap("Personal", "radio");
  await expectText("No personal products");
  await postProduct(scenario.user, { name: "Focaccia", visibility: "personal" });
  return { ...scenario, row: await screen.findByRole("button", { name: /^Focaccia/ }) };
}
