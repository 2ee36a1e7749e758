package main

import (
	"context"
	"log/slog"
	"strings"

	"walkingfootballsquad.org/server/internal/mail"
	"walkingfootballsquad.org/server/internal/notification"
	"walkingfootballsquad.org/server/internal/realtime"
)

// fakeMailer prints each email, sign-in codes included.
type fakeMailer struct {
	logger *slog.Logger
}

func (m fakeMailer) Send(_ context.Context, message mail.Message) error {
	m.logger.Info("email", "to", message.To, "subject", message.Subject, "body", message.Body)
	return nil
}

// fakePushSender prints each send, and then delegates it.
type fakePushSender struct {
	logger *slog.Logger
	next   notification.PushSender
}

func (s fakePushSender) SendPush(ctx context.Context, tokens []string, push realtime.Push) error {
	s.logger.Info("push", "tokens", strings.Join(tokens, ","), "title", push.Title, "body", push.Body)
	return s.next.SendPush(ctx, tokens, push)
}
