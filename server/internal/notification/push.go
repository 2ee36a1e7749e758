package notification

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/realtime"
)

// These limits keep an event within the size of a NOTIFY payload.
const (
	maxPushTextLength   = 300
	maxSessionsPerEvent = 50
)

// PushSender delivers a push to the installations that registered tokens.
type PushSender interface {
	SendPush(ctx context.Context, tokens []string, push realtime.Push) error
}

// SocketPushSender delivers over the app's own WebSocket, and so reaches a running app only.
type SocketPushSender struct {
	DB *gorm.DB
}

// SendPush implements PushSender.
func (s SocketPushSender) SendPush(ctx context.Context, tokens []string, push realtime.Push) error {
	db := s.DB.WithContext(ctx)
	sessionIDs, err := database.FindRows[uuid.UUID](db.Raw("SELECT session_id FROM push_tokens WHERE token IN ?", tokens))
	if err != nil {
		return err
	}
	for chunk := range slices.Chunk(sessionIDs, maxSessionsPerEvent) {
		if err := realtime.PublishEvent(db, realtime.Event{Kind: realtime.EventPush, SessionIDs: chunk, Push: push}); err != nil {
			return err
		}
	}
	return nil
}

func truncateText(text string) string {
	if characters := []rune(text); len(characters) > maxPushTextLength {
		return string(characters[:maxPushTextLength-1]) + "…"
	}
	return text
}
