ChecklistTemplate:
  type: object
  title: ChecklistTemplate
ChecklistRun:
  type: object
  title: ChecklistRun
