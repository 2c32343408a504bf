ChecklistKind:
  type: string
  enum: [checklist, machineDaily, machineWeekly, machineMonthly]
ChecklistItemId: {type: string, minLength: 1, maxLength: 100}
ChecklistItem:
  type: object
  required: [id, text]
  properties:
    id: {$ref: '#/ChecklistItemId'}
    text: {$ref: './common.yaml#/RequiredText'}
    isCritical:
      type: boolean
      description: In a machine check, `notOk` puts the machine out of service.
ChecklistTemplate:
  type: object
  description: A template keeps the `kind` with which it was created.
  required: [id, name, kind, items]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    name: {$ref: './common.yaml#/RequiredText'}
    kind: {$ref: '#/ChecklistKind'}
    items:
      type: array
      minItems: 1
      maxItems: 500
      items: {$ref: '#/ChecklistItem'}
    isArchived: {type: boolean}
ChecklistAnswer:
  type: object
  required: [itemId]
  properties:
    itemId: {$ref: '#/ChecklistItemId'}
    text: {$ref: './common.yaml#/Text'}
    isCritical: {type: boolean}
    value: {type: string, enum: [ok, notOk, na]}
    comment: {$ref: './common.yaml#/Text'}
    photoKeys:
      type: array
      maxItems: 10
      items: {$ref: './common.yaml#/MediaKey'}
ChecklistRun:
  type: object
  description: >-
    `templateName`, `kind`, and `text` and `isCritical` in each answer are the
    run's own copy of the template. Those that are absent are taken from the
    template, and a run without any answer text must answer the template's
    current items. Submitting requires a signature, a value in every answer and
    a comment on every `notOk`, and locks the run.
  required: [id, templateId, status]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    userId: {$ref: './common.yaml#/ServerId'}
    templateId: {$ref: './common.yaml#/Id'}
    templateName: {$ref: './common.yaml#/Text'}
    kind: {$ref: '#/ChecklistKind'}
    projectId: {$ref: './common.yaml#/Id'}
    machineId: {$ref: './common.yaml#/Id'}
    hoursMeter: {$ref: './machines.yaml#/MeterHours'}
    answers:
      type: array
      maxItems: 500
      items: {$ref: '#/ChecklistAnswer'}
    signatureKey:
      type: string
      maxLength: 40
      description: A media key. It is empty in a draft.
    status: {type: string, enum: [draft, submitted]}
    submittedAt:
      type: string
      format: date-time
      description: Defaults to the time of the write, and is capped at the present.
