import { hash } from "node:crypto";

/** Derives a UUID from `name`, so that every seeded database has the same ids. */
export function deriveId(name) {
  return hash("sha256", name).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
}

/** Derives a number in [0, 1) from `parts`: repeatable randomness that needs no generator state. */
export function deriveFraction(...parts) {
  return hash("md5", parts.join("/"), "buffer").readUInt32BE() / 2 ** 32;
}
