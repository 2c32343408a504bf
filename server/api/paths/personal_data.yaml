PersonalData:
  get:
    operationId: exportPersonalData
    summary: Read everything that is stored about the caller, whatever its age.
    description: >-
      The content depends on who the caller is, not on their role. Other people's
      details are removed from shared records.
    responses:
      '200':
        description: A ZIP archive of `data.json` and the files in `media/` that it refers to.
        content:
          application/zip: {}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
