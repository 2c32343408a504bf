import {AppError} from '@domain/AppError';
import {createResponseError, createUnexpectedResponseError} from './request';

/** A transfer may take any time as long as bytes keep moving. */
const IDLE_TIMEOUT_MS = 60_000;

async function runTransfer(transferFile, {onProgress, ...request}) {
  const controller = new AbortController();
  let timer;
  const restartTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  };
  restartTimer();
  try {
    return await transferFile({
      ...request,
      signal: controller.signal,
      onProgress(fraction) {
        restartTimer();
        onProgress?.(fraction);
      },
    });
  } catch (cause) {
    throw new AppError('unreachable', `${request.url}: ${cause.message}`);
  } finally {
    clearTimeout(timer);
  }
}

function parseBody(status, text) {
  try {
    return JSON.parse(text);
  } catch {
    throw createUnexpectedResponseError(status);
  }
}

/**
 * Sends the file at `uri` as the request body, and resolves to the JSON response.
 * It rejects like `sendRequest`.
 *
 * @param {import('../services').Services} services
 * @param {{method: 'PUT' | 'POST', urlPath: string, uri: string, headers: object, onProgress?: (fraction: number) => void}} request
 */
export async function uploadFile(
  {apiUrl, files},
  {urlPath, headers, ...request},
) {
  const {status, text} = await runTransfer(files.uploadFile, {
    ...request,
    url: apiUrl + urlPath,
    headers: {...headers, 'Content-Type': 'application/octet-stream'},
  });
  const body = parseBody(status, text);
  if (status !== 200) {
    throw createResponseError(status, body);
  }
  return body;
}

/**
 * Writes a response of type `mimeType` to the file at `path`. If it rejects, no file remains.
 *
 * @param {import('../services').Services} services
 * @param {{urlPath: string, path: string, mimeType: string, headers: object}} request
 */
export async function downloadFile(
  {apiUrl, files},
  {urlPath, path, mimeType, headers},
) {
  try {
    const response = await runTransfer(files.downloadFile, {
      url: apiUrl + urlPath,
      path,
      headers,
    });
    if (response.status !== 200) {
      throw createResponseError(
        response.status,
        parseBody(response.status, await files.readText(path)),
      );
    }
    const isTruncated =
      (await files.getSize(path)) <
      Number(response.headers.get('Content-Length'));
    if (isTruncated || response.headers.get('Content-Type') !== mimeType) {
      throw createUnexpectedResponseError(200);
    }
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
}
