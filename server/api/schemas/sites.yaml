Site:
  type: object
  title: Site
Guest:
  type: object
  title: Guest
CheckIn:
  type: object
  title: CheckIn
RollCall:
  type: object
  title: RollCall
