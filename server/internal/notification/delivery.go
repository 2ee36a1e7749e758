package notification

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/mail"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/realtime"
)

const (
	// entryLifetime is how long an entry whose delivery fails is retried.
	entryLifetime = 72 * time.Hour
	emailFooter   = "\n\nOpen the Walking Football Squad app for details.\n"
)

// Deliverer sends outbox entries.
type Deliverer struct {
	DB         *gorm.DB
	Now        func() time.Time
	PushSender PushSender
	Mailer     mail.Sender
	// AdminEmail is empty when the admin gets no email.
	AdminEmail string
}

// DeliverEntry sends an entry and deletes it. It does nothing for one that is delivered or in progress.
func (d *Deliverer) DeliverEntry(ctx context.Context, entryID uuid.UUID) error {
	var sendErr error
	err := d.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		entries, err := database.FindRows[model.OutboxEntry](tx.Raw(`
			DELETE FROM outbox_entries WHERE id IN (SELECT id FROM outbox_entries WHERE id = ? FOR UPDATE SKIP LOCKED)
			RETURNING *`, entryID))
		if err != nil || len(entries) == 0 {
			return err
		}
		sendErr = d.sendEntry(ctx, tx, entries[0])
		if d.Now().Sub(entries[0].CreatedAt) > entryLifetime {
			return nil
		}
		// A rollback restores the entry, and the relay enqueues it again.
		return sendErr
	})
	return cmp.Or(err, sendErr)
}

func (d *Deliverer) sendEntry(ctx context.Context, tx *gorm.DB, entry model.OutboxEntry) error {
	switch {
	case entry.Channel == model.ChannelPush:
		return d.sendPush(ctx, tx, entry)
	case entry.Channel == model.ChannelEmail:
		emails, err := database.FindRows[string](tx.Raw(
			"SELECT email FROM users WHERE id IN ? AND email_verified_at IS NOT NULL", entry.RecipientUserIDs))
		if err != nil || len(emails) == 0 {
			return err
		}
		return d.Mailer.Send(ctx, mail.Message{To: emails[0], Subject: entry.Title, Body: entry.Body + emailFooter})
	case d.AdminEmail != "":
		return d.Mailer.Send(ctx, mail.Message{To: d.AdminEmail, Subject: entry.Title, Body: entry.Body})
	}
	return nil
}

func (d *Deliverer) sendPush(ctx context.Context, tx *gorm.DB, entry model.OutboxEntry) error {
	query := tx.Table("push_tokens").Select("token").Joins("JOIN sessions ON sessions.id = session_id").
		Where("user_id IN ? AND expires_at > ?", entry.RecipientUserIDs, d.Now())
	if entry.MessageID != nil {
		query = query.Where(`user_id IN (
			SELECT user_id FROM squad_members JOIN messages USING (squad_id) WHERE messages.id = ?)`, entry.MessageID)
	}
	tokens, err := database.FindRows[string](query)
	if err != nil || len(tokens) == 0 {
		return err
	}
	return d.PushSender.SendPush(ctx, tokens,
		realtime.Push{ID: entry.ID, Title: truncateText(entry.Title), Body: truncateText(entry.Body), Link: entry.Link})
}
