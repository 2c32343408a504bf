Certificate:
  type: object
  description: >-
    Held by the machine `machineId` or the user `userId`, which defaults to the
    caller. The holder never changes.
  required: [id, name, issuedOn]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    userId: {$ref: './common.yaml#/Id'}
    machineId: {$ref: './common.yaml#/Id'}
    name: {$ref: './common.yaml#/RequiredText'}
    issuer: {$ref: './common.yaml#/Text'}
    number: {$ref: './common.yaml#/Text'}
    issuedOn: {$ref: './common.yaml#/Date'}
    expiresOn: {$ref: './common.yaml#/Date'}
    photoKey: {$ref: './common.yaml#/MediaKey'}
    operatorClasses:
      type: array
      maxItems: 500
      items: {$ref: '#/OperatorClass'}
      description: The classes that a person's certificate covers.
    isInspection:
      type: boolean
      description: Marks a machine's expert inspection (sakkyndig kontroll).
OperatorClass:
  type: string
  enum: [M1, M2, M3, M4, M5, M6, T1, T2, T3, T4, T5, G1, G2, G4, G8, G11]
