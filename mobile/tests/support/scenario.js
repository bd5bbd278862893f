import { createMarket, getBackendUrl } from "./backend";
import { startPhone } from "./phone";

/** Creates a market on the real backend and starts a signed-in phone in it. `options` override the phone's. */
export async function startScenario({ product, ...options } = {}) {
  const market = await createMarket(product);
  return { ...market, phone: await startPhone({ ...market, apiUrl: getBackendUrl(), ...options }) };
}
