package personaldata

import (
	"feltvern.no/server/internal/certificate"
	"feltvern.no/server/internal/checklist"
	"feltvern.no/server/internal/company"
	"feltvern.no/server/internal/deviation"
	"feltvern.no/server/internal/machine"
	"feltvern.no/server/internal/payroll"
	"feltvern.no/server/internal/safetyform"
	"feltvern.no/server/internal/site"
	"feltvern.no/server/internal/timesheet"
	"feltvern.no/server/internal/trip"
)

const (
	isOwnSQL         = "user_id = @userID"
	isParticipantSQL = "jsonb_contains(participant_ids, to_jsonb(CAST(@userID AS text)))"
	isCountedSQL     = "jsonb_contains(people, jsonb_build_array(jsonb_build_object('id', CAST(@userID AS text))))"
	// isOnOthersIncidentSQL is a condition over deviation_events.
	isOnOthersIncidentSQL = `EXISTS (
		SELECT 1 FROM deviations
		WHERE deviations.company_id = deviation_events.company_id AND deviations.id = deviation_events.deviation_id
			AND deviations.user_id <> @userID AND (deviations.type = 'incident' OR deviation_events.is_confidential))`
)

var sections = []sectionReader{
	section[*company.User]{condition: "id = @userID"},
	section[*timesheet.TimeEntry]{condition: isOwnSQL},
	section[*timesheet.TimeBank]{condition: isOwnSQL},
	section[*timesheet.TimeBankAdjustment]{condition: isOwnSQL},
	section[*trip.Trip]{condition: isOwnSQL},
	section[*payroll.Export]{condition: isOwnSQL},
	section[*certificate.Certificate]{condition: isOwnSQL},
	section[*checklist.Run]{condition: isOwnSQL},
	section[*machine.Maintenance]{condition: isOwnSQL},
	section[*machine.Machine]{condition: "responsible_user_id = @userID", redact: redactMachine},
	section[*site.CheckIn]{condition: isOwnSQL},
	section[*site.RollCall]{condition: isOwnSQL + " OR " + isCountedSQL, redact: redactRollCall},
	section[*safetyform.Form]{condition: "@userID IN (user_id, finalized_by_id) OR " + isParticipantSQL, redact: redactForm},
	section[*safetyform.Signature]{condition: isOwnSQL},
	section[*deviation.Deviation]{condition: isOwnSQL, redact: redactReportedDeviation},
	section[*deviation.Deviation]{
		name: "assignedDeviation", condition: "assignee_id = @userID AND user_id <> @userID", redact: redactAssignedDeviation,
	},
	section[*deviation.Event]{condition: isOwnSQL + " AND NOT " + isOnOthersIncidentSQL},
	section[*deviation.Event]{
		name: "confidentialDeviationEvent", condition: isOwnSQL + " AND " + isOnOthersIncidentSQL, redact: redactEvent,
	},
}
