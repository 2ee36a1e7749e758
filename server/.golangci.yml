version: '2'
linters:
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - gocritic
    - intrange
    - nilerr
    - noctx
    - nolintlint
    - revive
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        features:
          files:
            - '**/internal/**'
            - '!**/internal/{app,httpapi,testkit}/**'
            - '!$test'
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: feature packages are independent of HTTP
            - pkg: walkingfootballsquad.org/server/api
              desc: feature packages are independent of the generated types
        production:
          files: ['**/internal/**', '**/cmd/**', '!$test']
          deny:
            - pkg: walkingfootballsquad.org/server/dev
              desc: the production binary links no dev code
            - pkg: walkingfootballsquad.org/server/internal/testkit
              desc: the production binary links no test code
    nolintlint:
      require-explanation: true
      require-specific: true
formatters:
  enable: [gofumpt, goimports]
  settings:
    goimports:
      local-prefixes: [walkingfootballsquad.org]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
