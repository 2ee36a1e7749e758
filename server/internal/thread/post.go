package thread

import (
	"context"
	"errors"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/notification"
	"walkingfootballsquad.org/server/internal/realtime"
)

const (
	maxTextLength     = 1000
	maxPostsPerMinute = 120
)

var errPostLimit = apperror.New(apperror.KindRateLimited, "rate_limited", "a user posts at most %d messages a minute", maxPostsPerMinute)

// Draft is a message to post. ClientID makes a resend idempotent.
type Draft struct {
	SquadID  uuid.UUID
	ClientID string
	Text     string
}

// PostMessage stores a draft, or returns the message that its ClientID already has.
func (s *Service) PostMessage(ctx context.Context, userID uuid.UUID, draft Draft) (Message, error) {
	draft.Text = strings.TrimSpace(draft.Text)
	if length := utf8.RuneCountInString(draft.Text); length == 0 || length > maxTextLength || strings.ContainsRune(draft.Text, 0) {
		return Message{}, apperror.NewInvalid("text must have 1 to %d characters and no NUL; it has %d", maxTextLength, length)
	}
	postOnce := func(tx *gorm.DB) (Message, error) { return s.postMessage(tx, userID, draft) }
	message, err := database.RunTransaction(ctx, s.DB, postOnce)
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		// A concurrent resend committed first, and the second attempt finds it.
		return database.RunTransaction(ctx, s.DB, postOnce)
	}
	return message, err
}

func (s *Service) postMessage(tx *gorm.DB, userID uuid.UUID, draft Draft) (Message, error) {
	if err := requireMember(tx, userID, draft.SquadID); err != nil {
		return Message{}, err
	}
	now := s.Now()
	var earlier struct {
		DuplicateID *uuid.UUID
		RecentCount int
	}
	result := tx.Raw(`SELECT
		(SELECT id FROM messages WHERE author_user_id = ? AND client_id = ? AND squad_id = ?) AS duplicate_id,
		(SELECT count(*) FROM messages WHERE author_user_id = ? AND created_at > ?) AS recent_count`,
		userID, draft.ClientID, draft.SquadID, userID, now.Add(-time.Minute)).Find(&earlier)
	switch {
	case result.Error != nil:
		return Message{}, database.WrapError("select earlier posts", result)
	case earlier.DuplicateID != nil:
		return getMessage(tx, *earlier.DuplicateID)
	case earlier.RecentCount >= maxPostsPerMinute:
		return Message{}, errPostLimit
	}

	sequence, err := advanceSequence(tx, draft.SquadID, 1)
	if err != nil {
		return Message{}, err
	}
	message := model.Message{
		ID: uuid.New(), SquadID: draft.SquadID, Position: sequence, Sequence: sequence,
		AuthorUserID: &userID, ClientID: draft.ClientID, Text: draft.Text, CreatedAt: now,
	}
	if err := database.WrapError("insert message", tx.Create(&message)); err != nil {
		return Message{}, err
	}
	return publishNewMessage(tx, message)
}

// publishNewMessage queues the push, publishes the event, and returns the message with its author's name.
func publishNewMessage(tx *gorm.DB, message model.Message) (Message, error) {
	members, err := listMembers(tx, message.SquadID)
	if err != nil {
		return Message{}, err
	}
	var author Member
	var recipientIDs []uuid.UUID
	for _, member := range members {
		if member.UserID == *message.AuthorUserID {
			author = member
		} else if !member.HasMuted {
			recipientIDs = append(recipientIDs, member.UserID)
		}
	}
	err = notification.Outbox{Tx: tx, Now: message.CreatedAt}.AddPush(model.Notification{
		Title: author.SquadName, Body: author.Name + ": " + message.Text, Link: notification.BuildThreadLink(message.SquadID),
		SubjectUserID: message.AuthorUserID, MessageID: &message.ID,
	}, recipientIDs...)
	if err != nil {
		return Message{}, err
	}
	return Message{Message: message, AuthorName: author.Name}, publishChange(tx, message)
}

func publishChange(tx *gorm.DB, message model.Message) error {
	return realtime.PublishEvent(tx, realtime.Event{Kind: realtime.EventMessageChanged, SquadID: message.SquadID, MessageID: message.ID})
}
