package httpapi

import (
	"net/http"
	"slices"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/competition"
)

var gradeRoutes = []string{"GET /fixtures", "GET /ladder"}

type cacheKey struct {
	route       string
	gradeID     uuid.UUID
	acceptsGzip bool
}

type cachedResponse struct {
	revision int64
	header   http.Header
	body     []byte
}

// gradeCache holds the encoded responses of gradeRoutes. Every request reads the grade's revision
// from PostgreSQL, so no instance can serve a stale one.
type gradeCache struct {
	competition *competition.Service
	responses   sync.Map
}

func (g *gradeCache) handleRequest(c *gin.Context) {
	key := cacheKey{route: getRoute(c), acceptsGzip: strings.Contains(c.GetHeader("Accept-Encoding"), "gzip")}
	if !slices.Contains(gradeRoutes, key.route) || key.gradeID.UnmarshalText([]byte(c.Query("gradeId"))) != nil {
		return
	}
	// The revision is read before the data, so the data is never older than its revision.
	revision, err := g.competition.GetGradeRevision(c.Request.Context(), key.gradeID)
	if err != nil {
		writeError(c, err)
		return
	}
	stored, _ := g.responses.Load(key)
	if response, isStored := stored.(cachedResponse); isStored && response.revision == revision {
		c.Abort()
		for _, name := range []string{"Content-Type", "Content-Encoding", "Vary"} {
			c.Header(name, strings.Join(response.header[name], ", "))
		}
		writeBody(c, response.body)
		return
	}
	body := captureBody(c)
	if c.Writer.Status() == http.StatusOK {
		g.responses.Store(key, cachedResponse{revision: revision, header: c.Writer.Header().Clone(), body: body})
	}
	writeBody(c, body)
}
