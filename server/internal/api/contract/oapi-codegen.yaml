package: contract
output: contract.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
  embedded-spec: true
additional-imports:
  - package: stillspin.app/server/internal/model
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [UPC, ISRC]
