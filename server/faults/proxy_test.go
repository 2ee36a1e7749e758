package faults_test

import (
	"bytes"
	"context"
	"io"
	"net"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/testkit"
)

type proxyMode int

const (
	forwardTraffic proxyMode = iota
	// refuseConnections closes each connection at once, as a stopped service does.
	refuseConnections
	// discardTraffic accepts connections and never answers.
	discardTraffic
	// dropResponses forwards requests, and closes the connection in place of any reply but a WebSocket upgrade.
	dropResponses
)

// proxy is a TCP proxy on loopback whose mode a test controls.
type proxy struct {
	address      string
	droppedCount atomic.Int64

	mutex sync.Mutex
	mode  proxyMode
	// modeContext ends, and closes every connection, when the mode changes.
	modeContext context.Context
	endMode     context.CancelFunc
	t           *testing.T
}

func startProxy(t *testing.T, network, upstreamAddress string) *proxy {
	listener := testkit.ListenOnLoopback(t)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	p := &proxy{address: listener.Addr().String(), t: t}
	p.modeContext, p.endMode = context.WithCancel(t.Context())
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.serveConnection(client, network, upstreamAddress)
		}
	}()
	return p
}

func (p *proxy) setMode(mode proxyMode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.endMode()
	p.mode = mode
	p.modeContext, p.endMode = context.WithCancel(p.t.Context())
}

//nolint:errcheck // Any error ends the connection, which is the fault under test.
func (p *proxy) serveConnection(client net.Conn, network, upstreamAddress string) {
	p.mutex.Lock()
	mode, ctx := p.mode, p.modeContext
	p.mutex.Unlock()
	defer client.Close()
	context.AfterFunc(ctx, func() { client.Close() })

	if mode == discardTraffic {
		io.Copy(io.Discard, client)
	}
	if mode == discardTraffic || mode == refuseConnections {
		p.droppedCount.Add(1)
		return
	}
	upstream, err := new(net.Dialer).DialContext(ctx, network, upstreamAddress)
	if err != nil {
		return
	}
	go func() {
		io.Copy(upstream, client)
		upstream.Close()
	}()
	for buffer := make([]byte, 32<<10); ; {
		length, err := upstream.Read(buffer)
		if err != nil {
			return
		}
		if mode == dropResponses && !bytes.HasPrefix(buffer, []byte("HTTP/1.1 101")) {
			p.droppedCount.Add(1)
			return
		}
		client.Write(buffer[:length])
	}
}
