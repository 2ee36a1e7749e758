package notification

import (
	"context"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

const relayBatchSize = 200

// claimDueSQL makes each claimed entry due again after 5 s, doubling to about 20 minutes.
const claimDueSQL = `
	UPDATE outbox_entries SET
		attempt_count = attempt_count + 1,
		due_at = CAST(@now AS timestamptz) + interval '5 seconds' * power(2, least(attempt_count, 8))
	WHERE id = ANY (ARRAY(
		SELECT id FROM outbox_entries WHERE due_at <= @now ORDER BY due_at LIMIT @limit FOR UPDATE SKIP LOCKED
	))
	RETURNING id, channel`

// ClaimDueEntries returns the ID and Channel of a batch of due entries. An entry that is not
// delivered becomes due again, so a task that Redis loses is only delayed.
func (d *Deliverer) ClaimDueEntries(ctx context.Context) ([]model.OutboxEntry, error) {
	return database.FindRows[model.OutboxEntry](
		d.DB.WithContext(ctx).Raw(claimDueSQL, map[string]any{"now": d.Now(), "limit": relayBatchSize}))
}
