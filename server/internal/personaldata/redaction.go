package personaldata

import (
	"slices"

	"feltvern.no/server/internal/deviation"
	"feltvern.no/server/internal/machine"
	"feltvern.no/server/internal/safetyform"
	"feltvern.no/server/internal/site"
)

func redactMachine(record *machine.Machine, _ string) {
	record.PhotoKey = ""
}

// redactRollCall keeps the user's own line. The note is about other people, whoever wrote it.
func redactRollCall(rollCall *site.RollCall, userID string) {
	rollCall.Note = ""
	rollCall.People = slices.DeleteFunc(rollCall.People, func(person site.RollCallPerson) bool { return person.ID != userID })
}

func redactForm(form *safetyform.Form, userID string) {
	isOther := func(id string) bool { return id != userID }
	form.Participants = safetyform.Participants{
		ParticipantIDs: slices.DeleteFunc(form.ParticipantIDs, isOther),
		AbsentIDs:      slices.DeleteFunc(form.AbsentIDs, isOther),
	}
	form.Signatures, form.FinalSignatureIDs = nil, nil
	if isOther(form.UserID) {
		for index := range form.Findings {
			form.Findings[index].PhotoKeys = nil
		}
	}
}

// redactReportedDeviation removes the injury, since the record does not say that the reporter was the one hurt.
func redactReportedDeviation(record *deviation.Deviation, _ string) {
	record.Injury, record.InjuryDetails = "", ""
	if record.IsIncident() {
		record.CorrectiveAction = ""
	}
}

// redactAssignedDeviation keeps the assignment and removes the other person's report.
func redactAssignedDeviation(record *deviation.Deviation, userID string) {
	redactReportedDeviation(record, userID)
	record.Report = deviation.Report{OccurredAt: record.OccurredAt}
	record.UserID = ""
}

func redactEvent(event *deviation.Event, _ string) {
	event.Text, event.PhotoKeys = "", nil
}
