import { screen } from "@testing-library/react-native";
import { createPriceFixtures, getBackendUrl, postProduct } from "./backend";
import { expectText, openTab, tap } from "./interactions";
import { startPhone } from "./phone";

/** Creates the price fixtures on the real backend and starts a signed-in phone. `options` override the phone's. */
export async function startScenario({ product, ...options } = {}) {
  const fixtures = await createPriceFixtures(product);
  return {
    ...fixtures,
    phone: await startPhone({ ...fixtures, apiUrl: getBackendUrl(), ...options }),
  };
}

export async function showPersonalProduct() {
  const scenario = await startScenario();
  await openTab("My Products");
  await tap("Personal", "radio");
  await expectText("No personal products");
  await postProduct(scenario.user, { name: "Focaccia", visibility: "personal" });
  return { ...scenario, row: await screen.findByRole("button", { name: /^Focaccia/ }) };
}
