package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"math/big"
	"regexp"
	"time"

	"gorm.io/gorm"

	"feltvern.no/server/internal/company"
)

// CodePurpose is the reason for which a password code is issued.
type CodePurpose string

// The purposes of a password code.
const (
	PurposeInvitation CodePurpose = "invitation"
	PurposeReset      CodePurpose = "reset"
)

const (
	codeValueCount      = 100_000_000
	maxCodeAttemptCount = 5
	// maxResetCodeCount bounds the messages and the code attempts of an unauthenticated caller.
	maxResetCodeCount = 3
)

var (
	codeLifetimes   = map[CodePurpose]time.Duration{PurposeInvitation: 7 * 24 * time.Hour, PurposeReset: time.Hour}
	nonDigitPattern = regexp.MustCompile(`\D`)
)

// ErrTooManyCodes reports that a user has the maximum number of unexpired reset codes.
var ErrTooManyCodes = errors.New("the user has too many unexpired reset codes")

type passwordCode struct {
	CodeHash string `gorm:"primaryKey"`
	UserID   string
	// Email is the address to which the code was sent.
	Email        string
	Purpose      CodePurpose
	AttemptCount int
	IssuedAt     time.Time
	ExpiresAt    time.Time
}

// IssuePasswordCode returns a new eight-digit code for ResetPassword, formatted as "1234 5678".
// The user's earlier codes stay valid, because mail may arrive late or out of order.
func (s *Service) IssuePasswordCode(ctx context.Context, user *company.User, purpose CodePurpose) (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", fmt.Errorf("generate password code: %w", err)
	}
	digits := fmt.Sprintf("%08d", value)
	err = s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		if purpose == PurposeReset {
			if err := s.checkResetCodeCount(db, user.ID); err != nil {
				return err
			}
		}
		return db.Create(&passwordCode{
			CodeHash: s.hashCode(user.Email, digits), UserID: user.ID, Email: user.Email, Purpose: purpose,
			IssuedAt: s.now(), ExpiresAt: s.now().Add(codeLifetimes[purpose]),
		}).Error
	})
	return digits[:4] + " " + digits[4:], err
}

// checkResetCodeCount locks the user's row, so that parallel requests count one another's codes.
func (s *Service) checkResetCodeCount(db *gorm.DB, userID string) error {
	if err := db.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", userID).Error; err != nil {
		return fmt.Errorf("lock user %s: %w", userID, err)
	}
	var codeCount int64
	err := db.Model(&passwordCode{}).Where("user_id = ? AND purpose = ? AND expires_at > ?", userID, PurposeReset, s.now()).
		Count(&codeCount).Error
	if err != nil {
		return fmt.Errorf("count reset codes: %w", err)
	}
	if codeCount >= maxResetCodeCount {
		return ErrTooManyCodes
	}
	return nil
}

// RevokePasswordCode deletes a code that was issued for email.
func (s *Service) RevokePasswordCode(ctx context.Context, email, code string) error {
	return s.db.WithContext(ctx).Delete(&passwordCode{CodeHash: s.hashCode(email, code)}).Error
}

// hashCode is keyed, because eight digits are few enough to enumerate from a copy of the database.
// It covers email, so that correcting an address invalidates the codes sent to the previous one.
func (s *Service) hashCode(email, code string) string {
	digest := hmac.New(sha256.New, s.jwtSecret)
	digest.Write([]byte("password code " + nonDigitPattern.ReplaceAllString(code, "") + " " + email))
	return hex.EncodeToString(digest.Sum(nil))
}

func (s *Service) queryUsableCodes(db *gorm.DB) *gorm.DB {
	return db.Model(&passwordCode{}).Where("expires_at > ? AND attempt_count < ?", s.now(), maxCodeAttemptCount)
}
