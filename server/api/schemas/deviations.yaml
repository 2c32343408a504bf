Deviation:
  type: object
  title: Deviation
DeviationEvent:
  type: object
  title: DeviationEvent
