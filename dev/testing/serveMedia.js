import {getMimeType} from '@domain/media';
import {createDataUri} from '../fakes/files';
import {createErrorResponse} from './responses';

export const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0]);

/** @type {import('../../src/services').PickedFile} */
export const PICKED_PHOTO = {
  uri: createDataUri(PHOTO_BYTES, 'image/jpeg'),
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: PHOTO_BYTES.length,
};

/**
 * Adds the two media routes to a test phone's server.
 *
 * @returns {Map<string, Uint8Array>} The server's files by key.
 */
export function serveMedia(phone) {
  const filesByKey = new Map();
  phone.fetch = async request => {
    const [, key] = request.url.split('/media/');
    if (!key) {
      return phone.server.handleRequest(request);
    }
    if (request.method === 'PUT') {
      filesByKey.set(key, new Uint8Array(await request.arrayBuffer()));
      return Response.json({key});
    }
    return filesByKey.has(key)
      ? new Response(filesByKey.get(key), {
          headers: {'Content-Type': getMimeType(key)},
        })
      : createErrorResponse(404, 'not_found');
  };
  return filesByKey;
}
