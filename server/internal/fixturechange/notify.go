package fixturechange

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/notification"
)

// queryBatchSize keeps an IN list below PostgreSQL's parameter limit.
const queryBatchSize = 1000

// fixtureWithRecipients is a changed fixture with the adults and parents of both squads.
type fixtureWithRecipients struct {
	competition.Fixture
	UserIDs []uuid.UUID `gorm:"serializer:json"`
}

// digest is every change that concerns one user.
type digest struct {
	descriptions []description
	fixtureID    uuid.UUID
	isPlayer     bool
}

// NotifyMembers compares each earlier version of a fixture with the stored one, and queues one
// notification per person for all the changes. skippedUserID, who made them, gets none.
func NotifyMembers(outbox notification.Outbox, location *time.Location, skippedUserID uuid.UUID, earlierVersions ...model.Fixture) error {
	earlierByID := map[uuid.UUID]model.Fixture{}
	for _, fixture := range earlierVersions {
		earlierByID[fixture.ID] = fixture
	}
	digests := map[uuid.UUID]digest{}
	for fixtureIDs := range slices.Chunk(slices.Collect(maps.Keys(earlierByID)), queryBatchSize) {
		rows, err := database.FindRows[fixtureWithRecipients](competition.QueryFixtures(outbox.Tx, `(
			SELECT json_agg(DISTINCT account_user_id) FROM roster_entries WHERE squad_id IN (home.id, away.id)
		) AS user_ids`).Where("fixtures.id IN ?", fixtureIDs).Order("fixtures.starts_at"))
		if err != nil {
			return err
		}
		for _, row := range rows {
			addToDigests(digests, earlierByID[row.ID], row, location)
		}
	}
	delete(digests, skippedUserID)
	return queueDigests(outbox, digests)
}

func addToDigests(digests map[uuid.UUID]digest, before model.Fixture, after fixtureWithRecipients, location *time.Location) {
	change := describeChange(before, after.Fixture, location)
	changesByUserID := describeForReferees(before, after.Fixture, change, location)
	for _, userID := range after.UserIDs {
		changesByUserID[userID] = cmp.Or(change, changesByUserID[userID])
	}
	for userID, userChange := range changesByUserID {
		if previous := digests[userID]; userChange.title != "" {
			digests[userID] = digest{append(previous.descriptions, userChange), after.ID, previous.isPlayer || slices.Contains(after.UserIDs, userID)}
		}
	}
}

// summary is the notification for a digest. Users with equal summaries share an outbox entry.
type summary struct {
	content     model.Notification
	shouldEmail bool
}

func (d digest) buildSummary() summary {
	var result summary
	var lines []string
	for _, change := range d.descriptions {
		lines = append(lines, change.title+": "+change.body)
		result.shouldEmail = result.shouldEmail || change.shouldEmail
		result.content = model.Notification{Title: change.title, Body: change.body, Link: notification.BuildFixtureLink(d.fixtureID)}
	}
	if len(lines) > 1 {
		result.content = model.Notification{Title: fmt.Sprintf("%d games have changed", len(lines)), Body: strings.Join(lines, "\n\n"), Link: notification.RefereeLink}
		if d.isPlayer {
			result.content.Link = notification.MyGamesLink
		}
	}
	return result
}

func queueDigests(outbox notification.Outbox, digests map[uuid.UUID]digest) error {
	recipientIDs := map[summary][]uuid.UUID{}
	for userID, userDigest := range digests {
		key := userDigest.buildSummary()
		recipientIDs[key] = append(recipientIDs[key], userID)
	}
	for key, userIDs := range recipientIDs {
		addNotification := outbox.AddPush
		if key.shouldEmail {
			addNotification = outbox.AddPushAndEmail
		}
		if err := addNotification(key.content, userIDs...); err != nil {
			return err
		}
	}
	return nil
}
