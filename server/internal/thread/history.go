package thread

import (
	"cmp"
	"context"
	"math"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
)

var (
	historyQuery = newPageQuery("position < ?", "position DESC", 25)
	changesQuery = newPageQuery("sequence > ?", "sequence", 200)
)

// ListMessages returns the messages before a position, or the latest ones, oldest first.
func (s *Service) ListMessages(ctx context.Context, userID, squadID uuid.UUID, beforePosition *int64) (Page, error) {
	position := *cmp.Or(beforePosition, new(int64(math.MaxInt64)))
	page, err := readPage(s.DB.WithContext(ctx), historyQuery, userID, squadID, position)
	slices.Reverse(page.Messages)
	return page, err
}

// ListChanges returns the messages that were posted, removed or anonymised after a sequence.
func (s *Service) ListChanges(ctx context.Context, userID, squadID uuid.UUID, afterSequence int64) (Page, error) {
	page, err := readPage(s.DB.WithContext(ctx), changesQuery, userID, squadID, afterSequence)
	if len(page.Messages) > 0 {
		page.Sequence = page.Messages[len(page.Messages)-1].Sequence
	}
	return page, err
}

// GetMessage returns a message for delivery to the users of ListMemberIDs.
func (s *Service) GetMessage(ctx context.Context, messageID uuid.UUID) (Message, error) {
	return getMessage(s.DB.WithContext(ctx), messageID)
}

// AdvanceReadMarker marks the messages up to position as read. The marker never moves back.
func (s *Service) AdvanceReadMarker(ctx context.Context, userID, squadID uuid.UUID, position int64) error {
	db := s.DB.WithContext(ctx)
	if err := requireMember(db, userID, squadID); err != nil {
		return err
	}
	return database.WrapError("upsert read marker", db.Exec(`
		INSERT INTO read_markers (user_id, squad_id, position)
		SELECT ?, squad_id, least(last_sequence, ?) FROM threads WHERE squad_id = ?
		ON CONFLICT (user_id, squad_id) DO UPDATE SET position = greatest(read_markers.position, excluded.position)`,
		userID, position, squadID))
}

func getMessage(tx *gorm.DB, messageID uuid.UUID) (Message, error) {
	return database.TakeRow[Message](tx.Table("messages").Select(messageColumns).Where("id = ?", messageID), apperror.NewNotFound("no message has id %s", messageID))
}
