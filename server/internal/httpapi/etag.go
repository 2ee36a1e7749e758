package httpapi

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
)

const etagHashBytes = 16

// addETag lets clients revalidate public reads, and forbids HTTP caches to store anything else.
func addETag(c *gin.Context) {
	if c.Request.Method != http.MethodGet || !isPublicRoute(c) {
		c.Header("Cache-Control", "no-store")
		return
	}
	body := captureBody(c)
	if c.Writer.Status() == http.StatusOK {
		hash := sha256.Sum256(body)
		opaqueTag := fmt.Sprintf(`"%x"`, hash[:etagHashBytes])
		c.Header("ETag", opaqueTag)
		c.Header("Cache-Control", "no-cache")
		if strings.Contains(c.GetHeader("If-None-Match"), opaqueTag) {
			c.Status(http.StatusNotModified)
			return
		}
	}
	writeBody(c, body)
}
