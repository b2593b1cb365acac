version: '2'
run:
  allow-parallel-runners: true
  build-tags: [resilience]
linters:
  enable:
    [
      bodyclose,
      depguard,
      errorlint,
      forbidigo,
      nilerr,
      revive,
      unconvert,
      unparam,
    ]
  settings:
    depguard:
      rules:
        gin:
          files: ['!**/httpapi/**', '!**/api/**']
          deny: [{ pkg: github.com/gin-gonic/gin, desc: Gin stays in httpapi }]
        asynq:
          files: ['!**/worker/**', '!**/tests/resilience/**']
          deny: [{ pkg: github.com/hibiken/asynq, desc: asynq stays in worker }]
        development:
          files: ['!$test', '!**/server/dev/**', '!**/testkit/**']
          deny:
            - {
                pkg: sunwright/server/dev,
                desc: the production binary holds no dev code,
              }
            - {
                pkg: sunwright/server/internal/testkit,
                desc: testkit is for tests,
              }
        transport:
          files:
            [
              '!$test',
              '!**/server/dev/**',
              '!**/testkit/**',
              '!**/server/cmd/**',
              '!**/internal/app/**',
              '!**/httpapi/**',
            ]
          deny:
            - {
                pkg: sunwright/server/internal/app$,
                desc: imports run toward the database,
              }
            - {
                pkg: sunwright/server/internal/httpapi,
                desc: imports run toward the database,
              }
            - {
                pkg: sunwright/server/internal/live,
                desc: imports run toward the database,
              }
            - {
                pkg: sunwright/server/internal/worker,
                desc: imports run toward the database,
              }
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^gorm\.DB\.(Save|Create|CreateInBatches|FirstOrCreate|Update|Updates|UpdateColumn|UpdateColumns|Delete|Exec|Or|AutoMigrate)$
          msg: write through database.Tx, which filters by company and records sync entries
  exclusions:
    presets: [std-error-handling]
    rules:
      - { path: internal/database/, linters: [forbidigo] }
formatters:
  enable: [gofmt, goimports]
