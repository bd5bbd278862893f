import { iso1A2Code } from "@rapideditor/country-coder";

/** Tests the national border: islands and Campione d'Italia are in, San Marino and the Vatican out. */
export function isInItaly({ lat, lng }) {
  return iso1A2Code([lng, lat]) === "IT";
}
