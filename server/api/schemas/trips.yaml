Rate:
  type: number
  format: double
  minimum: 0
  maximum: 100000
  description: Kroner, with at most two decimals.
RateTable:
  type: object
  description: >-
    One for each year. An optional rate that is absent stays unchanged, and
    starts as the tax-free rate of the nearest year that the server knows.
  required:
    - id
    - year
    - perKm
    - perPassengerKm
    - dayTrip6to12h
    - dayTripOver12h
    - overnightPerDay
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    year: {type: integer, minimum: 2000, maximum: 2100}
    perKm: {$ref: '#/Rate'}
    perPassengerKm: {$ref: '#/Rate'}
    perTrailerKm: {$ref: '#/Rate'}
    perForestRoadKm: {$ref: '#/Rate'}
    dayTrip6to12h: {$ref: '#/Rate'}
    dayTripOver12h: {$ref: '#/Rate'}
    overnightPerDay: {$ref: '#/Rate'}
    overnightWithoutCooking: {$ref: '#/Rate'}
    overnightWithCooking: {$ref: '#/Rate'}
Distance:
  type: number
  format: double
  minimum: 0
  maximum: 20000
  description: Kilometres, rounded to one decimal.
AllowanceLine:
  type: object
  required: [kind, quantity, rateNok, amountNok]
  properties:
    kind: {$ref: './payroll.yaml#/WageKind'}
    quantity:
      type: number
      format: double
      description: Kilometres, passenger kilometres or days.
    rateNok:
      {type: number, format: double, description: After any meal deduction.}
    amountNok: {type: number, format: double}
    mealDeductionPercent: {type: integer}
Trip:
  type: object
  required: [id, date, startTime, endTime, from, to, km, status]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    userId: {$ref: './common.yaml#/Id'}
    projectId: {$ref: './common.yaml#/Id'}
    date: {$ref: './common.yaml#/Date'}
    startTime: {$ref: './common.yaml#/TimeOfDay'}
    endTime: {$ref: './common.yaml#/TimeOfDay'}
    from: {$ref: './common.yaml#/RequiredText'}
    to: {$ref: './common.yaml#/RequiredText'}
    purpose: {$ref: './common.yaml#/Text'}
    km: {$ref: '#/Distance'}
    trailerKm: {$ref: '#/Distance'}
    forestRoadKm: {$ref: '#/Distance'}
    passengers: {type: integer, minimum: 0, maximum: 50}
    passengerNames: {$ref: './common.yaml#/Text'}
    overnight: {type: boolean}
    endDate:
      type: string
      format: date
      description: Of an overnight trip. Defaults to the day after `date`.
    lodging:
      type: string
      enum: [hotel, withoutCooking, withCooking]
      description: Of an overnight trip. Defaults to `hotel`.
    providedMeals:
      type: array
      maxItems: 500
      description: One list for each night, or one for a day trip.
      items:
        type: array
        maxItems: 3
        items: {type: string, enum: [breakfast, lunch, dinner]}
    status:
      type: string
      enum: [draft, submitted, approved, rejected]
      description: '`rejected` is stored as `draft` with `rejectReason`.'
    rejectReason: {$ref: './common.yaml#/Text'}
    mileageNok:
      type: number
      format: double
      readOnly: true
      description: Includes the supplements.
    perDiemNok: {type: number, format: double, readOnly: true}
    allowanceLines:
      type: array
      readOnly: true
      items: {$ref: '#/AllowanceLine'}
    rates:
      type: object
      readOnly: true
      description: >-
        The rates of the RateTable that the amounts were calculated with.
        Absent while the year has no table.
      additionalProperties: {$ref: '#/Rate'}
