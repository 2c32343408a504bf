package company

import (
	"cmp"
	"fmt"
	"net/mail"
	"strings"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
)

// NewUserEntity returns the sync definition of User. afterSave updates what is derived from a contract.
func NewUserEntity(afterSave func(*recordsync.Tx, []*recordsync.Write[User]) error) recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[User]{
		Read:      recordsync.ReadAccess{Role: access.Worker},
		Redact:    redactUser,
		WriteRole: access.Admin,
		Authorize: authorizeUser,
		Apply:     applyUser,
		AfterSave: afterSave,
		ConstraintErrors: map[string]*apperror.Error{
			"users_unique_email": apperror.NewConflict("email_taken", "email", "email belongs to another user"),
			"users_unique_employee_number": apperror.NewConflict("employee_number_taken", "employeeNumber",
				"employeeNumber belongs to another user"),
		},
	})
}

func redactUser(actor access.Actor, user *User) {
	if user.ID != actor.UserID && !actor.HasRole(access.Supervisor) {
		user.PersonalDetails = PersonalDetails{}
	}
}

func authorizeUser(_ *recordsync.Tx, write *recordsync.Write[User]) error {
	if write.IsDelete() {
		return apperror.NewForbidden("user %s cannot be deleted; set active to false", write.Current.ID)
	}
	return nil
}

func applyUser(tx *recordsync.Tx, write *recordsync.Write[User]) error {
	next, payload := write.Next, write.Payload
	next.Name, next.Phone = strings.TrimSpace(payload.Name), strings.TrimSpace(payload.Phone)
	next.Role, next.Active = payload.Role, payload.Active
	next.Email = NormalizeEmail(payload.Email)
	next.EmployeeNumber = cmp.Or(strings.TrimSpace(payload.EmployeeNumber), next.EmployeeNumber)
	next.BirthDate, next.HMSCardNumber = payload.BirthDate, strings.TrimSpace(payload.HMSCardNumber)
	contractHours := cmp.Or(payload.ContractHoursPerDay, next.ContractHoursPerDay, DefaultContractHours)
	next.setContractHours(contractHours, calendar.GetDate(tx.Now))

	if address, err := mail.ParseAddress(next.Email); err != nil || address.Address != next.Email {
		return apperror.NewInvalid("invalid_email", "email", "email %q is not an e-mail address", payload.Email)
	}
	if !write.IsCreate() && isActiveAdmin(write.Current) && !isActiveAdmin(next) {
		if err := requireOtherAdmin(tx, next.ID); err != nil {
			return err
		}
	}
	if next.EmployeeNumber == "" {
		return assignEmployeeNumber(tx, next)
	}
	return nil
}

func isActiveAdmin(user *User) bool {
	return user.Active && user.Role == access.Admin
}

func requireOtherAdmin(tx *recordsync.Tx, userID string) error {
	var adminCount int64
	err := tx.QueryRecords().Model(&User{}).Where("active AND role = ? AND id <> ?", access.Admin, userID).Count(&adminCount).Error
	if err != nil {
		return fmt.Errorf("count administrators: %w", err)
	}
	if adminCount == 0 {
		return apperror.NewConflict("last_admin", "role", "user %s is the last active administrator", userID)
	}
	return nil
}

// assignEmployeeNumber continues from the company's highest numeric employee number.
func assignEmployeeNumber(tx *recordsync.Tx, user *User) error {
	return tx.QueryRecords().Model(&User{}).Where("employee_number ~ '^[0-9]+$'").
		Select("(coalesce(max(employee_number::numeric), 0) + 1)::text").Scan(&user.EmployeeNumber).Error
}
