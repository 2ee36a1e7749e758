package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"regexp"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	// smtpTimeout is below the app's 15 s request timeout, so the user sees the cause.
	smtpTimeout     = 10 * time.Second
	startTLSPort    = 587
	implicitTLSPort = 465
)

var (
	errInvalidURL = errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	emailPattern  = regexp.MustCompile(`\S+@\S+`)
)

// SMTPSender is a Sender that opens one SMTP connection per message.
type SMTPSender struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSMTPSender parses smtpURL. smtps uses implicit TLS; smtp requires STARTTLS unless the host is loopback.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") {
		// The url.Parse error quotes the password.
		return nil, errInvalidURL
	}

	options := []gomail.Option{gomail.WithTimeout(smtpTimeout)}
	port, authType := startTLSPort, gomail.SMTPAuthAutoDiscover
	switch {
	case parsed.Scheme == "smtps":
		port = implicitTLSPort
		options = append(options, gomail.WithSSL())
	case isLoopbackHost(parsed.Hostname()):
		authType = gomail.SMTPAuthPlainNoEnc
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if parsed.Port() != "" {
		if port, err = strconv.Atoi(parsed.Port()); err != nil {
			return nil, errInvalidURL
		}
	}
	options = append(options, gomail.WithPort(port))
	if password, hasPassword := parsed.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(parsed.User.Username()), gomail.WithPassword(password))
	}
	return &SMTPSender{host: parsed.Hostname(), from: from, options: options}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	if err := s.deliverMessage(ctx, message); err != nil {
		// SMTP replies quote the recipient.
		return fmt.Errorf("send email: %s", emailPattern.ReplaceAllString(err.Error(), "[address]"))
	}
	return nil
}

func (s *SMTPSender) deliverMessage(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := errors.Join(email.From(s.from), email.To(message.To)); err != nil {
		return err
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return err
	}
	return client.DialAndSendWithContext(ctx, email)
}

func isLoopbackHost(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}
