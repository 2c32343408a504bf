Chemical:
  type: object
  required: [id, product]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    product: {$ref: './common.yaml#/RequiredText'}
    supplier: {$ref: './common.yaml#/Text'}
    pictograms: {$ref: '#/Pictograms'}
    signalWord:
      type: string
      maxLength: 100
      description: Danger, Warning, Fare or Advarsel in any letter case, or empty.
    hStatements: {$ref: '#/LabelStatements'}
    pStatements: {$ref: '#/LabelStatements'}
    sdsKey: {$ref: './common.yaml#/MediaKey'}
    revisedOn: {$ref: './common.yaml#/Date'}
Pictograms:
  type: array
  maxItems: 500
  items:
    type: string
    enum: [GHS01, GHS02, GHS03, GHS04, GHS05, GHS06, GHS07, GHS08, GHS09]
LabelStatements:
  type: array
  description: Each is a code such as H225 or P305+P351, then the supplier's wording.
  maxItems: 500
  items: {$ref: './common.yaml#/Text'}
