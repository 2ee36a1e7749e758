// Package validation normalises and checks the text fields that several features accept.
package validation

import (
	"net/mail"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"walkingfootballsquad.org/server/internal/apperror"
)

const (
	// MaxNameLength is the limit of every name, in code points.
	MaxNameLength = 100
	// MaxAddressLength is the limit of a street address, in code points.
	MaxAddressLength = 200

	maxEmailBytes = 254
)

// NormalizeLine converts value to NFC, trims it and collapses each run of white space.
func NormalizeLine(value string) string {
	return strings.Join(strings.Fields(norm.NFC.String(value)), " ")
}

// ParseLine returns value as one normalised line, possibly empty, of at most maxLength code points.
func ParseLine(field, value string, maxLength int) (string, error) {
	line := NormalizeLine(value)
	if !utf8.ValidString(line) || strings.ContainsFunc(line, unicode.IsControl) {
		return "", apperror.NewInvalid("%s contains a control character or invalid UTF-8", field)
	}
	if length := utf8.RuneCountInString(line); length > maxLength {
		return "", apperror.NewInvalid("%s has %d characters, expected at most %d", field, length, maxLength)
	}
	return line, nil
}

// ParseName returns value as a normalised, non-empty name.
func ParseName(field, value string) (string, error) {
	name, err := ParseLine(field, value, MaxNameLength)
	if err != nil {
		return "", err
	}
	if name == "" {
		return "", apperror.NewInvalid("%s is empty", field)
	}
	return name, nil
}

// ParseEmail returns value as a trimmed, lower-case email address.
func ParseEmail(value string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(value))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailBytes {
		return "", apperror.NewInvalid("email is not a valid address")
	}
	return email, nil
}
