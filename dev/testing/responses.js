export function createErrorResponse(status, code) {
  return Response.json({error: {code, message: code}}, {status});
}

export function createPortalResponse(status = 200) {
  return new Response('<html>Accept the terms</html>', {
    status,
    headers: {'Content-Type': 'text/html'},
  });
}

/** Returns a `fetch` that answers 422 to the push items that `isRefused` selects, and forwards the rest. */
export function refuseItems(server, isRefused) {
  return async request => {
    if (!request.url.endsWith('/sync/push')) {
      return server.handleRequest(request);
    }
    const {items} = await request.json();
    const error = {code: 'invalid_value', message: 'refused by the test'};
    return Response.json({
      results: items.flatMap(item =>
        isRefused(item)
          ? {id: item.id, status: 422, error}
          : server.pushItems([item]),
      ),
    });
  };
}
