package httpapi

import (
	"context"
	"errors"
	"strings"

	"github.com/gin-gonic/gin"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/model"
)

// optionalSessionRoute is the one public route that acts on a token when it has one.
const optionalSessionRoute = "POST /auth/code/verify"

// publicRoutes need no session. Every other route is refused without one.
var publicRoutes = map[string]bool{
	"GET /healthz":                 true,
	"GET /readyz":                  true,
	"GET /clubs":                   true,
	"GET /clubs/:id/squads":        true,
	"GET /grades":                  true,
	"GET /fixtures":                true,
	"GET /fixtures/:id":            true,
	"GET /squads/:id/calendar.ics": true,
	"GET /ladder":                  true,
	"POST /auth/signup":            true,
	"POST /auth/login":             true,
	"POST /auth/code/request":      true,
	optionalSessionRoute:           true,
}

// caller describes who sent a request. Its Session is zero for a guest.
type caller struct {
	model.Session
	clientIP string
}

type callerKey struct{}

func getCaller(ctx context.Context) caller {
	value, _ := ctx.Value(callerKey{}).(caller)
	return value
}

func getRoute(c *gin.Context) string {
	return c.Request.Method + " " + c.FullPath()
}

func isPublicRoute(c *gin.Context) bool {
	return publicRoutes[getRoute(c)]
}

func (h *Handlers) authenticateRequest(c *gin.Context) {
	ctx := c.Request.Context()
	current := caller{clientIP: c.ClientIP()}
	isOptional := getRoute(c) == optionalSessionRoute
	if isOptional || !isPublicRoute(c) {
		var err error
		current.Session, err = h.Accounts.AuthenticateToken(ctx, strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
		isGuest := isOptional && errors.Is(err, account.ErrUnauthenticated)
		if err != nil && !isGuest {
			writeError(c, err)
			return
		}
	}
	c.Request = c.Request.WithContext(context.WithValue(ctx, callerKey{}, current))
}
