package machine

import (
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/checklist"
	"feltvern.no/server/internal/recordsync"
)

// validateTemplateKinds refuses a template of another kind, whose runs would never complete the check.
func validateTemplateKinds(tx *recordsync.Tx, machine *Machine) error {
	for _, reference := range []struct {
		field, expectedKind string
		templateID          *string
	}{
		{"dailyTemplateId", "machineDaily", machine.DailyTemplateID},
		{"weeklyTemplateId", "machineWeekly", machine.WeeklyTemplateID},
		{"monthlyTemplateId", "machineMonthly", machine.MonthlyTemplateID},
	} {
		if reference.templateID == nil {
			continue
		}
		template, err := recordsync.FindReferencedRecord[checklist.Template](tx, reference.field, *reference.templateID)
		if err != nil {
			return err
		}
		if template.Kind != reference.expectedKind {
			return apperror.NewInvalid("invalid_value", reference.field,
				"%s names a template of kind %s, expected %s", reference.field, template.Kind, reference.expectedKind)
		}
	}
	return nil
}
