package model

import (
	"time"

	"github.com/google/uuid"
)

// Message is a post in a squad's thread. AuthorUserID is nil once the author is deleted.
type Message struct {
	ID      uuid.UUID
	SquadID uuid.UUID
	// Position and Sequence are the thread's sequence when the message was posted and last changed.
	Position     int64
	Sequence     int64
	AuthorUserID *uuid.UUID
	ClientID     string
	Text         string
	Deleted      bool
	CreatedAt    time.Time
}
