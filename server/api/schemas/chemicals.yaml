Chemical:
  type: object
  title: Chemical
