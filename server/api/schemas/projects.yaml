Project:
  type: object
  required: [id, number, name, status]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    number: {type: string, maxLength: 50, pattern: '[^\s\p{Z}]'}
    name: {$ref: './common.yaml#/RequiredText'}
    status: {type: string, enum: [active, completed, archived]}
    address: {$ref: './common.yaml#/Text'}
Job:
  type: object
  required: [id, projectId, title, status]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    projectId: {$ref: './common.yaml#/Id'}
    title: {$ref: './common.yaml#/RequiredText'}
    status: {type: string, enum: [open, done]}
