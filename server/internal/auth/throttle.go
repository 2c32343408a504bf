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
		return apperror.New(http.StatusTooManyRequests, "too_many_attempts", "",
			"email has %d failed logins; retry after %s", failure.FailureCount, failure.ExpiresAt.Format(time.RFC3339))
	}
	return nil
}

func (s *Service) recordFailure(db *gorm.DB, email string) error {
	failure := loginFailure{EmailHash: hashText(email), FailureCount: 1, ExpiresAt: s.now().Add(throttleWindow)}
	if err := db.Where("expires_at <= ?", s.now()).Delete(&failure).Error; err != nil {
		return fmt.Errorf("delete expired login failures: %w", err)
	}
	return db.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "email_hash"}},
		DoUpdates: clause.Assignments(map[string]any{"failure_count": gorm.Expr("login_failures.failure_count + 1")}),
	}).Create(&failure).Error
}

func clearFailures(db *gorm.DB, email string) error {
	return db.Delete(&loginFailure{EmailHash: hashText(email)}).Error
}
