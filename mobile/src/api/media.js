const UPLOAD_TIMEOUT_MS = 30_000;

export function buildPhotoUrl(apiUrl, photoKey, size) {
  return `${apiUrl}/media/${photoKey}?size=${size}`;
}

/**
 * @param {{ formPart: object }} photo from the photos adapter
 * @returns {Promise<string>} the photo key
 */
export async function uploadPhoto(httpClient, photo) {
  const form = new FormData();
  form.append("photo", photo.formPart);
  const response = await httpClient.postForm("/media", form, { timeout: UPLOAD_TIMEOUT_MS });
  return response.data.photoKey;
}
