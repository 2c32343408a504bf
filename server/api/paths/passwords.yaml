NewPassword:
  type: string
  description: At least 8 characters and at most 72 bytes.
PasswordCode:
  post:
    operationId: requestPasswordCode
    summary: Mail a code with which the user chooses a new password.
    description: >-
      The response is the same whether or not the address has an account. An
      account receives at most three codes an hour. 409 `mail_not_configured`
      if the server has no SMTP settings.
    security: []
    requestBody:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [email]
            additionalProperties: false
            properties:
              email: {$ref: '../schemas/company.yaml#/Email'}
              language: {$ref: '../schemas/company.yaml#/Language'}
    responses:
      '204': {description: The request is accepted.}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
PasswordReset:
  post:
    operationId: resetPassword
    summary: Exchange a mailed code for a new password and a session.
    description: >-
      It takes the code of an invitation or a reset, and ends the user's other
      sessions. 422 `invalid_code` for an unknown address, and for a code that
      is incorrect, used, expired or past five attempts.
    security: []
    requestBody:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [email, code, password]
            properties:
              email: {$ref: '../schemas/company.yaml#/Email'}
              code: {type: string, maxLength: 50}
              password: {$ref: '#/NewPassword'}
    responses:
      '200': {$ref: './auth.yaml#/LoginResponse'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
Password:
  put:
    operationId: changePassword
    summary: Change the caller's password and end their other sessions.
    description: 422 `incorrect_password` counts as a failed login.
    requestBody:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [currentPassword, password]
            properties:
              currentPassword: {$ref: '../schemas/common.yaml#/Text'}
              password: {$ref: '#/NewPassword'}
    responses:
      '204': {description: The password is changed.}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
