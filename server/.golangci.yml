version: '2'

run:
  build-tags: [faults]

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - exhaustive
    - gosec
    - misspell
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - testifylint
    - unconvert
    - unparam
  settings:
    # Imports point one way: httpapi -> service -> store -> model.
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test']
          deny:
            - pkg: baton/server/dev
              desc: the production server must build without dev/
            - pkg: github.com/zishang520/socket.io/clients
              desc: the Socket.IO client intercepts SIGTERM
        model:
          files: ['**/internal/model/**']
          deny:
            - pkg: baton/server
              desc: model imports no other package of the server
        store:
          files: ['**/internal/store/**', '!$test']
          list-mode: lax
          allow: [baton/server/internal/batch, baton/server/internal/model, baton/server/migrations]
          deny:
            - pkg: baton/server
              desc: store imports only batch, model and migrations
        service:
          files: ['**/internal/service/**', '!$test']
          list-mode: lax
          allow: [baton/server/internal/batch, baton/server/internal/model, baton/server/internal/store]
          deny:
            - pkg: baton/server
              desc: service imports only batch, model and store, and declares an interface for anything else
            - pkg: github.com/gin-gonic/gin
              desc: HTTP belongs in httpapi
        transport:
          files: ['**/internal/httpapi/**', '**/internal/openapi/**', '**/internal/realtime/**']
          deny:
            - pkg: baton/server/internal/store
              desc: call a use case in service, which authorizes the access
        queries:
          files: ['$all', '!**/internal/store/**']
          deny:
            - pkg: gorm.io
              desc: queries belong in store
    exhaustive:
      # A map keyed by an enum, such as the error-to-status table, must list every value.
      check: [switch, mapliteral]
      default-signifies-exhaustive: true
    nolintlint:
      require-explanation: true
      require-specific: true

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [baton/server]
