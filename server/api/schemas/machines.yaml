Machine:
  type: object
  title: Machine
Maintenance:
  type: object
  title: Maintenance
