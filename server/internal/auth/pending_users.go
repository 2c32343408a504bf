package auth

import (
	"context"
	"time"
)

// PendingUser is an active user without a password.
type PendingUser struct {
	UserID string `json:"userId"`
	// InvitedAt is nil unless the user has a usable invitation.
	InvitedAt *time.Time `json:"invitedAt,omitempty"`
}

// ListPendingUsers returns the users of a company who cannot sign in yet.
func (s *Service) ListPendingUsers(ctx context.Context, companyID string) ([]PendingUser, error) {
	db := s.db.WithContext(ctx)
	invitedAt := s.queryUsableCodes(db).Select("max(issued_at)").
		Where("user_id = users.id AND email = users.email AND purpose = ?", PurposeInvitation)
	users := []PendingUser{}
	err := db.Table("users").Select("id AS user_id, (?) AS invited_at", invitedAt).
		Where("company_id = ? AND active AND NOT EXISTS (SELECT FROM credentials WHERE user_id = users.id)", companyID).
		Order("email").Find(&users).Error
	return users, err
}
