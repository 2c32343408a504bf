SafetyForm:
  type: object
  description: A safe job analysis, safety round or meeting. A final form is locked.
  required: [id, kind, projectId, date, status]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    userId: {$ref: './common.yaml#/ServerId'}
    createdAt: {$ref: './common.yaml#/Instant'}
    kind:
      type: string
      enum: [sja, safetyRound, hseMeeting, startupMeeting]
      description: Set once. Only a supervisor creates a `safetyRound` or `hseMeeting`.
    projectId: {$ref: './common.yaml#/Id'}
    date: {$ref: './common.yaml#/Date'}
    title: {$ref: './common.yaml#/Text'}
    locationText: {$ref: './common.yaml#/Text'}
    steps:
      type: array
      maxItems: 500
      description: A draft may hold incomplete steps.
      items:
        type: object
        properties:
          task: {$ref: './common.yaml#/Text'}
          hazard: {$ref: './common.yaml#/Text'}
          probability: {type: integer, minimum: 1, maximum: 5}
          consequence: {type: integer, minimum: 1, maximum: 5}
          measures: {$ref: './common.yaml#/Text'}
    findings:
      type: array
      maxItems: 500
      items:
        type: object
        required: [id, description]
        properties:
          id: {$ref: './common.yaml#/Id'}
          description: {$ref: './common.yaml#/RequiredText'}
          measures: {$ref: './common.yaml#/Text'}
          photoKeys:
            type: array
            maxItems: 10
            items: {$ref: './common.yaml#/MediaKey'}
    agenda:
      type: array
      maxItems: 500
      items:
        type: object
        required: [topic]
        properties:
          topic: {$ref: './common.yaml#/RequiredText'}
          minutes: {$ref: './common.yaml#/Text'}
    notes: {$ref: './common.yaml#/Text'}
    contentRevisionId:
      type: string
      format: uuid
      x-go-type: string
      description: >-
        Identifies the content: `projectId`, `date`, `title`, `locationText`, `steps`, `findings`,
        `agenda` and `notes`. A client sends a new id with changed content, so that it can be signed
        offline. The server replaces an id that is missing or stands for other content, and keeps
        the stored id if the content is unchanged.
    participantIds:
      type: array
      maxItems: 500
      items: {$ref: './common.yaml#/Id'}
    externalParticipants:
      type: array
      maxItems: 500
      items:
        type: object
        required: [id, name, employer]
        properties:
          id: {$ref: './common.yaml#/Id'}
          name: {$ref: './common.yaml#/RequiredText'}
          employer: {$ref: './common.yaml#/RequiredText'}
    absentIds:
      type: array
      maxItems: 500
      description: The employees and external participants who need not sign.
      items: {$ref: './common.yaml#/Id'}
    signatures:
      type: array
      maxItems: 500
      description: >-
        The employees' signatures on the current content, derived from `safetyFormSignature`
        records. Pushing a new element creates such a record. Leaving one out removes nothing.
      items:
        type: object
        required: [userId, key]
        properties:
          userId: {$ref: './common.yaml#/Id'}
          key: {$ref: './common.yaml#/MediaKey'}
    status: {type: string, enum: [draft, final]}
    finalizedAt: {$ref: './common.yaml#/Instant'}
    finalizedById: {$ref: './common.yaml#/ServerId'}
    finalSignatureIds:
      type: array
      readOnly: true
      description: The signatures that counted when the form was finalized.
      items: {$ref: './common.yaml#/Id'}
SafetyFormSignature:
  type: object
  description: >-
    Create only. The signer is a participant, named by either `userId` or `externalParticipantId`.
    `contentRevisionId` defaults to the form's; if it differs from it, the signature is outdated.
  required: [id, safetyFormId, key]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    safetyFormId: {$ref: './common.yaml#/Id'}
    contentRevisionId: {$ref: './common.yaml#/Id'}
    userId: {$ref: './common.yaml#/Id'}
    externalParticipantId: {$ref: './common.yaml#/Id'}
    key: {$ref: './common.yaml#/MediaKey'}
    signedAt: {$ref: './common.yaml#/Instant'}
    signerName: {type: string, readOnly: true}
    collectedById: {$ref: './common.yaml#/ServerId'}
