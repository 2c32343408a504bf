// Package review holds the rules for records that their owner submits and a supervisor approves.
package review

import (
	"cmp"
	"net/http"
	"strings"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
)

// The statuses of a reviewed record. Rejected is only pushed: it is stored as Draft with a reason.
const (
	Draft     = "draft"
	Submitted = "submitted"
	Approved  = "approved"
	Rejected  = "rejected"
)

// ReadAccess lets the owner and supervisors read a record.
// A phone keeps an old record only if it is the user's own or not yet approved.
var ReadAccess = recordsync.ReadAccess{
	Role:              access.Supervisor,
	Condition:         "user_id = @userID",
	DateColumn:        "date",
	RetainedCondition: "user_id = @userID OR status <> 'approved'",
	OwnerColumn:       "user_id",
}

// State is embedded in a reviewed record. Its Status is empty for a record that is not yet stored.
type State struct {
	UserID       string `json:"userId"`
	Status       string `json:"status"`
	RejectReason string `json:"rejectReason,omitempty"`
}

// CheckLock refuses any write to an approved record, unless actor is an administrator.
func (s State) CheckLock(actor access.Actor) error {
	if s.Status == Approved && !actor.HasRole(access.Admin) {
		return apperror.NewConflict("record_approved", "status", "status is approved; only an administrator may change the record")
	}
	return nil
}

// Authorize checks that actor may move the record from s to requested, which is empty for a delete.
func (s State) Authorize(actor access.Actor, requested State) error {
	if actor.HasRole(access.Admin) {
		return nil
	}
	ownerID := cmp.Or(s.UserID, requested.UserID, actor.UserID)
	if requested.isReview() {
		return s.authorizeReview(actor, ownerID)
	}
	if ownerID != actor.UserID {
		return apperror.NewForbidden("userId is another user's id, expected the caller's")
	}
	if s.Status == Submitted {
		return apperror.NewConflict("record_submitted", "status", "status is submitted; the record is read-only to its owner")
	}
	return nil
}

func (s State) authorizeReview(actor access.Actor, ownerID string) error {
	if err := actor.RequireRole(access.Supervisor); err != nil {
		return err
	}
	if ownerID == actor.UserID {
		return apperror.New(http.StatusForbidden, "own_review", "status", "a supervisor may not review their own record")
	}
	if s.Status != Submitted {
		return apperror.NewConflict("not_submitted", "status", "status is %q, expected submitted", s.Status)
	}
	return nil
}

// ResolveConflict refuses a concurrent write that would submit or review the record, or undo either.
func (s State) ResolveConflict(requested State) recordsync.Resolution {
	if s.Status == Submitted || s.Status == Approved || requested.Status == Submitted || requested.isReview() {
		return recordsync.RefuseWrite
	}
	return recordsync.LastWriteWins
}

// ApplyTransition moves s to requested. The owner never changes,
// and the reason for a rejection stays until the record is submitted again.
func (s *State) ApplyTransition(actor access.Actor, requested State) error {
	s.UserID = cmp.Or(s.UserID, requested.UserID, actor.UserID)
	s.Status = requested.Status
	switch requested.Status {
	case Submitted, Approved:
		s.RejectReason = ""
	case Rejected:
		s.Status, s.RejectReason = Draft, strings.TrimSpace(requested.RejectReason)
		if s.RejectReason == "" {
			return apperror.NewInvalid("required", "rejectReason", "rejectReason is required when status is rejected")
		}
	}
	return nil
}

// CanEditContent reports whether actor may change more than the status. A reviewing supervisor may not.
func (s State) CanEditContent(actor access.Actor) bool {
	return s.UserID == actor.UserID || actor.HasRole(access.Admin)
}

func (s State) isReview() bool {
	return s.Status == Approved || s.Status == Rejected
}
