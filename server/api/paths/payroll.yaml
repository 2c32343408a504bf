Format:
  name: format
  in: query
  allowEmptyValue: true
  x-go-type-skip-optional-pointer: true
  schema: {$ref: '../schemas/payroll.yaml#/PayrollFormat'}
Scope:
  name: scope
  in: query
  x-go-type-skip-optional-pointer: true
  schema: {$ref: '../schemas/payroll.yaml#/PayrollScope'}
PayrollTotals:
  type: object
  description: In a difference, any figure may be negative.
  required: [workedHours, overtimeHours, allowanceNok, lines]
  properties:
    workedHours: {type: number, format: double}
    overtimeHours: {type: number, format: double}
    allowanceNok: {type: number, format: double}
    lines:
      type: array
      items:
        type: object
        required: [kind, quantity, amountNok]
        properties:
          kind: {$ref: '../schemas/payroll.yaml#/WageKind'}
          quantity: {type: number, format: double}
          amountNok: {type: number, format: double}
PayrollPeriod:
  type: object
  required: [from, to]
  properties:
    from: {$ref: '../schemas/common.yaml#/Date'}
    to: {$ref: '../schemas/common.yaml#/Date'}
PayrollChange:
  type: object
  description: The difference between a record's pay now and as it was exported.
  required: [entity, recordId, userId, date, difference]
  properties:
    entity: {type: string, enum: [timeEntry, trip, timeBankAdjustment]}
    recordId: {$ref: '../schemas/common.yaml#/Id'}
    userId: {$ref: '../schemas/common.yaml#/Id'}
    date: {$ref: '../schemas/common.yaml#/Date'}
    difference: {$ref: '#/PayrollTotals'}
UnapprovedWork:
  type: object
  required:
    [userId, firstDate, submittedHours, draftHours, isClockedIn, tripCount]
  properties:
    userId: {$ref: '../schemas/common.yaml#/Id'}
    firstDate: {$ref: '../schemas/common.yaml#/Date'}
    submittedHours: {type: number, format: double}
    draftHours: {type: number, format: double}
    isClockedIn: {type: boolean}
    tripCount: {type: integer}
PayrollSummary:
  type: object
  required:
    - dataVersion
    - rowCount
    - totals
    - employees
    - unapproved
    - missingWageKinds
    - overlappingExports
    - changedPeriods
  properties:
    dataVersion: {$ref: '../schemas/payroll.yaml#/DataVersion'}
    rowCount: {type: integer, description: Excludes headers.}
    totals: {$ref: '#/PayrollTotals'}
    employees:
      type: array
      items:
        type: object
        required: [userId, totals]
        properties:
          userId: {$ref: '../schemas/common.yaml#/Id'}
          totals: {$ref: '#/PayrollTotals'}
    unapproved:
      type: array
      description: What the file leaves out until it is approved.
      items: {$ref: '#/UnapprovedWork'}
    missingWageKinds:
      type: array
      description: The kinds in the file that have no wage type.
      items: {$ref: '../schemas/payroll.yaml#/WageKind'}
    overlappingExports:
      type: array
      description: In any format, oldest first.
      items: {$ref: '../schemas/payroll.yaml#/PayrollExport'}
    skippedPeriod: {$ref: '#/PayrollPeriod'}
    changedPeriods:
      type: array
      description: Every exported period whose pay has changed since, not only the requested one.
      items:
        type: object
        required: [period, changeCount, changes]
        properties:
          period: {$ref: '#/PayrollPeriod'}
          changeCount: {type: integer}
          changes:
            type: array
            description: The first 200, by date.
            items: {$ref: '#/PayrollChange'}
Export:
  get:
    operationId: exportPayroll
    summary: Build the payroll file of a period from approved records.
    description: >-
      It changes nothing. A wage format is refused (422) while a kind of pay in
      the file has no wage type.
    x-minimum-role: admin
    parameters:
      - $ref: './records.yaml#/From'
      - $ref: './records.yaml#/To'
      - $ref: '#/Format'
      - $ref: '#/Scope'
      - name: dataVersion
        in: query
        x-go-type-skip-optional-pointer: true
        schema: {$ref: '../schemas/payroll.yaml#/DataVersion'}
    responses:
      '200':
        description: The file, in UTF-8.
        content:
          text/csv: {}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
Summary:
  get:
    operationId: summarizePayroll
    summary: Read what the payroll file would contain and leave out.
    x-minimum-role: admin
    parameters:
      - $ref: './records.yaml#/From'
      - $ref: './records.yaml#/To'
      - $ref: '#/Format'
      - $ref: '#/Scope'
    responses:
      '200':
        description: The summary.
        content:
          application/json:
            schema: {$ref: '#/PayrollSummary'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
