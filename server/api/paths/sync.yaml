PushItem:
  type: object
  required: [id, entity, op, modifiedAt, payload]
  properties:
    id: {$ref: '../schemas/common.yaml#/Id'}
    entity: {type: string, maxLength: 100}
    op: {type: string, enum: [create, update, delete]}
    modifiedAt: {$ref: '../schemas/common.yaml#/Instant'}
    baseVersion:
      type: integer
      minimum: 0
      maximum: 9007199254740991
      description: >-
        The version that the writer saw; by default the payload's `version`. Without either, the write
        is concurrent with every other writer's, so it cannot review their record.
    payload:
      type: object
      description: The whole record. A delete needs only its id.
      required: [id]
      additionalProperties: true
      properties:
        id: {$ref: '../schemas/common.yaml#/Id'}
PushResult:
  type: object
  required: [id, status]
  properties:
    id: {type: string, description: The id of the item.}
    status: {type: integer, description: '200, 403, 409 or 422.'}
    record: {$ref: '../schemas/common.yaml#/Record'}
    superseded:
      type: boolean
      description: A later concurrent write was kept instead of this one.
    replaced: {$ref: '../schemas/common.yaml#/Record'}
    error: {$ref: '../schemas/common.yaml#/Error'}
PullPage:
  type: object
  required: [changes, cursor, hasMore]
  properties:
    changes:
      type: object
      description: Keyed by entity. Entities without changes are absent.
      additionalProperties:
        type: object
        required: [records, deletedIds]
        properties:
          records:
            type: array
            items: {$ref: '../schemas/common.yaml#/Record'}
          deletedIds:
            type: array
            items: {$ref: '../schemas/common.yaml#/Id'}
    cursor: {type: string}
    hasMore: {type: boolean}
    lostVersions:
      type: array
      description: >-
        The open intervals of versions that the server's history lacks, as it
        does after a restore. Present only if `since` is empty.
      items:
        type: object
        required: [after, before]
        properties:
          after: {type: integer, format: int64}
          before: {type: integer, format: int64}
Pull:
  get:
    operationId: pullChanges
    summary: Read one page of the changes after a cursor.
    description: >-
      410 means that the cursor is invalidated and the client must pull everything.
      The code is `role_changed`, or `cursor_invalidated` after a restore, when
      the client also sends back its user's records that the server lacks.
    parameters:
      - name: since
        in: query
        allowEmptyValue: true
        schema: {type: string, maxLength: 1000}
    responses:
      '200':
        description: One page.
        content:
          application/json:
            schema: {$ref: '#/PullPage'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
Push:
  post:
    operationId: pushChanges
    summary: Apply outbox items in order.
    description: >-
      At most 500 items and 4 MB (413). Each item is validated separately and
      has its own result. A repeated item returns its stored result.
    x-max-body-bytes: 4194304
    x-handler-validates-body: true
    requestBody:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [deviceId, sentAt, items]
            properties:
              deviceId: {type: string, maxLength: 100, pattern: '^[ -~]+$'}
              sentAt: {$ref: '../schemas/common.yaml#/Instant'}
              since:
                type: string
                maxLength: 1000
                description: >-
                  The client's cursor. If it is invalidated, nothing is applied and
                  the response is that of a pull with it.
              items:
                type: array
                maxItems: 500
                items: {$ref: '#/PushItem'}
    responses:
      '200':
        description: One result per item, in order.
        content:
          application/json:
            schema:
              type: object
              required: [results]
              properties:
                results:
                  type: array
                  items: {$ref: '#/PushResult'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
