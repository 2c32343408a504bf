InvitationStatus:
  type: object
  required: [isMailConfigured, pendingUsers]
  properties:
    isMailConfigured: {type: boolean}
    pendingUsers:
      type: array
      description: The active users without a password.
      items:
        type: object
        required: [userId]
        properties:
          userId: {$ref: '../schemas/common.yaml#/Id'}
          invitedAt:
            type: string
            format: date-time
            description: Absent unless the user has a usable invitation.
Invitations:
  get:
    operationId: getInvitationStatus
    summary: List the users who cannot sign in yet.
    x-minimum-role: admin
    responses:
      '200':
        description: The pending users.
        content:
          application/json:
            schema: {$ref: '#/InvitationStatus'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
  post:
    operationId: sendInvitations
    summary: Mail each user a code with which they choose a password.
    description: >-
      404 unless every id is an active user of the company. 409
      `mail_not_configured` if the server has no SMTP settings.
    x-minimum-role: admin
    requestBody:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [userIds]
            additionalProperties: false
            properties:
              userIds:
                type: array
                minItems: 1
                maxItems: 20
                uniqueItems: true
                items: {$ref: '../schemas/common.yaml#/Id'}
    responses:
      '200':
        description: The users whose message the SMTP server did not accept.
        content:
          application/json:
            schema:
              type: object
              required: [failedUserIds]
              properties:
                failedUserIds:
                  type: array
                  items: {$ref: '../schemas/common.yaml#/Id'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
