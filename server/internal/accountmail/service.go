// Package accountmail mails the codes of invitations and password resets.
package accountmail

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"

	"gorm.io/gorm"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/auth"
	"feltvern.no/server/internal/company"
	"feltvern.no/server/internal/mail"
)

var errMailNotConfigured = apperror.NewConflict("mail_not_configured", "", "the server cannot send mail: SMTP_HOST is not set")

// Service issues password codes and mails them.
type Service struct {
	db            *gorm.DB
	auth          *auth.Service
	sender        *mail.Sender
	logger        *slog.Logger
	pendingResets sync.WaitGroup
}

// NewService returns a service that sends through sender, and logs the causes of failed deliveries.
func NewService(db *gorm.DB, authService *auth.Service, sender *mail.Sender, logger *slog.Logger) *Service {
	return &Service{db: db, auth: authService, sender: sender, logger: logger}
}

// InvitationStatus says who has yet to choose a password, and whether they can be invited.
type InvitationStatus struct {
	IsMailConfigured bool               `json:"isMailConfigured"`
	PendingUsers     []auth.PendingUser `json:"pendingUsers"`
}

// GetInvitationStatus returns the status of the actor's company.
func (s *Service) GetInvitationStatus(ctx context.Context, actor access.Actor) (InvitationStatus, error) {
	users, err := s.auth.ListPendingUsers(ctx, actor.CompanyID)
	return InvitationStatus{IsMailConfigured: s.sender.IsConfigured(), PendingUsers: users}, err
}

// SendInvitations invites users of the actor's company, and returns those whose message was not accepted.
func (s *Service) SendInvitations(ctx context.Context, actor access.Actor, userIDs []string) (failedUserIDs []string, err error) {
	var users []*company.User
	if err := s.db.WithContext(ctx).Where("company_id = ? AND active AND id IN ?", actor.CompanyID, userIDs).Find(&users).Error; err != nil {
		return nil, fmt.Errorf("read invited users: %w", err)
	}
	if len(users) != len(userIDs) {
		return nil, apperror.NewNotFound("%d of the %d userIds are active users", len(users), len(userIDs))
	}
	if !s.sender.IsConfigured() {
		return nil, errMailNotConfigured
	}
	return s.sendCodes(ctx, auth.PurposeInvitation, actor.CompanyID, users...)
}

// RequestReset mails a code if email has an active account, in language or else in the user's own.
// It sends in the background, so that the response time does not reveal whether the account exists.
func (s *Service) RequestReset(ctx context.Context, email, language string) error {
	if !s.sender.IsConfigured() {
		return errMailNotConfigured
	}
	user, err := s.auth.FindActiveUser(ctx, email)
	if err != nil || user == nil {
		return err
	}
	user.Language = cmp.Or(language, user.Language)
	s.pendingResets.Go(func() {
		if _, err := s.sendCodes(ctx, auth.PurposeReset, user.CompanyID, user); err != nil && !errors.Is(err, auth.ErrTooManyCodes) {
			s.logger.Error("issue reset code", "userId", user.ID, "error", err)
		}
	})
	return nil
}

// WaitForResets returns once every requested reset has been sent or has failed.
func (s *Service) WaitForResets() {
	s.pendingResets.Wait()
}

// sendCodes outlives the request, so that no code remains stored without having been sent.
func (s *Service) sendCodes(ctx context.Context, purpose auth.CodePurpose, companyID string, users ...*company.User) (failedUserIDs []string, err error) {
	ctx = context.WithoutCancel(ctx)
	var employer company.Company
	if err := s.db.WithContext(ctx).Take(&employer, "id = ?", companyID).Error; err != nil {
		return nil, fmt.Errorf("read company %s: %w", companyID, err)
	}
	codes, messages := make([]string, len(users)), make([]mail.Message, len(users))
	for index, user := range users {
		if codes[index], err = s.auth.IssuePasswordCode(ctx, user, purpose); err != nil {
			return nil, err
		}
		if messages[index], err = renderMessage(purpose, templateData{User: user, CompanyName: employer.Name, Code: codes[index]}); err != nil {
			return nil, err
		}
	}
	isAccepted, err := s.sender.SendMessages(ctx, messages...)
	if err != nil {
		s.logger.Warn("mail was not accepted", "purpose", purpose, "error", err)
	}
	failedUserIDs = []string{}
	for index, user := range users {
		if isAccepted[index] {
			continue
		}
		failedUserIDs = append(failedUserIDs, user.ID)
		if err := s.auth.RevokePasswordCode(ctx, user.Email, codes[index]); err != nil {
			return nil, fmt.Errorf("revoke unsent code: %w", err)
		}
	}
	return failedUserIDs, nil
}
