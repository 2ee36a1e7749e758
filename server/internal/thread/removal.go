package thread

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/notification"
	"walkingfootballsquad.org/server/internal/realtime"
	"walkingfootballsquad.org/server/internal/squad"
)

// RemoveMessage erases a message's text, for a convenor of its squad.
func (s *Service) RemoveMessage(ctx context.Context, userID, messageID uuid.UUID) (Message, error) {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (Message, error) {
		message, err := getMessage(tx, messageID)
		if err != nil {
			return Message{}, err
		}
		if err := squad.RequireConvenor(tx, userID, message.SquadID); err != nil {
			return Message{}, err
		}
		if message.Sequence, err = advanceSequence(tx, message.SquadID, 1); err != nil {
			return Message{}, err
		}
		message.Text, message.Deleted = "", true
		if err := database.WrapError("update message", tx.Select("text", "deleted", "sequence").Updates(&message.Message)); err != nil {
			return Message{}, err
		}
		if err := (notification.Outbox{Tx: tx}).WithdrawMessage(messageID); err != nil {
			return Message{}, err
		}
		return message, publishChange(tx, message.Message)
	})
}

// AnonymizeAuthor detaches a user from their messages. Each gets a new sequence, so that caches drop the name too.
func AnonymizeAuthor(tx *gorm.DB, userID uuid.UUID) error {
	type squadCount struct {
		SquadID      uuid.UUID
		MessageCount int
	}
	counts, err := database.FindRows[squadCount](tx.Raw(
		"SELECT squad_id, count(*) AS message_count FROM messages WHERE author_user_id = ? GROUP BY squad_id ORDER BY squad_id", userID))
	if err != nil {
		return err
	}
	for _, count := range counts {
		lastSequence, err := advanceSequence(tx, count.SquadID, count.MessageCount)
		if err != nil {
			return err
		}
		result := tx.Exec(`
			UPDATE messages SET author_user_id = NULL, sequence = ? - numbered.later_count
			FROM (
				SELECT id, row_number() OVER (ORDER BY position DESC) - 1 AS later_count
				FROM messages WHERE author_user_id = ? AND squad_id = ?
			) numbered WHERE numbered.id = messages.id`, lastSequence, userID, count.SquadID)
		if err := database.WrapError("anonymise messages", result); err != nil {
			return err
		}
		if err := realtime.PublishEvent(tx, realtime.Event{Kind: realtime.EventThreadChanged, SquadID: count.SquadID}); err != nil {
			return err
		}
	}
	return nil
}
