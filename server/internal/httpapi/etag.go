package httpapi

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
)

const etagHashBytes = 16

// bufferedWriter holds back a response body. Gin sends the status only with the first real write.
type bufferedWriter struct {
	gin.ResponseWriter
	body bytes.Buffer
}

func (w *bufferedWriter) Write(data []byte) (int, error) {
	return w.body.Write(data)
}

func (w *bufferedWriter) WriteString(data string) (int, error) {
	return w.body.WriteString(data)
}

func (w *bufferedWriter) Size() int {
	return w.body.Len()
}

// captureBody runs the remaining handlers and returns the body that they wrote, unsent.
func captureBody(c *gin.Context) []byte {
	writer := &bufferedWriter{ResponseWriter: c.Writer}
	c.Writer = writer
	defer func() { c.Writer = writer.ResponseWriter }()
	c.Next()
	return writer.body.Bytes()
}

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

func writeBody(c *gin.Context, body []byte) {
	if _, err := c.Writer.Write(body); err != nil {
		recordError(c, err)
	}
}
