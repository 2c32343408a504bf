Entity:
  name: entity
  in: path
  required: true
  schema: {type: string, maxLength: 100}
From:
  name: from
  in: query
  required: true
  schema: {$ref: '../schemas/common.yaml#/Date'}
To:
  name: to
  in: query
  required: true
  description: Inclusive.
  schema: {$ref: '../schemas/common.yaml#/Date'}
Revision:
  type: object
  required: [userId, op, modifiedAt, receivedAt, superseded, record]
  properties:
    userId: {$ref: '../schemas/common.yaml#/Id'}
    op: {type: string, enum: [create, update, delete]}
    modifiedAt: {$ref: '../schemas/common.yaml#/Instant'}
    receivedAt: {$ref: '../schemas/common.yaml#/Instant'}
    superseded: {type: boolean}
    record: {$ref: '../schemas/common.yaml#/Record'}
Records:
  get:
    operationId: listRecords
    summary: Read the records of a period of at most 366 days.
    description: For the entities whose old records a first pull leaves out.
    parameters:
      - $ref: '#/Entity'
      - $ref: '#/From'
      - $ref: '#/To'
      - name: userId
        in: query
        description: Selects one user's records, for an entity whose records have an owner.
        schema: {$ref: '../schemas/common.yaml#/Id'}
    responses:
      '200':
        description: The records that the caller may read.
        content:
          application/json:
            schema:
              type: object
              required: [records]
              properties:
                records:
                  type: array
                  items: {$ref: '../schemas/common.yaml#/Record'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
Revisions:
  get:
    operationId: listRevisions
    summary: Read the change history of a record, oldest first.
    parameters:
      - $ref: '#/Entity'
      - name: id
        in: path
        required: true
        schema: {$ref: '../schemas/common.yaml#/Id'}
    responses:
      '200':
        description: Every write of the record.
        content:
          application/json:
            schema:
              type: object
              required: [revisions]
              properties:
                revisions:
                  type: array
                  items: {$ref: '#/Revision'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
