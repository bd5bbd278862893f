import { computeDistanceMeters } from "@cartellino/domain/geo";
import sql from "sql-template-tag";

export const STORE_COLUMNS = sql`
  stores.id AS store_id, stores.chain, stores.name AS store_name, stores.address_text,
  stores.lat, stores.lng`;

/** The subquery makes a generic plan compute the point once, and not for every row. */
export function selectDistanceTo({ lat, lng }) {
  return sql`(earth_point <-> (SELECT compute_earth_point(${lat}, ${lng})))`;
}

/** A condition on `stores`: active and within `radiusMeters` of `center`. */
export function matchArea({ center, radiusMeters }) {
  return sql`
    stores.status = 'active'
    AND earth_point <@ cube_enlarge(compute_earth_point(${center.lat}, ${center.lng}), ${radiusMeters}, 3)
    AND ${selectDistanceTo(center)} <= ${radiusMeters}`;
}

export function selectStoreIdsInArea(area) {
  return sql`SELECT id FROM stores WHERE ${matchArea(area)}`;
}

/** Converts a row of `STORE_COLUMNS` to the `Store` schema, with its distance from `near`. */
export function mapStoreRow(row, near) {
  const store = {
    id: row.store_id,
    chain: row.chain,
    name: row.store_name,
    addressText: row.address_text,
    lat: row.lat,
    lng: row.lng,
  };
  if (near) store.distanceMeters = computeDistanceMeters(near, store);
  return store;
}
