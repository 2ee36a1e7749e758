package thread

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
)

const (
	historyPageSize = 25
	changesPageSize = 200
)

// Page is a run of messages with the reader's cursors.
type Page struct {
	Cursors
	Messages []Message
	HasMore  bool
}

// Cursors locate a reader in a thread.
type Cursors struct {
	// Sequence is where the next request for changes starts.
	Sequence     int64
	ReadPosition int64
}

// ListMessages returns the messages before a position, or the latest ones, oldest first.
func (s *Service) ListMessages(ctx context.Context, userID, squadID uuid.UUID, beforePosition *int64) (Page, error) {
	db := s.DB.WithContext(ctx)
	query := queryMessages(db).Order("position DESC")
	if beforePosition != nil {
		query = query.Where("position < ?", *beforePosition)
	}
	page, err := readPage(db, userID, squadID, query, historyPageSize)
	slices.Reverse(page.Messages)
	return page, err
}

// ListChanges returns the messages that were posted, removed or anonymised after a sequence.
func (s *Service) ListChanges(ctx context.Context, userID, squadID uuid.UUID, afterSequence int64) (Page, error) {
	db := s.DB.WithContext(ctx)
	page, err := readPage(db, userID, squadID, queryMessages(db).Where("sequence > ?", afterSequence).Order("sequence"), changesPageSize)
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
	return database.TakeRow[Message](queryMessages(tx).Where("id = ?", messageID), apperror.NewNotFound("no message has id %s", messageID))
}

func readPage(db *gorm.DB, userID, squadID uuid.UUID, query *gorm.DB, pageSize int) (Page, error) {
	// The sequence is read before the messages, so a concurrent change is fetched twice and never missed.
	cursors, err := getMemberCursors(db, userID, squadID)
	if err != nil {
		return Page{}, err
	}
	messages, err := database.FindRows[Message](query.Where("squad_id = ?", squadID).Limit(pageSize + 1))
	return Page{Cursors: cursors, Messages: messages[:min(len(messages), pageSize)], HasMore: len(messages) > pageSize}, err
}
