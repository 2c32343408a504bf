Site:
  type: object
  description: A site with check-ins cannot be deleted, since its crew lists must be kept.
  required: [id, projectId, name, lat, lng]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    projectId: {$ref: './common.yaml#/Id'}
    name: {$ref: './common.yaml#/RequiredText'}
    address: {$ref: './common.yaml#/Text'}
    clientName: {$ref: './common.yaml#/Text'}
    lat: {$ref: './common.yaml#/Latitude'}
    lng: {$ref: './common.yaml#/Longitude'}
    radiusM:
      type: integer
      minimum: 10
      maximum: 50000
      description: Defaults to 200.
    codeRevision:
      type: integer
      minimum: 0
      maximum: 1000000
      description: A value above the stored one replaces `qrToken`.
    qrToken:
      type: string
      readOnly: true
      description: Only supervisors read it.
Guest:
  type: object
  description: A person without an account. A guest with check-ins cannot be deleted.
  required: [id, name]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    kind:
      type: string
      enum: [subcontractor, visitor]
      description: Defaults to `subcontractor`.
    name: {$ref: './common.yaml#/RequiredText'}
    phone: {$ref: './common.yaml#/Text'}
    employer: {$ref: './common.yaml#/Text'}
    orgNumber: {$ref: './common.yaml#/Text'}
    birthDate: {$ref: './common.yaml#/Date'}
    hmsCardNumber: {$ref: './common.yaml#/Text'}
CheckIn:
  type: object
  description: >-
    A period that a user or a guest spends on a site; with neither id, it is the caller's.
    An update can set `outAt` and add a missing position, and changes nothing else.
    It ends no later than the person's next `inAt`. A check-in whose `inAt` is over
    15 minutes ahead on arrival counts as earlier than a correctly dated one made after it.
  required: [id, siteId, inAt, method]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    siteId: {$ref: './common.yaml#/Id'}
    userId: {$ref: './common.yaml#/Id'}
    guestId: {$ref: './common.yaml#/Id'}
    inAt: {$ref: './common.yaml#/Instant'}
    outAt: {$ref: './common.yaml#/Instant'}
    method:
      type: string
      enum: [qr, gps, manual]
      description: >-
        `gps` requires a position within the site's radius. `qr` without the site's
        token, and any check-in of another person, is stored as `manual`.
    qrToken: {type: string, maxLength: 10000, writeOnly: true}
    lat: {$ref: './common.yaml#/Latitude'}
    lng: {$ref: './common.yaml#/Longitude'}
    registeredById:
      type: string
      format: uuid
      readOnly: true
      description: The supervisor who checked in another person.
    date:
      type: string
      format: date
      readOnly: true
      description: The date of `inAt` in Europe/Oslo.
RollCall:
  type: object
  description: The result of an evacuation count. It cannot be edited or deleted.
  required: [id, siteId, startedAt, finishedAt, people]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    siteId: {$ref: './common.yaml#/Id'}
    userId: {$ref: './common.yaml#/ServerId'}
    startedAt: {$ref: './common.yaml#/Instant'}
    finishedAt: {$ref: './common.yaml#/Instant'}
    note: {$ref: './common.yaml#/Text'}
    people:
      type: array
      maxItems: 500
      items:
        type: object
        required: [id, name]
        properties:
          id: {$ref: './common.yaml#/Id'}
          name: {$ref: './common.yaml#/RequiredText'}
          phone: {$ref: './common.yaml#/Text'}
          employer: {$ref: './common.yaml#/Text'}
          inAt: {$ref: './common.yaml#/Instant'}
          accountedAt: {$ref: './common.yaml#/Instant'}
        description: >-
          A person without `accountedAt` is missing. One without `inAt` was not checked in.
