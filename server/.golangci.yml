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
        data-layer:
          files:
            [
              '!$test',
              '**/internal/{database,policy,encryption,model,apperror}/**',
            ]
          list-mode: lax
          allow:
            - sunwright/server/internal/apperror
            - sunwright/server/internal/encryption
            - sunwright/server/internal/model
          deny: [{ pkg: sunwright/server/internal }]
        engine-and-adapter-layer:
          files:
            [
              '!$test',
              '**/internal/{syncengine,validation,mail,outbox,ratelimit,objectstore,pdf,images,translation}/**',
            ]
          list-mode: lax
          allow:
            - sunwright/server/internal/apperror
            - sunwright/server/internal/database
            - sunwright/server/internal/encryption
            - sunwright/server/internal/images
            - sunwright/server/internal/model
            - sunwright/server/internal/outbox
            - sunwright/server/internal/policy
            - sunwright/server/internal/validation
          deny: [{ pkg: sunwright/server/internal }]
        # The order of modules.All: each rule denies a package to those before it.
        before-crm:
          files: ['!$test', '**/internal/identity/**']
          deny: [{ pkg: sunwright/server/internal/crm }]
        before-quotes:
          files: ['!$test', '**/internal/{identity,crm}/**']
          deny: [{ pkg: sunwright/server/internal/quotes }]
        before-inventory:
          files: ['!$test', '**/internal/{identity,crm,quotes}/**']
          deny: [{ pkg: sunwright/server/internal/inventory }]
        before-projects:
          files: ['!$test', '**/internal/{identity,crm,quotes,inventory}/**']
          deny: [{ pkg: sunwright/server/internal/projects }]
        before-tasks:
          files:
            [
              '!$test',
              '**/internal/{identity,crm,quotes,inventory,projects}/**',
            ]
          deny: [{ pkg: sunwright/server/internal/tasks }]
        before-commissioning:
          files:
            [
              '!$test',
              '**/internal/{identity,crm,quotes,inventory,projects,tasks}/**',
            ]
          deny: [{ pkg: sunwright/server/internal/commissioning }]
        before-accounting:
          files:
            [
              '!$test',
              '**/internal/{identity,crm,quotes,inventory,projects,tasks,commissioning}/**',
            ]
          deny: [{ pkg: sunwright/server/internal/accounting }]
        before-contracts:
          files:
            [
              '!$test',
              '**/internal/{identity,crm,quotes,inventory,projects,tasks,commissioning,accounting}/**',
            ]
          deny: [{ pkg: sunwright/server/internal/contracts }]
        before-hr:
          files:
            [
              '!$test',
              '**/internal/{identity,crm,quotes,inventory,projects,tasks,commissioning,accounting,contracts}/**',
            ]
          deny: [{ pkg: sunwright/server/internal/hr }]
        before-photos:
          files:
            [
              '!$test',
              '**/internal/{identity,crm,quotes,inventory,projects,tasks,commissioning,accounting,contracts,hr}/**',
            ]
          deny: [{ pkg: sunwright/server/internal/photos }]
        before-notifications:
          files:
            [
              '!$test',
              '**/internal/{identity,crm,quotes,inventory,projects,tasks,commissioning,accounting,contracts,hr,photos}/**',
            ]
          deny: [{ pkg: sunwright/server/internal/notifications }]
        business-layer:
          files:
            [
              '!$test',
              '**/internal/{identity,crm,quotes,inventory,projects,tasks,commissioning,accounting,contracts,hr,photos,notifications}/**',
            ]
          deny:
            - pkg: sunwright/server/internal/audit
            - pkg: sunwright/server/internal/config
            - pkg: sunwright/server/internal/documents
            - pkg: sunwright/server/internal/modules
            - pkg: sunwright/server/internal/rotation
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
