DataSheetByKey: {}
