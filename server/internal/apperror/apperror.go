// Package apperror defines the refusals that feature packages return to their callers.
package apperror

import (
	"errors"
	"fmt"
)

// Kind classifies an Error. Each transport maps it to its own status once.
type Kind int

// The kinds of Error.
const (
	KindInvalid Kind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
	KindUnavailable
)

// Error is a refusal whose Code and Message are safe to send to the caller.
type Error struct {
	Kind    Kind
	Code    string
	Message string
}

func (e *Error) Error() string {
	return e.Message
}

// New returns an Error with a stable snake_case code.
func New(kind Kind, code, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewInvalid returns an invalid_request error.
func NewInvalid(format string, args ...any) *Error {
	return New(KindInvalid, "invalid_request", format, args...)
}

// NewForbidden returns a forbidden error.
func NewForbidden(format string, args ...any) *Error {
	return New(KindForbidden, "forbidden", format, args...)
}

// NewNotFound returns a not_found error.
func NewNotFound(format string, args ...any) *Error {
	return New(KindNotFound, "not_found", format, args...)
}

// IsNotFound reports whether err is an Error of KindNotFound.
func IsNotFound(err error) bool {
	refusal, isRefusal := errors.AsType[*Error](err)
	return isRefusal && refusal.Kind == KindNotFound
}
