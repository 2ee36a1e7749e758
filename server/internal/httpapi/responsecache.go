package httpapi

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/revisioncache"
)

type responseKey struct {
	route       string
	gradeID     uuid.UUID
	acceptsGzip bool
}

type cachedResponse struct {
	header http.Header
	body   []byte
}

// responseCache holds the encoded responses of the public reads that every launch of the app makes.
type responseCache struct {
	competition *competition.Service
	responses   revisioncache.Cache[responseKey, cachedResponse]
}

func (r *responseCache) handleRequest(c *gin.Context) {
	key := responseKey{route: getRoute(c), acceptsGzip: acceptsGzip(c)}
	var revision int64
	var err error
	switch key.route {
	case "GET /grades":
		revision, err = r.competition.GetGradeListRevision(c.Request.Context())
	case "GET /fixtures", "GET /ladder":
		if key.gradeID, err = uuid.Parse(c.Query("gradeId")); err != nil {
			// The generated handler refuses the parameter.
			return
		}
		revision, err = r.competition.GetGradeRevision(c.Request.Context(), key.gradeID)
	default:
		return
	}
	if err != nil {
		writeError(c, err)
		return
	}
	r.writeResponse(c, key, revision)
}

func (r *responseCache) writeResponse(c *gin.Context, key responseKey, revision int64) {
	if response, isCached := r.responses.Load(key, revision); isCached {
		c.Abort()
		for _, name := range []string{"Content-Type", "Content-Encoding", "Vary"} {
			c.Header(name, strings.Join(response.header[name], ", "))
		}
		writeBody(c, response.body)
		return
	}

	body := captureBody(c)
	if c.Writer.Status() == http.StatusOK {
		r.responses.Store(key, revision, cachedResponse{header: c.Writer.Header().Clone(), body: body})
	}
	writeBody(c, body)
}
