// Package httpapi maps the OpenAPI operations to the feature packages.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/availability"
	"walkingfootballsquad.org/server/internal/calendar"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/deletion"
	"walkingfootballsquad.org/server/internal/notification"
	"walkingfootballsquad.org/server/internal/realtime"
	"walkingfootballsquad.org/server/internal/referee"
	"walkingfootballsquad.org/server/internal/snapshot"
	"walkingfootballsquad.org/server/internal/squad"
	"walkingfootballsquad.org/server/internal/thread"
)

// Handlers implements api.StrictServerInterface.
type Handlers struct {
	DB            *gorm.DB
	Location      *time.Location
	Logger        *slog.Logger
	Hub           *realtime.Hub
	Accounts      *account.Service
	Competition   *competition.Service
	Squads        *squad.Service
	Availability  *availability.Service
	Deletions     *deletion.Service
	Referee       *referee.Service
	Threads       *thread.Service
	Notifications *notification.Service
	Snapshots     *snapshot.Service
	Calendars     *calendar.Service
}

// RouterOptions configures NewRouter.
type RouterOptions struct {
	TrustedProxies []string
	// Middleware runs before authentication.
	Middleware []gin.HandlerFunc
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the HTTP handler of the whole API.
func NewRouter(handlers *Handlers, options RouterOptions) (http.Handler, error) {
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(newRequestLogger(handlers.Logger), gin.CustomRecoveryWithWriter(nil, writePanicError))
	router.Use(options.Middleware...)
	router.NoRoute(func(c *gin.Context) { writeError(c, apperror.NewNotFound("no such route")) })
	router.GET("/ws", handlers.serveSocket)

	cache := &responseCache{competition: handlers.Competition}
	operations := router.Group("", limitRequest, handlers.authenticateRequest,
		addETag, cache.handleRequest, compressResponse)
	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{detachContext},
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeBodyError,
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		})
	api.RegisterHandlersWithOptions(operations, strictHandler, api.GinServerOptions{ErrorHandler: writeParameterError})
	return router, nil
}
