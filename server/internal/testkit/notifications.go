package testkit

import (
	"context"
	"slices"
	"strings"

	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/app"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/realtime"
)

// SentPush is one call of a PushSender.
type SentPush struct {
	realtime.Push
	Tokens []string
}

// FakePushSender records pushes.
type FakePushSender struct {
	Recorder[SentPush]
}

// SendPush implements notification.PushSender.
func (s *FakePushSender) SendPush(_ context.Context, tokens []string, push realtime.Push) error {
	s.Add(SentPush{Push: push, Tokens: tokens})
	return nil
}

// DeliverNotifications delivers the whole outbox, with no Redis and no delay. It returns a sorted
// "push joan: Title" or "email joan: Title" for each delivery.
func (e *Environment) DeliverNotifications() []string {
	pushCount, emailCount := len(e.PushSender.List()), len(e.Mailer.List())
	entries, err := database.FindRows[model.OutboxEntry](e.DB)
	require.NoError(e.t, err)
	for _, entry := range entries {
		require.NoError(e.t, app.NewDeliverer(e.DB, e.Dependencies).DeliverEntry(e.t.Context(), entry.ID))
	}
	var deliveries []string
	for _, push := range e.PushSender.List()[pushCount:] {
		for _, token := range push.Tokens {
			deliveries = append(deliveries, "push "+token+": "+push.Title)
		}
	}
	for _, email := range e.Mailer.List()[emailCount:] {
		deliveries = append(deliveries, "email "+getLocalPart(email.To)+": "+email.Subject)
	}
	slices.Sort(deliveries)
	return deliveries
}

// DiscardNotifications empties the outbox.
func (e *Environment) DiscardNotifications() {
	require.NoError(e.t, e.DB.Exec("DELETE FROM outbox_entries").Error)
}

func getLocalPart(email string) string {
	localPart, _, _ := strings.Cut(email, "@")
	return localPart
}
