const STATUS_BY_CODE = {
  validation_failed: 400,
  invalid_barcode: 400,
  unauthorized: 401,
  invalid_id_token: 401,
  provider_not_configured: 401,
  forbidden: 403,
  product_locked: 403,
  photo_not_allowed: 403,
  own_price_flag: 403,
  not_found: 404,
  product_not_found: 404,
  product_removed: 404,
  store_not_found: 404,
  price_not_found: 404,
  barcode_taken: 409,
  id_conflict: 409,
  duplicate_store: 409,
  price_under_review: 409,
  public_product_permanent: 409,
  shopping_list_full: 409,
  target_unavailable: 409,
  payload_too_large: 413,
  photo_too_large: 413,
  invalid_photo: 422,
  category_not_found: 422,
  store_outside_italy: 422,
  merge_into_self: 422,
  merge_size_mismatch: 422,
  merge_not_allowed: 422,
  rate_limited: 429,
  subscription_limit_reached: 429,
  internal_error: 500,
  service_unavailable: 503,
};

export const ERROR_CODES = Object.keys(STATUS_BY_CODE);

/** An error that is sent to the client. `code` determines the HTTP status. */
export class ApiError extends Error {
  /**
   * @param {keyof typeof STATUS_BY_CODE} code
   * @param {string} message
   * @param {{ field?: string, details?: object, cause?: Error }} [options] `details` are further
   *   properties of the response body
   */
  constructor(code, message, { field = null, details, cause } = {}) {
    super(message, { cause });
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.field = field;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, field: this.field, ...this.details };
  }
}
