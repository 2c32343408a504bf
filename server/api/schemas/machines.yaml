Machine:
  type: object
  description: >-
    Supervisors write it, and everyone sets `responsibleUserId`. The current
    hours meter and the out-of-service state are derived from checklist runs
    and maintenance.
  required: [id, name]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    name: {$ref: './common.yaml#/RequiredText'}
    serial: {$ref: './common.yaml#/Text'}
    type: {$ref: './common.yaml#/Text'}
    hoursMeter: {$ref: '#/MeterHours'}
    hoursMeterAt:
      type: string
      format: date-time
      description: When `hoursMeter` was read. Defaults to when it last changed.
    photoKey: {$ref: './common.yaml#/MediaKey'}
    status:
      type: string
      enum: [active, archived]
      description: Defaults to `active`.
    responsibleUserId: {$ref: './common.yaml#/Id'}
    operatorClass: {$ref: './certificates.yaml#/OperatorClass'}
    requiresInspection: {type: boolean}
    dailyTemplateId: {$ref: './common.yaml#/Id'}
    weeklyTemplateId: {$ref: './common.yaml#/Id'}
    monthlyTemplateId: {$ref: './common.yaml#/Id'}
    createdAt: {type: string, format: date-time, readOnly: true}
Maintenance:
  type: object
  required: [id, machineId, date, description]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    machineId: {$ref: './common.yaml#/Id'}
    userId: {$ref: './common.yaml#/ServerId'}
    kind:
      type: string
      enum: [service, repair, release]
      description: >-
        Defaults to `service`. Only a supervisor writes a `release`, which is
        never edited or deleted.
    date: {$ref: './common.yaml#/Date'}
    description: {$ref: './common.yaml#/RequiredText'}
    hoursAt: {$ref: '#/MeterHours'}
    cost:
      type: number
      format: double
      minimum: 0
      maximum: 100000000
      description: Kroner, rounded to two decimals.
    nextServiceHours: {$ref: '#/MeterHours'}
    nextServiceOn: {$ref: './common.yaml#/Date'}
    releasedRunIds:
      type: array
      maxItems: 500
      items: {$ref: './common.yaml#/Id'}
      description: >-
        The checklist runs that a `release` clears. A machine is out of service
        while it has a run with a failed critical item that no release names.
    createdAt: {type: string, format: date-time, readOnly: true}
MeterHours: {type: number, format: double, minimum: 0, maximum: 1000000}
