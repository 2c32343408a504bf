Id: {type: string, format: uuid, x-go-type: string}
ServerId: {type: string, format: uuid, readOnly: true, x-go-type: string}
Version: {type: integer, format: int64, readOnly: true}
Instant: {type: string, format: date-time}
Date: {type: string, format: date, x-go-type: string}
TimeOfDay: {type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$'}
Text: {type: string, maxLength: 10000}
RequiredText: {type: string, maxLength: 10000, pattern: '[^\s\p{Z}]'}
Latitude: {type: number, format: double, minimum: -90, maximum: 90}
Longitude: {type: number, format: double, minimum: -180, maximum: 180}
MediaKey:
  type: string
  pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.(jpg|png|pdf)$'
Record:
  type: object
  description: A record that follows the schema named after its entity.
  additionalProperties: true
Error:
  type: object
  required: [code, message]
  properties:
    code:
      {type: string, description: Stable identifier that the app translates.}
    message: {type: string, description: Technical English.}
    field: {type: string}
ErrorResponse:
  description: The request was refused or failed.
  content:
    application/json:
      schema:
        type: object
        required: [error]
        properties:
          error: {$ref: '#/Error'}
