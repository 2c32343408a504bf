WageKind:
  type: string
  enum:
    - ordinaryHours
    - overtimeSupplement
    - timeOff
    - bankPayout
    - vacation
    - sickLeave
    - mileage
    - passenger
    - trailer
    - forestRoad
    - dayTrip6to12h
    - dayTripOver12h
    - hotel
    - withoutCooking
    - withCooking
PayrollFormat:
  type: string
  enum: [standard, excel, tripletex, poweroffice, visma]
  x-go-type: string
  description: >-
    `standard`, the default, and `excel` are hour formats. The others are wage
    formats, with one line for each wage type.
PayrollScope:
  type: string
  enum: [all, unexported]
  x-go-type: string
  description: >-
    `all` is the default. `unexported` subtracts what the recorded exports
    contained. Hour formats and wage formats are accounted for separately.
DataVersion:
  type: integer
  format: int64
  minimum: 1
  description: Identifies a state of the company's records. Defaults to the current one.
WageType:
  type: object
  description: The payroll system's number for one kind of pay.
  required: [id, kind, number]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    kind: {$ref: '#/WageKind'}
    number: {type: string, pattern: '^[0-9A-Za-z][0-9A-Za-z._-]{0,19}$'}
PayrollExport:
  type: object
  description: >-
    The parameters of a file that was shared. It cannot be edited. Deleting it
    makes its content unexported again.
  required: [id, from, to]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    from: {$ref: './common.yaml#/Date'}
    to: {$ref: './common.yaml#/Date'}
    format: {$ref: '#/PayrollFormat'}
    scope: {$ref: '#/PayrollScope'}
    dataVersion: {$ref: '#/DataVersion'}
    userId: {$ref: './common.yaml#/ServerId'}
    exportedAt: {type: string, format: date-time, readOnly: true}
    snapshot:
      type: string
      format: byte
      maxLength: 2000000
      description: >-
        An opaque copy of the records that the file was built from. The server
        sets it, and keeps a pushed value only if a restore has lost
        `dataVersion`. Summaries omit it.
