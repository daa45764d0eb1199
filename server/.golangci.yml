version: '2'

run:
  build-tags: [recovery]
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - exhaustive
    - forbidigo
    - gosec
    - noctx
    - nolintlint
    - unconvert
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    nolintlint:
      require-explanation: true
      require-specific: true
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^gorm\.DB\.Save$
          msg: Save inserts when no row matches, which restores deleted rows; use a conditional update
        - pattern: ^gorm\.DB\.AutoMigrate$
          msg: add a goose migration
    depguard:
      rules:
        production:
          files:
            [
              '**/internal/**',
              '**/cmd/**',
              '!$test',
              '!**/internal/**/*test/**',
            ]
          deny:
            - pkg: stillspin.app/server/dev
              desc: stand-ins are handed in by the dev entry point
        model:
          files: ['**/internal/model/**', '!$test']
          deny:
            - pkg: stillspin.app/server
              desc: model imports no other package
        pure:
          files:
            ['**/internal/detection/**', '**/internal/alerttext/**', '!$test']
          list-mode: strict
          allow:
            [
              $gostd,
              github.com/samber/lo,
              golang.org/x/text,
              stillspin.app/server/internal/model,
              stillspin.app/server/internal/platform/titlematch,
            ]
        lower-layer:
          files: ['**/internal/store/**', '**/internal/platform/**', '!$test']
          deny:
            - pkg: stillspin.app/server/internal/auth
            - pkg: stillspin.app/server/internal/catalogimport
            - pkg: stillspin.app/server/internal/check
            - pkg: stillspin.app/server/internal/notify
        handlers:
          files:
            [
              '**/internal/**',
              '!**/internal/app/**',
              '!**/internal/api/**',
              '!**/internal/website/**',
              '!$test',
            ]
          deny:
            - pkg: stillspin.app/server/internal/api
            - pkg: stillspin.app/server/internal/website
        database:
          files: ['**/internal/**', '!**/internal/store/**', '!$test']
          deny:
            - pkg: gorm.io
              desc: queries belong in the store package
  exclusions:
    presets: [std-error-handling]
    rules:
      # Tests read fixture files by variable path and hold fake credentials.
      - path: _test\.go
        linters: [gosec]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [stillspin.app/server]
