// Package config reads settings from environment variables.
package config

import (
	"fmt"
	"net/mail"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's time zone database.

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Database holds the settings of the migrate command.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Admin holds the settings of the admin commands.
type Admin struct {
	Database
	TimeZone TimeZone `env:"ASSOCIATION_TIME_ZONE,notEmpty"`
}

// Server holds the settings of the serve command.
type Server struct {
	Admin
	RedisURL       string       `env:"REDIS_URL,notEmpty"`
	JWTSecret      JWTSecret    `env:"JWT_SECRET,notEmpty"`
	SMTPURL        string       `env:"SMTP_URL,notEmpty"`
	MailFrom       EmailAddress `env:"MAIL_FROM,notEmpty"`
	HTTPAddr       string       `env:"HTTP_ADDR" envDefault:":8080"`
	TrustedProxies []string     `env:"TRUSTED_PROXIES"`
	AdminEmail     EmailAddress `env:"ADMIN_EMAIL"`
}

// Load reads one group of settings, and reports every missing or invalid variable.
func Load[Settings Database | Admin | Server]() (Settings, error) {
	return env.ParseAs[Settings]()
}

// TimeZone is the association's IANA time zone.
type TimeZone struct {
	Location *time.Location
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (z *TimeZone) UnmarshalText(text []byte) error {
	location, err := time.LoadLocation(string(text))
	if err != nil {
		return fmt.Errorf("ASSOCIATION_TIME_ZONE must be an IANA name such as Australia/Sydney: %w", err)
	}
	z.Location = location
	return nil
}

// JWTSecret is the key of session tokens and stored HMACs.
type JWTSecret string

// UnmarshalText implements encoding.TextUnmarshaler.
func (s *JWTSecret) UnmarshalText(text []byte) error {
	if len(text) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(text), minJWTSecretBytes)
	}
	*s = JWTSecret(text)
	return nil
}

// EmailAddress is an RFC 5322 address with an optional display name.
type EmailAddress string

// UnmarshalText implements encoding.TextUnmarshaler.
func (a *EmailAddress) UnmarshalText(text []byte) error {
	if _, err := mail.ParseAddress(string(text)); err != nil {
		return fmt.Errorf("parse email address %q: %w", text, err)
	}
	*a = EmailAddress(text)
	return nil
}
