// Input limits for the app's forms. A backend test keeps them equal to those of openapi.yaml.

export const TEXT_LIMITS = {
  nickname: { minLength: 3, maxLength: 20 },
  productName: { minLength: 2, maxLength: 80 },
  brand: { minLength: 0, maxLength: 60 },
  chain: { minLength: 2, maxLength: 60 },
  storeName: { minLength: 2, maxLength: 80 },
  addressText: { minLength: 2, maxLength: 160 },
  flagNote: { minLength: 0, maxLength: 200 },
  searchText: { minLength: 0, maxLength: 150 },
};

export const NUMBER_LIMITS = {
  netQuantity: { minimum: 0.001, maximum: 999_999 },
  packCount: { minimum: 1, maximum: 99 },
  radiusKm: { minimum: 1, maximum: 30 },
};

export const DEFAULT_RADIUS_KM = 5;
export const MAX_PHOTO_PIXELS = 1280;
export const MAX_PHOTO_BYTES = 500 * 1024;
export const MAX_SHOPPING_LIST_ITEMS = 200;
