Certificate:
  type: object
  title: Certificate
