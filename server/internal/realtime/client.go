package realtime

import (
	"context"
	"time"

	"github.com/gorilla/websocket"

	"walkingfootballsquad.org/server/internal/model"
)

const (
	maxFrameBytes  = 16 << 10
	sendBufferSize = 256
	readTimeout    = 75 * time.Second
	writeTimeout   = 10 * time.Second
)

// Client is one open socket of a session.
type Client struct {
	Session    model.Session
	connection *websocket.Conn
	frames     chan []byte
	done       <-chan struct{}
	disconnect context.CancelFunc
}

// Send queues a frame without blocking. A client whose buffer is full is disconnected, and resyncs.
func (c *Client) Send(frame []byte) {
	select {
	case c.frames <- frame:
	default:
		c.disconnect()
	}
}

// ReadFrame returns the next frame, or an error once the socket is closed, silent or over the size limit.
func (c *Client) ReadFrame() ([]byte, error) {
	if err := c.connection.SetReadDeadline(time.Now().Add(readTimeout)); err != nil {
		return nil, err
	}
	_, frame, err := c.connection.ReadMessage()
	return frame, err
}

// runWriteLoop is the connection's only writer.
func (c *Client) runWriteLoop() {
	defer c.disconnect()
	for {
		select {
		case <-c.done:
			return
		case frame := <-c.frames:
			if c.connection.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil ||
				c.connection.WriteMessage(websocket.TextMessage, frame) != nil {
				return
			}
		}
	}
}
