// Package realtime carries events between server instances, and frames to their sockets.
package realtime

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/database"
)

// channelName is also used by the trigger on the sessions table.
const channelName = "realtime"

// EventKind is the type of an Event.
type EventKind string

// The values of EventKind.
const (
	EventMessageChanged EventKind = "message_changed"
	EventThreadChanged  EventKind = "thread_changed"
	EventPush           EventKind = "push"
	EventSessionDeleted EventKind = "session_deleted"
)

// Event is a NOTIFY payload, which PostgreSQL limits to 8,000 bytes.
type Event struct {
	Kind       EventKind   `json:"kind"`
	SquadID    uuid.UUID   `json:"squadId,omitzero"`
	MessageID  uuid.UUID   `json:"messageId,omitzero"`
	SessionIDs []uuid.UUID `json:"sessionIds,omitempty"`
	Push       Push        `json:"push,omitzero"`
}

// Push is a notification for a device to show.
type Push struct {
	ID    uuid.UUID `json:"id"`
	Title string    `json:"title"`
	Body  string    `json:"body"`
	Link  string    `json:"link"`
}

// PublishEvent sends event to every instance when tx commits.
func PublishEvent(tx *gorm.DB, event Event) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode %s event: %w", event.Kind, err)
	}
	return database.WrapError("publish "+string(event.Kind)+" event", tx.Exec("SELECT pg_notify(?, ?)", channelName, string(payload)))
}
