package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/mail"
	"walkingfootballsquad.org/server/internal/testkit"
)

func newSender(t *testing.T, server *testkit.SMTPServer) *mail.SMTPSender {
	sender, err := mail.NewSMTPSender("smtp://"+server.Address, "WF Squad <app@example.org>")
	require.NoError(t, err)
	return sender
}

func TestSMTPSender_DeliversMessage(t *testing.T) {
	server := testkit.StartSMTPServer(t)

	err := newSender(t, server).Send(t.Context(), mail.Message{To: "joan@example.org", Subject: "Your code", Body: "123456"})

	require.NoError(t, err)
	assert.Regexp(t, `(?s)Subject: Your code.*\r\n\r\n123456`, server.List()[0])
}

func TestSMTPSender_KeepsLineBreakInSubjectOutOfHeaders(t *testing.T) {
	server := testkit.StartSMTPServer(t)

	err := newSender(t, server).Send(t.Context(), mail.Message{To: "joan@example.org", Subject: "Ash\r\nBcc: colin@example.org"})

	require.NoError(t, err)
	assert.NotContains(t, server.List()[0], "\r\nBcc:")
}

func TestSMTPSender_OmitsRecipientFromError(t *testing.T) {
	err := newSender(t, testkit.StartSMTPServer(t)).Send(t.Context(), mail.Message{To: testkit.RejectedRecipient})

	require.ErrorContains(t, err, "unknown mailbox")
	assert.NotContains(t, err.Error(), testkit.RejectedRecipient)
}

func TestNewSMTPSender_RefusesOtherScheme(t *testing.T) {
	_, err := mail.NewSMTPSender("http://localhost", "app@example.org")

	assert.ErrorContains(t, err, "SMTP_URL")
}
