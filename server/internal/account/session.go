package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

const sessionLifetime = 180 * 24 * time.Hour

// ErrUnauthenticated reports a missing, invalid, expired or revoked token.
var ErrUnauthenticated = apperror.New(apperror.KindUnauthenticated, "unauthenticated",
	"a valid session token is required")

// SignIn is the result of a successful sign-in.
type SignIn struct {
	Token  string
	UserID uuid.UUID
	// CredentialsReset is true when verification removed the password and pending membership.
	CredentialsReset bool
}

// AuthenticateToken returns the session that token names.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (model.Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now))
	if err != nil {
		return model.Session{}, ErrUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return model.Session{}, ErrUnauthenticated
	}
	return database.TakeRow[model.Session](s.DB.WithContext(ctx).Raw("SELECT * FROM sessions WHERE id = ?", sessionID), ErrUnauthenticated)
}

// RevokeSession deletes a session, which invalidates its token.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return database.WrapError("delete session", s.DB.WithContext(ctx).Delete(&model.Session{ID: sessionID}))
}

func (s *Service) createSession(tx *gorm.DB, userID uuid.UUID) (SignIn, error) {
	session := model.Session{ID: uuid.New(), UserID: userID, ExpiresAt: s.Now().Add(sessionLifetime)}
	if err := database.WrapError("insert session", tx.Create(&session)); err != nil {
		return SignIn{}, err
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   userID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.Secret)
	if err != nil {
		return SignIn{}, fmt.Errorf("sign session token: %w", err)
	}
	return SignIn{Token: token, UserID: userID}, nil
}
