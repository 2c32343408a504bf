package auth

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"feltvern.no/server/internal/company"
)

// Login is the result of signing in.
type Login struct {
	Tokens
	User    company.User    `json:"user"`
	Company company.Company `json:"company"`
}

type userWithCredential struct {
	company.User
	PasswordHash string
}

// LogIn verifies the credentials and starts a session.
func (s *Service) LogIn(ctx context.Context, email, password string) (Login, error) {
	db := s.db.WithContext(ctx)
	user, err := s.verifyCredentials(db, company.NormalizeEmail(email), password)
	if err != nil {
		return Login{}, err
	}
	if !user.Active {
		return Login{}, errAccountDisabled
	}
	return s.createLogin(db, user)
}

func (s *Service) createLogin(db *gorm.DB, user company.User) (login Login, err error) {
	login.User = user
	if err := db.Take(&login.Company, "id = ?", user.CompanyID).Error; err != nil {
		return Login{}, fmt.Errorf("read company %s: %w", user.CompanyID, err)
	}
	login.Tokens, err = s.startSession(db, user.ID)
	return login, err
}

func (s *Service) verifyCredentials(db *gorm.DB, email, password string) (company.User, error) {
	// PostgreSQL fails a query whose parameter contains NUL.
	if strings.ContainsRune(email, 0) {
		return company.User{}, errInvalidCredentials
	}
	if err := s.checkThrottle(db, email); err != nil {
		return company.User{}, err
	}
	var account userWithCredential
	err := db.Table("users").Select("users.*, password_hash").Joins("JOIN credentials ON user_id = id").
		Where("email = ?", email).Find(&account).Error
	if err != nil {
		return company.User{}, fmt.Errorf("read credentials: %w", err)
	}
	if !s.hasher.verifyPassword(account.PasswordHash, password) {
		return company.User{}, s.recordFailure(db, email)
	}
	// Parallel guesses all pass the first check, so the limit is checked again after the slow hash.
	if err := s.checkThrottle(db, email); err != nil {
		return company.User{}, err
	}
	return account.User, clearFailures(db, email)
}
