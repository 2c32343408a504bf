ImportedEntity:
  name: entity
  in: path
  required: true
  description: Importing users requires an administrator.
  schema: {type: string, enum: [user, project]}
ImportFile:
  required: true
  description: A CSV or XLSX file of at most 5 MB, 50 MB unpacked, 10,000 rows and 200 columns.
  content:
    application/octet-stream:
      schema: {type: string, format: binary}
ImportRow:
  type: object
  required: [rowNumber, outcome, values]
  properties:
    rowNumber: {type: integer}
    outcome: {type: string, enum: [created, updated, unchanged, invalid]}
    values:
      type: object
      description: The fields that the row sets. An invalid one holds the text of its cell.
      additionalProperties: true
    previousValues:
      type: object
      description: The stored values of the fields that the row changes.
      additionalProperties: true
    errors:
      type: array
      items: {$ref: '../schemas/common.yaml#/Error'}
ImportReport:
  type: object
  required: [rows, ignoredColumns]
  properties:
    rows: {type: array, items: {$ref: '#/ImportRow'}}
    ignoredColumns: {type: array, items: {type: string}}
ImportResponse:
  description: The outcome of each row.
  content:
    application/json:
      schema: {$ref: '#/ImportReport'}
Preview:
  post:
    operationId: previewImport
    summary: Report what importing a file would do, and change nothing.
    x-minimum-role: supervisor
    x-max-body-bytes: 5242880
    x-handler-validates-body: true
    parameters:
      - $ref: '#/ImportedEntity'
    requestBody: {$ref: '#/ImportFile'}
    responses:
      '200': {$ref: '#/ImportResponse'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
Import:
  post:
    operationId: importFile
    summary: Store the valid rows of a file.
    description: >-
      A row updates the user with its e-mail address or the project with its
      number, if there is one. An empty cell changes nothing.
    x-minimum-role: supervisor
    x-max-body-bytes: 5242880
    x-handler-validates-body: true
    parameters:
      - $ref: '#/ImportedEntity'
    requestBody: {$ref: '#/ImportFile'}
    responses:
      '200': {$ref: '#/ImportResponse'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
