package deviation

import (
	"cmp"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
)

func authorizeDeviation(tx *recordsync.Tx, write *deviationWrite) error {
	if write.IsDelete() {
		return apperror.NewForbidden("deviation %s cannot be deleted; a supervisor may close it", write.Current.ID)
	}
	if tx.Actor.HasRole(access.Supervisor) {
		return nil
	}
	current := write.Current
	if write.IsCreate() {
		current = &Deviation{UserID: tx.Actor.UserID, AssigneeID: write.Payload.AssigneeID, Status: statusOpen}
	}
	return authorizeWorker(tx.Actor.UserID, current, cmp.Or(write.Payload.Status, current.Status))
}

// authorizeWorker accepts the reporter's edit of an open deviation, and inProgress from its assignee.
func authorizeWorker(userID string, current *Deviation, requestedStatus string) error {
	switch {
	case !current.isInvolved(userID):
		return apperror.NewForbidden("the caller is neither userId nor assigneeId of the deviation")
	case current.Status == statusClosed:
		return apperror.NewConflict("deviation_closed", "status", "status is closed; only a supervisor may change the deviation")
	case requestedStatus == statusClosed:
		return apperror.NewForbidden("status closed requires role supervisor")
	case requestedStatus == statusInProgress && current.getAssigneeID() == userID:
		return nil
	case current.Status == statusInProgress:
		return apperror.NewConflict("deviation_in_progress", "status", "status is inProgress; the report is read-only")
	case requestedStatus == statusInProgress:
		return apperror.NewForbidden("status inProgress requires role supervisor, or the caller to be assigneeId")
	}
	return nil
}

// resolveDeviationConflict keeps a stale copy from publishing an incident that its writer has not seen.
func resolveDeviationConflict(write *deviationWrite) recordsync.Resolution {
	if write.Current.IsIncident() && !write.Payload.IsIncident() {
		return recordsync.RefuseWrite
	}
	return recordsync.LastWriteWins
}
