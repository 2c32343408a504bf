DataSheetLabel:
  type: object
  description: A field that was not found is empty or absent.
  required:
    [product, supplier, signalWord, pictograms, hStatements, pStatements]
  properties:
    product: {type: string}
    supplier: {type: string}
    revisedOn: {$ref: '../schemas/common.yaml#/Date'}
    signalWord: {type: string, description: '`danger`, `warning` or empty.'}
    pictograms: {$ref: '../schemas/chemicals.yaml#/Pictograms'}
    hStatements: {$ref: '../schemas/chemicals.yaml#/LabelStatements'}
    pStatements: {$ref: '../schemas/chemicals.yaml#/LabelStatements'}
DataSheetByKey:
  get:
    operationId: readDataSheet
    summary: Read the hazard label from an uploaded safety data sheet.
    description: >-
      Reads sections 1 and 2 of a Norwegian or English sheet from its first 8
      pages. The pictograms are a suggestion. A file that cannot be read gets 422
      with the code `data_sheet_encrypted`, `data_sheet_scanned`,
      `data_sheet_unreadable`, `data_sheet_not_recognized` or
      `data_sheet_too_complex`; 503 `data_sheet_busy` may be retried.
    x-minimum-role: admin
    parameters:
      - name: key
        in: path
        required: true
        schema: {$ref: '../schemas/common.yaml#/MediaKey'}
    responses:
      '200':
        description: What the sheet states.
        content:
          application/json:
            schema: {$ref: '#/DataSheetLabel'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
