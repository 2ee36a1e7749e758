// Package mail sends plain-text email.
package mail

import "context"

// Message is a plain-text email to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers a Message. Its errors contain no email address, so they can be logged.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
