Export: {}
Summary: {}
