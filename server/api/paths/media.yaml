Key:
  name: key
  in: path
  required: true
  schema: {$ref: '../schemas/common.yaml#/MediaKey'}
MediaByKey:
  put:
    operationId: uploadMedia
    summary: Store a JPEG, PNG or PDF file of at most 25 MB.
    description: >-
      The content must match the extension of the key (415). A key is written
      once. Its uploader may repeat the request, and anyone else receives 409.
    x-max-body-bytes: 26214400
    x-handler-validates-body: true
    parameters:
      - $ref: '#/Key'
    requestBody:
      required: true
      content:
        application/octet-stream:
          schema: {type: string, format: binary}
    responses:
      '200':
        description: The file is stored.
        content:
          application/json:
            schema:
              type: object
              required: [key]
              properties:
                key: {$ref: '../schemas/common.yaml#/MediaKey'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
  get:
    operationId: downloadMedia
    summary: Read a file as its uploader, or as a reader of a record that references it.
    parameters:
      - $ref: '#/Key'
    responses:
      '200':
        description: The file.
        content:
          image/jpeg: {}
          image/png: {}
          application/pdf: {}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
