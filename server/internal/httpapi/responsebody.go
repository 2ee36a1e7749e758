package httpapi

import (
	"bytes"

	"github.com/gin-gonic/gin"
)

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

func writeBody(c *gin.Context, body []byte) {
	if _, err := c.Writer.Write(body); err != nil {
		recordError(c, err)
	}
}
