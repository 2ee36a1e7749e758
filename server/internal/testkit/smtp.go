package testkit

import (
	"fmt"
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// RejectedRecipient is the one address that an SMTPServer refuses.
const RejectedRecipient = "rejected@example.org"

// SMTPServer is a loopback SMTP server that records the source of each message.
type SMTPServer struct {
	Recorder[string]
	Address string
}

// StartSMTPServer runs an SMTPServer until the test ends.
func StartSMTPServer(t testing.TB) *SMTPServer {
	listener := ListenOnLoopback(t)
	inbox := &SMTPServer{Address: listener.Addr().String()}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return smtpSession{inbox: inbox}, nil
	}))
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		require.ErrorIs(t, <-serveError, net.ErrClosed)
	})
	return inbox
}

type smtpSession struct {
	inbox *SMTPServer
}

func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }
func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RejectedRecipient {
		return fmt.Errorf("unknown mailbox <%s>", recipient)
	}
	return nil
}

func (s smtpSession) Data(source io.Reader) error {
	content, err := io.ReadAll(source)
	s.inbox.Add(string(content))
	return err
}
