package: openapi
output: openapi.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # No operation references the Socket.IO payloads.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs, UTC]
  # timestamp.go declares it.
  exclude-schemas: [Timestamp]
