// Package auth verifies passwords and manages sessions and their tokens.
package auth

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"net/http"
	"time"

	"gorm.io/gorm"

	"feltvern.no/server/internal/apperror"
)

var (
	errInvalidCredentials = apperror.New(http.StatusUnauthorized, "invalid_credentials", "", "email or password is incorrect")
	errInvalidToken       = apperror.New(http.StatusUnauthorized, "session_expired", "", "the token is missing, invalid or expired")
	errAccountDisabled    = apperror.New(http.StatusForbidden, "account_disabled", "", "the account is disabled")
)

// Service authenticates users.
type Service struct {
	db        *gorm.DB
	now       func() time.Time
	jwtSecret []byte
	hasher    *PasswordHasher
}

// NewService returns a service that signs access tokens with jwtSecret.
func NewService(db *gorm.DB, now func() time.Time, jwtSecret string, hasher *PasswordHasher) *Service {
	return &Service{db: db, now: now, jwtSecret: []byte(jwtSecret), hasher: hasher}
}

// DeleteExpiredRows deletes expired sessions, password codes and login failure counts. It is idempotent.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	return errors.Join(
		db.Where("expires_at <= ?", s.now()).Delete(&passwordCode{}).Error,
		db.Where("expires_at <= ?", s.now()).Delete(&session{}).Error,
		db.Where("expires_at <= ?", s.now()).Delete(&loginFailure{}).Error,
	)
}

func hashText(text string) string {
	digest := sha256.Sum256([]byte(text))
	return hex.EncodeToString(digest[:])
}
