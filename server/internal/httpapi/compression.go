package httpapi

import (
	"errors"
	"io"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp/writer/gzkp"
	"github.com/klauspost/compress/gzip"
)

const minGzipBytes = 1024

func acceptsGzip(c *gin.Context) bool {
	return strings.Contains(c.GetHeader("Accept-Encoding"), "gzip")
}

func compressResponse(c *gin.Context) {
	c.Writer.Header().Add("Vary", "Accept-Encoding")
	body := captureBody(c)
	if len(body) < minGzipBytes || !acceptsGzip(c) {
		writeBody(c, body)
		return
	}
	c.Header("Content-Encoding", "gzip")
	if err := writeGzip(c.Writer, body); err != nil {
		recordError(c, err)
	}
}

func writeGzip(destination io.Writer, body []byte) error {
	writer := gzkp.NewWriter(destination, gzip.BestSpeed)
	_, err := writer.Write(body)
	return errors.Join(err, writer.Close())
}
