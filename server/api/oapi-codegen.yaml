package: api
output: api/server.gen.go
generate:
  gin-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # WebSocket frame schemas are referenced by no operation.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
