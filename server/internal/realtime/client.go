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
	// The platform answers pings while Android has paused the app's JavaScript timers, and with them its heartbeat.
	pingInterval = 30 * time.Second
	writeTimeout = 10 * time.Second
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

// ReadFrame returns the next frame, or an error once the socket is closed, idle for readTimeout or over the size limit.
func (c *Client) ReadFrame() ([]byte, error) {
	if err := c.extendReadDeadline(); err != nil {
		return nil, err
	}
	_, frame, err := c.connection.ReadMessage()
	return frame, err
}

func (c *Client) extendReadDeadline() error {
	return c.connection.SetReadDeadline(time.Now().Add(readTimeout))
}

// runWriteLoop is the connection's only writer.
func (c *Client) runWriteLoop() {
	defer c.disconnect()
	pings := time.Tick(pingInterval)
	var err error
	for err == nil {
		select {
		case <-c.done:
			return
		case frame := <-c.frames:
			err = c.writeMessage(websocket.TextMessage, frame)
		case <-pings:
			err = c.writeMessage(websocket.PingMessage, nil)
		}
	}
}

func (c *Client) writeMessage(messageType int, content []byte) error {
	if err := c.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.connection.WriteMessage(messageType, content)
}
