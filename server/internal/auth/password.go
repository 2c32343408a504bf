package auth

import (
	"crypto/rand"
	"errors"
	"sync"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/company"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is the input limit of bcrypt.
	maxPasswordBytes = 72
)

type credential struct {
	UserID       string `gorm:"primaryKey"`
	PasswordHash string
}

// PasswordHasher hashes and verifies passwords with bcrypt.
type PasswordHasher struct {
	cost         int
	getDummyHash func() ([]byte, error)
}

// NewPasswordHasher returns a hasher with the given bcrypt cost.
func NewPasswordHasher(cost int) *PasswordHasher {
	return &PasswordHasher{cost: cost, getDummyHash: sync.OnceValues(func() ([]byte, error) {
		return bcrypt.GenerateFromPassword([]byte(rand.Text()), cost)
	})}
}

// HashPassword validates a new password and returns its hash.
func (h *PasswordHasher) HashPassword(password string) (string, error) {
	if length := utf8.RuneCountInString(password); length < minPasswordLength {
		return "", apperror.NewInvalid("password_too_short", "password",
			"password has %d characters, expected at least %d", length, minPasswordLength)
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.NewInvalid("password_too_long", "password",
			"password has %d bytes, expected at most %d", len(password), maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	return string(hash), err
}

// verifyPassword takes as long for an empty hash as for a real one,
// so that the response time does not reveal whether an account exists.
func (h *PasswordHasher) verifyPassword(hash, password string) bool {
	if hash == "" {
		dummyHash, _ := h.getDummyHash()
		hash = string(dummyHash)
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil && len(password) <= maxPasswordBytes
}

// SetPasswordHash stores a user's password hash. It deletes the user's password codes,
// failed logins and sessions, except keptSessionID.
func SetPasswordHash(db *gorm.DB, user *company.User, passwordHash, keptSessionID string) error {
	return errors.Join(
		db.Where("user_id = ?", user.ID).Delete(&passwordCode{}).Error,
		db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&credential{UserID: user.ID, PasswordHash: passwordHash}).Error,
		db.Where("user_id = ? AND id::text <> ?", user.ID, keptSessionID).Delete(&session{}).Error,
		clearFailures(db, user.Email),
	)
}
