Live:
  get:
    operationId: openLiveConnection
    summary: Open a WebSocket that says when changes are available.
    description: >-
      The client's first message is its Authorization header value, because a
      browser cannot set the header and a URL ends up in logs. The server sends
      the text "changes" at once and after each change that the user may read,
      at most once a second, and "heartbeat" with each ping. When the token is
      refused, it closes with code 4000 plus the HTTP status.
    security: []
    responses:
      '101': {description: The connection is upgraded.}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
