RateTable:
  type: object
  title: RateTable
Trip:
  type: object
  title: Trip
