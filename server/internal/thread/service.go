// Package thread owns each squad's messages. Only the adults in a squad can read or write them.
package thread

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/squad"
)

// Service reads and writes threads on behalf of a user.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// Message is a message with its author's name.
type Message struct {
	model.Message
	AuthorName string
}

// Member is an adult in a squad.
type Member struct {
	UserID     uuid.UUID
	Name       string
	IsConvenor bool
	HasMuted   bool
	SquadName  string
}

// RequireMember refuses a user who is not in the squad's thread.
func (s *Service) RequireMember(ctx context.Context, userID, squadID uuid.UUID) error {
	return requireMember(s.DB.WithContext(ctx), userID, squadID)
}

// ListMembers returns the thread's members by name.
func (s *Service) ListMembers(ctx context.Context, userID, squadID uuid.UUID) ([]Member, error) {
	db := s.DB.WithContext(ctx)
	if err := requireMember(db, userID, squadID); err != nil {
		return nil, err
	}
	return listMembers(db, squadID)
}

// ListMemberIDs returns the users to whom the thread's changes may be delivered now.
func (s *Service) ListMemberIDs(ctx context.Context, squadID uuid.UUID) ([]uuid.UUID, error) {
	return database.FindRows[uuid.UUID](s.DB.WithContext(ctx).Raw(
		"SELECT user_id FROM squad_members WHERE squad_id = ? AND user_id IS NOT NULL", squadID))
}

// requireMember refuses a user who is not in the squad, even if their child is.
func requireMember(tx *gorm.DB, userID, squadID uuid.UUID) error {
	members, err := database.FindRows[uuid.UUID](tx.Raw("SELECT user_id FROM squad_members WHERE user_id = ? AND squad_id = ?", userID, squadID))
	if err == nil && len(members) == 0 {
		return buildNonMemberRefusal(tx, userID)
	}
	return err
}

func buildNonMemberRefusal(tx *gorm.DB, userID uuid.UUID) error {
	return squad.BuildRefusal(tx, userID, "only the adults in a squad have access to its thread")
}

func listMembers(tx *gorm.DB, squadID uuid.UUID) ([]Member, error) {
	return database.FindRows[Member](tx.Raw(`
		SELECT user_id, users.name, is_convenor, squads.name AS squad_name,
			muted_squad_ids @> to_jsonb(squad_id) AS has_muted
		FROM squad_members
		JOIN users ON users.id = user_id
		JOIN squads ON squads.id = squad_id
		LEFT JOIN notification_settings USING (user_id)
		WHERE squad_id = ? ORDER BY users.name`, squadID))
}

const messageColumns = "messages.*, coalesce((SELECT name FROM users WHERE id = author_user_id), '" + squad.FormerMemberLabel + "') AS author_name"

// advanceSequence reserves count sequence numbers and returns the last. Its row lock lasts until
// tx ends, so sequences commit in order and with no gap.
func advanceSequence(tx *gorm.DB, squadID uuid.UUID, count int) (int64, error) {
	var lastSequence int64
	result := tx.Raw(`
		INSERT INTO threads (squad_id, last_sequence) VALUES (?, ?)
		ON CONFLICT (squad_id) DO UPDATE SET last_sequence = threads.last_sequence + excluded.last_sequence
		RETURNING last_sequence`, squadID, count).Scan(&lastSequence)
	return lastSequence, database.WrapError("advance thread sequence", result)
}
