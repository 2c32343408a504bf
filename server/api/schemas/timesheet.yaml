TimeEntry:
  type: object
  required: [id, start, status]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    userId: {$ref: './common.yaml#/Id'}
    kind:
      type: string
      enum: [work, timeOff, vacation, sickLeave]
      description: Defaults to `work`, the only kind that requires `projectId`.
    projectId: {$ref: './common.yaml#/Id'}
    jobId: {$ref: './common.yaml#/Id'}
    start: {$ref: './common.yaml#/Instant'}
    end: {$ref: './common.yaml#/Instant'}
    breakMin: {type: integer, minimum: 0, maximum: 100000}
    breakStartedAt: {$ref: './common.yaml#/Instant'}
    note: {$ref: './common.yaml#/Text'}
    startLat: {$ref: './common.yaml#/Latitude'}
    startLng: {$ref: './common.yaml#/Longitude'}
    status:
      type: string
      enum: [running, draft, submitted, approved, rejected]
      description: '`rejected` is stored as `draft` with `rejectReason`.'
    rejectReason: {$ref: './common.yaml#/Text'}
    date:
      type: string
      format: date
      readOnly: true
      description: The date of `start` in Europe/Oslo.
    overtimeMin: {type: integer, readOnly: true}
TimeBank:
  type: object
  description: Derived by the server. Its id equals its userId.
  required: [id]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    userId: {$ref: './common.yaml#/ServerId'}
    balanceMin: {type: integer, readOnly: true}
    updatedAt: {type: string, format: date-time, readOnly: true}
TimeBankAdjustment:
  type: object
  description: Append-only. A mistake is offset by a `correction`.
  required: [id, userId, kind, date, amountMin, reason]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    userId: {$ref: './common.yaml#/Id'}
    kind: {type: string, enum: [openingBalance, payout, correction]}
    date: {$ref: './common.yaml#/Date'}
    amountMin:
      type: integer
      minimum: -600000
      maximum: 600000
      description: Added to the balance, so a payout is negative.
    reason: {$ref: './common.yaml#/RequiredText'}
