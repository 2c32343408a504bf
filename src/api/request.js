import createClient from 'openapi-fetch';
import {AppError} from '@domain/AppError';

const DEFAULT_TIMEOUT_MS = 30_000;

/** Returns the error for a response that did not come from the API, such as a captive portal's page. */
export function createUnexpectedResponseError(status) {
  return new AppError(
    status === 413 ? 'too_large' : 'unreachable',
    `the response with status ${status} does not match the API`,
    {status: status === 413 ? status : undefined},
  );
}

/** Converts the status and parsed body of an unsuccessful response. */
export function createResponseError(status, body) {
  const {code, message, field} = body?.error ?? {};
  return typeof code === 'string'
    ? new AppError(code, message, {field, status})
    : createUnexpectedResponseError(status);
}

/**
 * Sends one request and resolves to its body. It rejects with an `AppError`, whose code is
 * `unreachable` unless the API answered within the timeout.
 *
 * @param {import('../services').Services} services
 * @param {'GET' | 'POST' | 'PUT' | 'PATCH'} method
 * @param {keyof import('./types').Paths} path
 * @param {import('openapi-fetch').FetchOptions<object> & {timeoutMs?: number}} [options]
 */
export async function sendRequest(services, method, path, options = {}) {
  const {timeoutMs = DEFAULT_TIMEOUT_MS, ...fetchOptions} = options;
  /** @type {import('openapi-fetch').Client<import('./types').Paths>} */
  const client = createClient({
    baseUrl: services.apiUrl,
    fetch: services.fetch,
  });
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const {data, error, response} = await client
    .request(method, path, {...fetchOptions, signal: controller.signal})
    .catch(cause => {
      throw new AppError('unreachable', `${method} ${path}: ${cause.message}`);
    })
    .finally(() => clearTimeout(timer));
  if (!response.ok) {
    throw createResponseError(response.status, error);
  }
  if (response.headers.get('Content-Type')?.includes('text/html')) {
    throw createUnexpectedResponseError(response.status);
  }
  return data;
}
