// Package account creates companies and administers their users.
package account

import (
	"context"
	"maps"

	"github.com/google/uuid"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apischema"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/auth"
	"feltvern.no/server/internal/company"
	"feltvern.no/server/internal/recordsync"
)

// Service writes companies and users through their sync definitions, together with passwords.
type Service struct {
	engine         *recordsync.Engine
	hasher         *auth.PasswordHasher
	createDefaults func(*recordsync.Tx) error
}

// NewService returns a service that writes through engine. createDefaults stores the records
// that a new company starts with.
func NewService(engine *recordsync.Engine, hasher *auth.PasswordHasher, createDefaults func(*recordsync.Tx) error) *Service {
	return &Service{engine: engine, hasher: hasher, createDefaults: createDefaults}
}

// NewCompany describes a company and its first administrator.
type NewCompany struct {
	Name, OrgNumber                      string
	AdminName, AdminEmail, AdminPassword string
}

// CreateCompany creates a company and returns its administrator.
func (s *Service) CreateCompany(ctx context.Context, details NewCompany) (admin *company.User, err error) {
	actor := access.Actor{CompanyID: uuid.NewString(), UserID: uuid.NewString(), Role: access.Admin}
	passwordHash, err := s.hasher.HashPassword(details.AdminPassword)
	if err != nil {
		return nil, err
	}
	err = s.engine.RunTransaction(ctx, actor, func(tx *recordsync.Tx) error {
		if err := tx.ApplyPayload("company", actor.CompanyID, map[string]any{"name": details.Name, "orgNumber": details.OrgNumber}); err != nil {
			return err
		}
		admin, err = saveUser(tx, newActiveUser(actor.UserID), map[string]any{
			"name": details.AdminName, "email": details.AdminEmail, "role": string(access.Admin),
		}, passwordHash)
		if err != nil {
			return err
		}
		return s.createDefaults(tx)
	})
	return admin, err
}

// CreateUser creates a user from fields, which are those of the User schema and an optional password.
func (s *Service) CreateUser(ctx context.Context, actor access.Actor, fields map[string]any) (user *company.User, err error) {
	passwordHash, err := s.hashOptionalPassword(fields)
	if err != nil {
		return nil, err
	}
	err = s.engine.RunTransaction(ctx, actor, func(tx *recordsync.Tx) error {
		user, err = saveUser(tx, newActiveUser(uuid.NewString()), fields, passwordHash)
		return err
	})
	return user, err
}

// UpdateUser changes the given fields of a user.
func (s *Service) UpdateUser(ctx context.Context, actor access.Actor, userID string, fields map[string]any) (user *company.User, err error) {
	passwordHash, err := s.hashOptionalPassword(fields)
	if err != nil {
		return nil, err
	}
	err = s.engine.RunTransaction(ctx, actor, func(tx *recordsync.Tx) error {
		current, err := recordsync.FindRecord[company.User](tx, userID)
		if err != nil {
			return err
		}
		if current == nil {
			return apperror.NewNotFound("user %s does not exist", userID)
		}
		user, err = saveUser(tx, current, fields, passwordHash)
		return err
	})
	return user, err
}

func newActiveUser(id string) *company.User {
	return &company.User{Metadata: recordsync.Metadata{ID: id}, Active: true}
}

// hashOptionalPassword returns "" if fields has no password. It is too slow to run under the company's lock.
func (s *Service) hashOptionalPassword(fields map[string]any) (string, error) {
	password, hasPassword := fields["password"].(string)
	if !hasPassword {
		return "", nil
	}
	return s.hasher.HashPassword(password)
}

// saveUser stores base with fields applied over it, and returns the stored user.
func saveUser(tx *recordsync.Tx, base *company.User, fields map[string]any, passwordHash string) (*company.User, error) {
	var payload map[string]any
	if err := apischema.ConvertValue(base, &payload); err != nil {
		return nil, err
	}
	maps.Copy(payload, fields)
	if err := tx.ApplyPayload(base.GetEntityName(), base.ID, payload); err != nil {
		return nil, err
	}
	user, err := recordsync.FindRecord[company.User](tx, base.ID)
	if err != nil || passwordHash == "" {
		return user, err
	}
	return user, auth.SetPasswordHash(tx.DB, user, passwordHash, tx.Actor.SessionID)
}
