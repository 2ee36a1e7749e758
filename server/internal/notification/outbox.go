// Package notification stores notifications in the writer's transaction, and delivers them later.
package notification

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

// Outbox adds notifications within Tx. Now is their creation time, and Delay postpones their delivery.
type Outbox struct {
	Tx    *gorm.DB
	Now   time.Time
	Delay time.Duration
}

// AddPush queues one push to every device of the recipients.
func (o Outbox) AddPush(content model.Notification, recipientIDs ...uuid.UUID) error {
	if len(recipientIDs) == 0 {
		return nil
	}
	return o.insertEntries(o.buildEntry(model.ChannelPush, content, recipientIDs))
}

// AddPushAndEmail is AddPush with an email for each recipient, because a push reaches only a running app.
func (o Outbox) AddPushAndEmail(content model.Notification, recipientIDs ...uuid.UUID) error {
	if len(recipientIDs) == 0 {
		return nil
	}
	entries := []model.OutboxEntry{o.buildEntry(model.ChannelPush, content, recipientIDs)}
	for _, recipientID := range recipientIDs {
		entries = append(entries, o.buildEntry(model.ChannelEmail, content, []uuid.UUID{recipientID}))
	}
	return o.insertEntries(entries...)
}

// AddAdminEmail queues an email to ADMIN_EMAIL.
func (o Outbox) AddAdminEmail(content model.Notification) error {
	return o.insertEntries(o.buildEntry(model.ChannelAdminEmail, content, []uuid.UUID{}))
}

// ClaimOnceKey reports whether this is the first claim of key. Deleting userID deletes the claim.
func (o Outbox) ClaimOnceKey(key string, userID uuid.UUID) (bool, error) {
	result := o.Tx.Exec("INSERT INTO once_keys (key, user_id) VALUES (?, ?) ON CONFLICT DO NOTHING", key, userID)
	return result.RowsAffected > 0, database.WrapError("claim once key", result)
}

// WithdrawUnsent deletes the undelivered notification with a OnceKey, and then releases the key.
func (o Outbox) WithdrawUnsent(key string) error {
	return database.WrapError("withdraw notification", o.Tx.Exec(`
		WITH withdrawn AS (DELETE FROM outbox_entries WHERE once_key = ? AND once_key <> '' RETURNING once_key)
		DELETE FROM once_keys WHERE key IN (SELECT once_key FROM withdrawn)`, key))
}

// WithdrawMessage deletes the undelivered notification of a message.
func (o Outbox) WithdrawMessage(messageID uuid.UUID) error {
	return database.WrapError("withdraw notification", o.Tx.Delete(&model.OutboxEntry{}, "message_id = ?", messageID))
}

func (o Outbox) buildEntry(channel model.Channel, content model.Notification, recipientIDs []uuid.UUID) model.OutboxEntry {
	return model.OutboxEntry{
		ID: uuid.New(), Channel: channel, RecipientUserIDs: recipientIDs, Notification: content,
		DueAt: o.Now.Add(o.Delay), CreatedAt: o.Now,
	}
}

func (o Outbox) insertEntries(entries ...model.OutboxEntry) error {
	return database.WrapError("insert outbox entries", o.Tx.Create(entries))
}
