Health:
  get:
    operationId: getHealth
    summary: Report whether the server and its database are ready.
    security: []
    responses:
      '200': {description: Ready.}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
