package auth

import (
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"feltvern.no/server/internal/apperror"
)

const (
	maxFailureCount = 10
	throttleWindow  = 15 * time.Minute
)

// loginFailure counts the failed logins of an address, whether or not it has an account.
type loginFailure struct {
	EmailHash    string `gorm:"primaryKey"`
	FailureCount int
	ExpiresAt    time.Time
}

func (s *Service) checkThrottle(db *gorm.DB, email string) error {
	var failure loginFailure
	if err := db.Where("email_hash = ? AND expires_at > ?", hashText(email), s.now()).Find(&failure).Error; err != nil {
		return fmt.Errorf("read login failures: %w", err)
	}
	if failure.FailureCount >= maxFailureCount {
		return newThrottleError(failure)
	}
	return nil
}

// recordFailure returns the refusal of an incorrect password. It decides by the count that its own
// increment returns, so parallel guesses on any replica get no more than maxFailureCount answers.
func (s *Service) recordFailure(db *gorm.DB, email string) error {
	failure := loginFailure{EmailHash: hashText(email), FailureCount: 1, ExpiresAt: s.now().Add(throttleWindow)}
	err := db.Clauses(clause.Returning{}, clause.OnConflict{
		Columns: []clause.Column{{Name: "email_hash"}},
		DoUpdates: clause.Assignments(map[string]any{
			"failure_count": gorm.Expr("CASE WHEN login_failures.expires_at > ? THEN login_failures.failure_count + 1 ELSE 1 END", s.now()),
			"expires_at":    gorm.Expr("CASE WHEN login_failures.expires_at > ? THEN login_failures.expires_at ELSE excluded.expires_at END", s.now()),
		}),
	}).Create(&failure).Error
	switch {
	case err != nil:
		return fmt.Errorf("count login failure: %w", err)
	case failure.FailureCount > maxFailureCount:
		return newThrottleError(failure)
	}
	return errInvalidCredentials
}

// newThrottleError omits FailureCount, which would tell a correct guess from an incorrect one.
func newThrottleError(failure loginFailure) error {
	return apperror.New(http.StatusTooManyRequests, "too_many_attempts", "",
		"email has reached %d failed logins; retry after %s", maxFailureCount, failure.ExpiresAt.Format(time.RFC3339))
}

func clearFailures(db *gorm.DB, email string) error {
	return db.Delete(&loginFailure{EmailHash: hashText(email)}).Error
}
