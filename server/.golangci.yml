version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, revive, unconvert]
  settings:
    depguard:
      rules:
        gin:
          files: ['$all', '!**/internal/httpapi/**', '!**/internal/openapi/**']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only httpapi and openapi import Gin
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
