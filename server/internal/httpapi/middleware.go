package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"walkingfootballsquad.org/server/api"
)

const (
	maxBodyBytes   = 256 << 10
	requestTimeout = 14 * time.Second
)

// newRequestLogger logs the route template, because a path or query string can hold personal data.
func newRequestLogger(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startedAt)),
		}
		if cause := c.Errors.Last(); cause != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", cause.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// limitRequest bounds the size of the body and the duration of the handler.
func limitRequest(c *gin.Context) {
	if c.Request.ContentLength > maxBodyBytes {
		writeError(c, errBodyTooLarge)
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	c.Next()
}

// detachContext gives each handler a copy of the Gin context. Gin reuses the original for another
// request while database/sql can still be watching it.
func detachContext(handler api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return handler(c.Copy(), request)
	}
}
