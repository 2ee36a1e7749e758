package model

import (
	"time"

	"github.com/google/uuid"
)

// Channel is the way that a notification is delivered.
type Channel string

// The values of Channel.
const (
	ChannelPush       Channel = "push"
	ChannelEmail      Channel = "email"
	ChannelAdminEmail Channel = "admin_email"
)

// Notification is the content of an OutboxEntry.
type Notification struct {
	Title string
	Body  string
	Link  string
	// OnceKey lets the sender withdraw the notification before it is delivered.
	OnceKey string
	// SubjectUserID is the user whose personal data the text has. Deleting them deletes the entry.
	SubjectUserID *uuid.UUID
	// MessageID limits delivery to current members of the message's thread.
	MessageID *uuid.UUID
}

// OutboxEntry is a notification that has not been delivered yet.
type OutboxEntry struct {
	ID               uuid.UUID
	Channel          Channel
	RecipientUserIDs []uuid.UUID `gorm:"serializer:json"`
	Notification
	DueAt     time.Time
	CreatedAt time.Time
}

// PushToken addresses one installation of the app.
type PushToken struct {
	Token     string `gorm:"primaryKey"`
	SessionID uuid.UUID
}

// NotificationSettings is a user's choices. A user with no row has reminders on and no squad muted.
type NotificationSettings struct {
	UserID           uuid.UUID `gorm:"primaryKey"`
	RemindersEnabled bool
	MutedSquadIDs    []uuid.UUID `gorm:"serializer:json"`
}
