Role: {type: string, enum: [worker, supervisor, admin]}
Language:
  {
    type: string,
    enum: [nb, en, pl],
    description: The language of mail to a user.,
  }
Email: {type: string, maxLength: 320}
EmployeeNumber: {type: string, maxLength: 50}
ContractHours: {type: number, format: double, minimum: 0.25, maximum: 24}
ContractStart:
  type: string
  format: date
  x-go-type: string
  description: >-
    The first date to which `contractHoursPerDay` applies: today by default, and at most 366 days ago.
    Overtime is recalculated from it, on approved entries too. It is never returned.
Company:
  type: object
  required: [id, name, orgNumber]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    name: {$ref: './common.yaml#/RequiredText'}
    orgNumber: {$ref: './common.yaml#/RequiredText'}
    workingTimeLimits:
      type: string
      enum: [statutory, unionAgreement]
      description: Unchanged when absent.
    isSetupDismissed:
      type: boolean
      description: Hides the set-up checklist. Once set, it stays set.
User:
  type: object
  description: A worker reads only id, name, phone, role and active of a colleague.
  required: [id, name, role, active]
  properties:
    id: {$ref: './common.yaml#/Id'}
    companyId: {$ref: './common.yaml#/ServerId'}
    version: {$ref: './common.yaml#/Version'}
    name: {$ref: './common.yaml#/RequiredText'}
    phone: {$ref: './common.yaml#/Text'}
    role: {$ref: '#/Role'}
    active: {type: boolean}
    email: {$ref: '#/Email'}
    employeeNumber: {$ref: '#/EmployeeNumber'}
    contractHoursPerDay: {$ref: '#/ContractHours'}
    contractStartsOn: {$ref: '#/ContractStart'}
    birthDate: {$ref: './common.yaml#/Date'}
    hmsCardNumber: {$ref: './common.yaml#/Text'}
    language: {$ref: '#/Language'}
    previousContracts:
      type: array
      readOnly: true
      description: Oldest first. Each applies to the dates before its `endsBefore`.
      items:
        type: object
        required: [endsBefore, hoursPerDay]
        properties:
          endsBefore: {$ref: './common.yaml#/Date'}
          hoursPerDay: {$ref: '#/ContractHours'}
