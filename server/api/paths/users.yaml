UserFields:
  type: object
  properties:
    name: {$ref: '../schemas/common.yaml#/RequiredText'}
    email: {$ref: '../schemas/company.yaml#/Email'}
    role: {$ref: '../schemas/company.yaml#/Role'}
    password:
      nullable: true
      allOf: [{$ref: './passwords.yaml#/NewPassword'}]
    language:
      nullable: true
      allOf: [{$ref: '../schemas/company.yaml#/Language'}]
    phone:
      nullable: true
      allOf: [{$ref: '../schemas/common.yaml#/Text'}]
    employeeNumber:
      nullable: true
      allOf: [{$ref: '../schemas/company.yaml#/EmployeeNumber'}]
    contractHoursPerDay:
      nullable: true
      allOf: [{$ref: '../schemas/company.yaml#/ContractHours'}]
    contractStartsOn:
      nullable: true
      allOf: [{$ref: '../schemas/company.yaml#/ContractStart'}]
    birthDate: {type: string, format: date, nullable: true}
    hmsCardNumber:
      nullable: true
      allOf: [{$ref: '../schemas/common.yaml#/Text'}]
    active: {type: boolean}
UserResponse:
  description: The stored user.
  content:
    application/json:
      schema: {$ref: '../schemas/company.yaml#/User'}
Users:
  post:
    operationId: createUser
    summary: Create a user.
    x-minimum-role: admin
    requestBody:
      required: true
      content:
        application/json:
          schema:
            allOf:
              - $ref: '#/UserFields'
              - {type: object, required: [name, email, role]}
    responses:
      '201': {$ref: '#/UserResponse'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
UserById:
  patch:
    operationId: updateUser
    summary: Change the given fields of a user.
    x-minimum-role: admin
    parameters:
      - name: id
        in: path
        required: true
        schema: {$ref: '../schemas/common.yaml#/Id'}
    requestBody:
      required: true
      content:
        application/json:
          schema: {$ref: '#/UserFields'}
    responses:
      '200': {$ref: '#/UserResponse'}
      default: {$ref: '../schemas/common.yaml#/ErrorResponse'}
