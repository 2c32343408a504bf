Deviation:
  type: object
  description: >-
    An incident is readable only by its reporter, its assignee and supervisors.
    A deviation cannot be deleted.
  required: [id, type, title]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    number:
      type: integer
      readOnly: true
      description: Running number in the company.
    userId: {$ref: './common.yaml#/ServerId'}
    projectId: {$ref: './common.yaml#/Id'}
    machineId: {$ref: './common.yaml#/Id'}
    checklistRunId: {$ref: './common.yaml#/Id'}
    safetyFormId: {$ref: './common.yaml#/Id'}
    sourceItemId:
      type: string
      maxLength: 200
      description: The checklist item or finding that the deviation was created from.
    type: {type: string, enum: [hazard, nearMiss, incident]}
    injury:
      type: string
      enum: [none, minor, serious]
      description: Stored only for an incident, like `injuryDetails`.
    injuryDetails: {$ref: './common.yaml#/Text'}
    title: {$ref: './common.yaml#/RequiredText'}
    description: {$ref: './common.yaml#/Text'}
    immediateAction: {$ref: './common.yaml#/Text'}
    locationText: {$ref: './common.yaml#/Text'}
    lat: {$ref: './common.yaml#/Latitude'}
    lng: {$ref: './common.yaml#/Longitude'}
    photoKeys:
      type: array
      maxItems: 10
      items: {$ref: './common.yaml#/MediaKey'}
    occurredAt: {$ref: './common.yaml#/Instant'}
    assigneeId: {$ref: './common.yaml#/Id'}
    assignedById: {$ref: './common.yaml#/ServerId'}
    dueOn: {$ref: './common.yaml#/Date'}
    correctiveAction: {$ref: './common.yaml#/Text'}
    status:
      type: string
      enum: [open, inProgress, closed]
      description: Starts as `open`. `closed` requires `correctiveAction`.
    createdAt: {$ref: './common.yaml#/Instant'}
    closedAt: {$ref: './common.yaml#/Instant'}
DeviationEvent:
  type: object
  description: >-
    One immutable entry in the timeline of a deviation. Clients push comments,
    which need `text` or a photo. The server writes the other kinds.
  required: [id, deviationId]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    deviationId: {$ref: './common.yaml#/Id'}
    userId: {$ref: './common.yaml#/ServerId'}
    kind: {type: string, enum: [comment, status, assignee, correctiveAction]}
    text: {$ref: './common.yaml#/Text'}
    photoKeys:
      type: array
      maxItems: 10
      items: {$ref: './common.yaml#/MediaKey'}
    status: {type: string, enum: [open, inProgress, closed], readOnly: true}
    assigneeId: {$ref: './common.yaml#/ServerId'}
    isConfidential:
      type: boolean
      description: >-
        Set for text and photos that were added to an incident. They keep the
        readers of an incident if the type of the deviation changes.
    createdAt: {$ref: './common.yaml#/Instant'}
