package auth

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/company"
	"feltvern.no/server/internal/postgres"
)

var (
	errInvalidCode       = apperror.NewInvalid("invalid_code", "code", "code is incorrect for email, used, expired or past its attempt limit")
	errIncorrectPassword = apperror.NewInvalid("incorrect_password", "currentPassword", "currentPassword is incorrect")
)

// ChangePassword replaces the actor's password and ends their other sessions.
func (s *Service) ChangePassword(ctx context.Context, actor access.Actor, currentPassword, password string) error {
	passwordHash, err := s.hasher.HashPassword(password)
	if err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	var user company.User
	if err := db.Take(&user, "id = ?", actor.UserID).Error; err != nil {
		return fmt.Errorf("read user %s: %w", actor.UserID, err)
	}
	if _, err := s.verifyCredentials(db, user.Email, currentPassword); errors.Is(err, errInvalidCredentials) {
		// Status 401 would tell the client that its session has expired.
		return errIncorrectPassword
	} else if err != nil {
		return err
	}
	return db.Transaction(func(db *gorm.DB) error { return SetPasswordHash(db, &user, passwordHash, actor.SessionID) })
}

// ResetPassword exchanges a code from IssuePasswordCode for a new password and the user's only session.
func (s *Service) ResetPassword(ctx context.Context, email, code, password string) (Login, error) {
	// Hashing comes first: an invalid password then costs no attempt, and every address takes as long.
	passwordHash, err := s.hasher.HashPassword(password)
	if err != nil {
		return Login{}, err
	}
	user, err := s.FindActiveUser(ctx, email)
	if err != nil {
		return Login{}, err
	}
	if user == nil {
		return Login{}, errInvalidCode
	}
	var login Login
	var isCorrect bool
	err = s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		// An incorrect code is no error here, because a rollback would undo the count.
		if isCorrect, err = s.recordCodeAttempt(db, user, code); err != nil || !isCorrect {
			return err
		}
		if err := SetPasswordHash(db, user, passwordHash, ""); err != nil {
			return err
		}
		login, err = s.createLogin(db, *user)
		return err
	})
	if err == nil && !isCorrect {
		return Login{}, errInvalidCode
	}
	return login, err
}

// recordCodeAttempt counts an attempt against each of the user's codes, and reports whether code is
// one of them. The update locks the rows, so parallel attempts cannot exceed the limit or share a code.
func (s *Service) recordCodeAttempt(db *gorm.DB, user *company.User, code string) (bool, error) {
	var storedCodes []passwordCode
	err := s.queryUsableCodes(db).Model(&storedCodes).Clauses(clause.Returning{}).Where("user_id = ?", user.ID).
		Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
	if err != nil {
		return false, fmt.Errorf("count code attempt: %w", err)
	}
	codeHash := s.hashCode(user.Email, code)
	return slices.ContainsFunc(storedCodes, func(stored passwordCode) bool { return stored.CodeHash == codeHash }), nil
}

// FindActiveUser returns the active user with the given address, or nil if there is none.
func (s *Service) FindActiveUser(ctx context.Context, email string) (*company.User, error) {
	// PostgreSQL fails a query whose parameter contains NUL.
	if strings.ContainsRune(email, 0) {
		return nil, nil
	}
	return postgres.FindFirst[company.User](s.db.WithContext(ctx).Where("email = ? AND active", company.NormalizeEmail(email)))
}
