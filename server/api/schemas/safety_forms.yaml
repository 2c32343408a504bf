SafetyForm:
  type: object
  title: SafetyForm
SafetyFormSignature:
  type: object
  title: SafetyFormSignature
