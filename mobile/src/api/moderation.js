import { fetchJson } from "@/api/requests";

/** @typedef {import("./requests").Schemas} Schemas */

/**
 * @param {Schemas["FlagInput"]} input
 * @returns {Promise<Schemas["Flag"]>}
 */
export async function createFlag(httpClient, input) {
  const response = await httpClient.post("/flags", input);
  return response.data;
}

/** @returns {Promise<Schemas["ModerationQueue"]>} */
export function fetchModerationQueue(httpClient, params, signal) {
  return fetchJson(httpClient, "/moderation/flags", params, signal);
}

/** @returns {Promise<Schemas["MergeCandidates"]>} */
export function fetchMergeCandidates(httpClient, { flagId, text }, signal) {
  return fetchJson(httpClient, `/moderation/${flagId}/merge-candidates`, { q: text }, signal);
}

export async function moderateTarget(httpClient, { flagId, action, mergedInto }) {
  await httpClient.post(`/moderation/${flagId}/${action}`, mergedInto && { mergedInto });
}
