WageType:
  type: object
  title: WageType
PayrollExport:
  type: object
  title: PayrollExport
