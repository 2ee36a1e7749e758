// Package model defines the GORM models. They are never serialised.
package model

import (
	"time"

	"github.com/google/uuid"
)

// User is an adult with an account. Name, Phone and PasswordHash are empty until set.
type User struct {
	ID                  uuid.UUID
	Email               string
	Name                string
	Phone               string
	PasswordHash        string
	EmailVerifiedAt     *time.Time
	DeletionRequestedAt *time.Time
	CreatedAt           time.Time
}

// Session is one sign-in on one device.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// EmailCode is the latest sign-in code sent to an email address.
type EmailCode struct {
	EmailHMAC    []byte `gorm:"primaryKey"`
	CodeHMAC     []byte
	AttemptCount int
	ExpiresAt    time.Time
}
