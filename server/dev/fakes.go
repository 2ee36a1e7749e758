package main

import (
	"context"
	"log/slog"

	"walkingfootballsquad.org/server/internal/mail"
)

// fakeMailer prints each email, sign-in codes included.
type fakeMailer struct {
	logger *slog.Logger
}

func (m fakeMailer) Send(_ context.Context, message mail.Message) error {
	m.logger.Info("email", "to", message.To, "subject", message.Subject, "body", message.Body)
	return nil
}
