package: openapi
output: server.gen.go
generate:
  gin-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
