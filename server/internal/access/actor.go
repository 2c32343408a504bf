// Package access defines roles and the authenticated caller.
package access

import (
	"slices"

	"feltvern.no/server/internal/apperror"
)

// Role is a user's level of access. Each role includes the ones before it.
type Role string

// The roles, in ascending order.
const (
	Worker     Role = "worker"
	Supervisor Role = "supervisor"
	Admin      Role = "admin"
)

var orderedRoles = []Role{Worker, Supervisor, Admin}

// ListRolesFrom returns minimum and the roles above it, or nothing if minimum is not a role.
func ListRolesFrom(minimum Role) []Role {
	index := slices.Index(orderedRoles, minimum)
	if index < 0 {
		return nil
	}
	return orderedRoles[index:]
}

// Actor is the authenticated caller.
type Actor struct {
	UserID    string
	CompanyID string
	SessionID string
	Role      Role
}

// HasRole reports whether the actor has the minimum role or a higher one.
func (a Actor) HasRole(minimum Role) bool {
	return slices.Contains(ListRolesFrom(minimum), a.Role)
}

// RequireRole returns a 403 error unless the actor has the minimum role or a higher one.
func (a Actor) RequireRole(minimum Role) error {
	if !a.HasRole(minimum) {
		return apperror.NewForbidden("role is %q, expected at least %q", a.Role, minimum)
	}
	return nil
}
