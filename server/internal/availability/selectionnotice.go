package availability

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/notification"
)

// selectionNoticeDelay lets a mistaken tap be reversed before anyone is told.
const selectionNoticeDelay = 5 * time.Second

// noticeBuilder returns a notice about a member's part in a fixture, and its recipients.
type noticeBuilder func(tx *gorm.DB, fixture competition.Fixture, member model.RosterEntry) (model.Notification, []uuid.UUID, error)

// selectionNotice is sent at most once per member, fixture and date.
type selectionNotice struct {
	kind  string
	build noticeBuilder
}

// updateNotice queues a notice when isDue, and otherwise withdraws it if it is still unsent.
func (s *Service) updateNotice(tx *gorm.DB, notice selectionNotice, locked model.Fixture, member model.RosterEntry, isDue bool) error {
	outbox := notification.Outbox{Tx: tx, Now: s.Now(), Delay: selectionNoticeDelay}
	key := s.buildOnceKey(notice.kind, locked, member)
	if !isDue {
		return outbox.WithdrawUnsent(key)
	}
	isFirst, err := outbox.ClaimOnceKey(key, member.AccountUserID)
	if err != nil || !isFirst {
		return err
	}
	fixture, err := competition.GetFixture(tx, locked.ID)
	if err != nil {
		return err
	}
	content, recipientIDs, err := notice.build(tx, fixture, member)
	if err != nil {
		return err
	}
	content.Body, content.OnceKey, content.SubjectUserID = fixture.Describe(s.Location)+".", key, &member.AccountUserID
	return outbox.AddPushAndEmail(content, recipientIDs...)
}

var (
	pickedNotice     = selectionNotice{kind: "picked", build: buildPickedNotice}
	withdrawalNotice = selectionNotice{kind: "withdrawal", build: buildWithdrawalNotice}
)

func buildPickedNotice(_ *gorm.DB, fixture competition.Fixture, member model.RosterEntry) (model.Notification, []uuid.UUID, error) {
	title := "You've been picked"
	if member.PersonKind == model.PersonChild {
		title = member.PersonName + " has been picked"
	}
	return model.Notification{Title: title, Link: notification.BuildFixtureLink(fixture.ID)}, []uuid.UUID{member.AccountUserID}, nil
}

func buildWithdrawalNotice(tx *gorm.DB, fixture competition.Fixture, member model.RosterEntry) (model.Notification, []uuid.UUID, error) {
	convenorIDs, err := database.FindRows[uuid.UUID](tx.Raw(
		"SELECT user_id FROM squad_members WHERE squad_id = ? AND is_convenor AND user_id <> ?", member.SquadID, member.AccountUserID))
	return model.Notification{
		Title: member.PersonName + " is picked, but may not play",
		Link:  notification.BuildSquadGameLink(member.SquadID, fixture.ID),
	}, convenorIDs, err
}
