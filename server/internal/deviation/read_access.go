package deviation

import (
	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/recordsync"
)

// Conditions over the deviations table.
const (
	isPublicSQL    = "deviations.type <> 'incident'"
	isInvolvedSQL  = "@userID IN (deviations.user_id, deviations.assignee_id)"
	wasReadableSQL = `deviations.was_public OR EXISTS (
		SELECT 1 FROM deviation_events AS assignment
		WHERE assignment.company_id = deviations.company_id AND assignment.deviation_id = deviations.id
			AND assignment.assignee_id = @userID)`
)

var deviationReadAccess = recordsync.ReadAccess{
	Role:             access.Supervisor,
	Condition:        isInvolvedSQL + " OR " + isPublicSQL,
	RevokedCondition: wasReadableSQL,
}

var eventReadAccess = recordsync.ReadAccess{
	Role:             access.Supervisor,
	Condition:        buildEventCondition(isInvolvedSQL + " OR (" + isPublicSQL + " AND NOT deviation_events.is_confidential)"),
	RevokedCondition: buildEventCondition(wasReadableSQL),
}

// buildEventCondition selects the events whose deviation satisfies deviationCondition.
func buildEventCondition(deviationCondition string) string {
	return `EXISTS (
		SELECT 1 FROM deviations
		WHERE deviations.company_id = deviation_events.company_id AND deviations.id = deviation_events.deviation_id
			AND (` + deviationCondition + "))"
}

func (d *Deviation) isInvolved(userID string) bool {
	return d.UserID == userID || d.getAssigneeID() == userID
}

func (d *Deviation) isReadableBy(actor access.Actor) bool {
	return !d.IsIncident() || d.isInvolved(actor.UserID) || actor.HasRole(access.Supervisor)
}

// redactDeviation clears the content of an incident that actor may not read. The change history
// holds such records once the type of the deviation has changed.
func redactDeviation(actor access.Actor, deviation *Deviation) {
	if !deviation.isReadableBy(actor) {
		deviation.Report = Report{PhotoKeys: []string{}, OccurredAt: deviation.OccurredAt}
		deviation.Classification = Classification{Type: deviation.Type}
		deviation.CorrectiveAction = ""
	}
}
