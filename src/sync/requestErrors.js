/** Reports whether only signing in again, or an administrator, can make requests succeed. */
export function isAccessError(error) {
  return error.status === 401 || error.status === 403;
}

/** Reports whether the server refused the cursor, so that only a full pull helps. */
export function isCursorError(error) {
  return error.status === 410 || error.field === 'since';
}

/** Reports whether the server refused the content of a request, so that repeating it cannot help. */
export function isContentError(error) {
  const isClientError = error.status >= 400 && error.status < 500;
  const isTransient = error.status === 408 || error.status === 429;
  return (
    isClientError &&
    !isTransient &&
    !isAccessError(error) &&
    !isCursorError(error)
  );
}
