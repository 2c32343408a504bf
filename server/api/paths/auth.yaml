Tokens:
  type: object
  required: [accessToken, refreshToken]
  properties:
    accessToken: {type: string}
    refreshToken: {type: string}
RefreshTokenRequest:
  type: object
  required: [refreshToken]
  properties:
    refreshToken: {type: string, maxLength: 200}
LoginResponse:
  description: The session's tokens, user and company.
  content:
    application/json:
      schema:
        allOf:
          - $ref: '#/Tokens'
          - type: object
            required: [user, company]
            properties:
              user: {$ref: '../schemas/company.yaml#/User'}
              company: {$ref: '../schemas/company.yaml#/Company'}
Login:
  post:
    operationId: logIn
    summary: Start a session.
    description: >-
      401 `invalid_credentials`, 403 `account_disabled`, or 429
      `too_many_attempts` after 10 failures for one address in 15 minutes.
    security: []
    requestBody:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [email, password]
            properties:
              email: {$ref: '../schemas/company.yaml#/Email'}
              password: {$ref: '../schemas/common.yaml#/Text'}
    responses:
      '200': {$ref: '#/LoginResponse'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
Refresh:
  post:
    operationId: refreshTokens
    summary: Rotate the tokens.
    description: A refresh token stays valid until one of its successors is used.
    security: []
    requestBody:
      required: true
      content:
        application/json:
          schema: {$ref: '#/RefreshTokenRequest'}
    responses:
      '200':
        description: New tokens.
        content:
          application/json:
            schema: {$ref: '#/Tokens'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
Logout:
  post:
    operationId: logOut
    summary: End the session of a refresh token.
    security: []
    requestBody:
      required: true
      content:
        application/json:
          schema: {$ref: '#/RefreshTokenRequest'}
    responses:
      '204': {description: The session no longer exists.}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
