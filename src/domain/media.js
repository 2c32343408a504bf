export const MAX_MEDIA_BYTES = 25 * 1024 * 1024;
export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_EDGE_PX = 1600;

const MIME_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
};

/** @param {string} key Has the form `<uuid>.<extension>`. */
export function getMimeType(key) {
  return MIME_TYPES[key.split('.').pop()];
}

/** Returns undefined for a type that the server does not store. */
export function getExtension(mimeType) {
  return Object.keys(MIME_TYPES).find(
    extension => MIME_TYPES[extension] === mimeType,
  );
}
