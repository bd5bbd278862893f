import { cleanText } from "@cartellino/domain/text";
import { ApiError } from "../errors/apiError.js";

function parseNear(near) {
  const [lat, lng] = near.split(",").map(Number);
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    throw new ApiError("validation_failed", "near must have lat within ±90 and lng within ±180", {
      field: "near",
    });
  }
  return { lat, lng };
}

function parseBounds(bounds) {
  const [south, west, north, east] = bounds.split(",").map(Number);
  if (south >= north || west >= east) {
    throw new ApiError("validation_failed", "bounds must have south < north and west < east", {
      field: "bounds",
    });
  }
  return { south, west, north, east };
}

/**
 * Returns the validated query of `request` with `q` cleaned, `near` and `bounds` as objects, and
 * `area` for the circle of `radiusKm` around `near`.
 */
export function parseQuery({ query }) {
  const near = query.near && parseNear(query.near);
  return {
    ...query,
    q: cleanText(query.q ?? ""),
    near,
    area: near && query.radiusKm && { center: near, radiusMeters: query.radiusKm * 1000 },
    bounds: query.bounds && parseBounds(query.bounds),
  };
}
