package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"walkingfootballsquad.org/server/internal/model"
)

// maxClientsPerSession bounds the sockets that one token can hold on an instance.
const maxClientsPerSession = 8

// Hub routes frames to this instance's clients by topic, which is a session ID or a squad ID.
type Hub struct {
	logger *slog.Logger

	mutex           sync.Mutex
	clientsByTopic  map[uuid.UUID][]*Client
	topicsByClient  map[*Client][]uuid.UUID
	listeningSignal chan struct{}
	isListening     bool
}

// NewHub returns a Hub that accepts clients once SetListening(true) is called.
func NewHub(logger *slog.Logger) *Hub {
	return &Hub{
		logger:          logger,
		clientsByTopic:  map[uuid.UUID][]*Client{},
		topicsByClient:  map[*Client][]uuid.UUID{},
		listeningSignal: make(chan struct{}),
	}
}

// SetListening disconnects every client when events stop arriving, so that each resyncs later.
func (h *Hub) SetListening(isListening bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = isListening
	if isListening {
		close(h.listeningSignal)
		return
	}
	h.listeningSignal = make(chan struct{})
	for client := range h.topicsByClient {
		h.removeClient(client)
	}
}

// WaitUntilListening blocks until the Hub accepts clients.
func (h *Hub) WaitUntilListening(ctx context.Context) error {
	h.mutex.Lock()
	signal := h.listeningSignal
	h.mutex.Unlock()
	select {
	case <-signal:
		return nil
	case <-ctx.Done():
		return fmt.Errorf("wait for realtime listener: %w", ctx.Err())
	}
}

// AddClient takes over connection and subscribes it to its session. The caller must call RemoveClient.
func (h *Hub) AddClient(connection *websocket.Conn, session model.Session) *Client {
	ctx, cancel := context.WithCancel(context.Background())
	context.AfterFunc(ctx, func() {
		if err := connection.Close(); err != nil {
			h.logger.Warn("close socket", "error", err)
		}
	})
	connection.SetReadLimit(maxFrameBytes)
	client := &Client{Session: session, connection: connection, frames: make(chan []byte, sendBufferSize), done: ctx.Done(), disconnect: cancel}
	connection.SetPongHandler(func(string) error { return client.extendReadDeadline() })
	go client.runWriteLoop()

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		client.disconnect()
		return client
	}
	if sessionClients := h.clientsByTopic[session.ID]; len(sessionClients) >= maxClientsPerSession {
		h.removeClient(sessionClients[0])
	}
	h.addSubscription(client, session.ID)
	return client
}

// RemoveClient closes a client's socket. No later event reaches it.
func (h *Hub) RemoveClient(client *Client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeClient(client)
}

// Subscribe adds a connected client to topic.
func (h *Hub) Subscribe(client *Client, topic uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if topics, isConnected := h.topicsByClient[client]; isConnected && !slices.Contains(topics, topic) {
		h.addSubscription(client, topic)
	}
}

// ListClients returns the subscribers of topics.
func (h *Hub) ListClients(topics ...uuid.UUID) []*Client {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var clients []*Client
	for _, topic := range topics {
		clients = append(clients, h.clientsByTopic[topic]...)
	}
	return clients
}

func (h *Hub) addSubscription(client *Client, topic uuid.UUID) {
	h.topicsByClient[client] = append(h.topicsByClient[client], topic)
	h.clientsByTopic[topic] = append(h.clientsByTopic[topic], client)
}

func (h *Hub) removeClient(client *Client) {
	client.disconnect()
	for _, topic := range h.topicsByClient[client] {
		h.clientsByTopic[topic] = slices.DeleteFunc(h.clientsByTopic[topic], func(other *Client) bool { return other == client })
		if len(h.clientsByTopic[topic]) == 0 {
			delete(h.clientsByTopic, topic)
		}
	}
	delete(h.topicsByClient, client)
}
