import { fetchJson } from "@/api/requests";

/** @typedef {import("./requests").Schemas} Schemas */

/**
 * @param {Schemas["SignInInput"]} input
 * @returns {Promise<Schemas["Session"]>}
 */
export async function signIn(httpClient, input) {
  const response = await httpClient.post("/auth/social", input);
  return response.data;
}

/** @returns {Promise<Schemas["User"]>} */
export function fetchProfile(httpClient, signal) {
  return fetchJson(httpClient, "/me", {}, signal);
}

/** @returns {Promise<Schemas["User"]>} */
export async function updateNickname(httpClient, nickname) {
  const response = await httpClient.put("/me", { nickname });
  return response.data;
}

export async function deleteAccount(httpClient) {
  await httpClient.delete("/me");
}

/** @returns {Promise<Schemas["Device"][]>} */
export async function fetchDevices(httpClient, signal) {
  const { items } = await fetchJson(httpClient, "/me/devices", {}, signal);
  return items;
}

export async function signOutDevice(httpClient, deviceId) {
  await httpClient.delete(`/me/devices/${deviceId}`);
}
