package company

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
)

// maxContractBackdatingDays bounds the number of entries that one write recalculates.
const maxContractBackdatingDays = 366

// The refusals of a user that depend on other users.
var (
	ErrEmailTaken          = apperror.NewConflict("email_taken", "email", "email belongs to another user")
	ErrEmployeeNumberTaken = apperror.NewConflict("employee_number_taken", "employeeNumber", "employeeNumber belongs to another user")
	ErrLastAdmin           = apperror.NewConflict("last_admin", "role", "the last active administrator cannot be disabled or demoted")
)

// NewUserEntity returns the sync definition of User. afterSave updates what is derived from a contract.
func NewUserEntity(afterSave func(*recordsync.Tx, []*recordsync.Write[User]) error) recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[User]{
		Read:       recordsync.ReadAccess{Role: access.Worker},
		Redact:     redactUser,
		WriteRole:  access.Admin,
		Authorize:  authorizeUser,
		Apply:      applyUser,
		BeforeSave: assignEmployeeNumbers,
		AfterSave: func(tx *recordsync.Tx, writes []*recordsync.Write[User]) error {
			if err := requireActiveAdmin(tx, writes); err != nil {
				return err
			}
			return afterSave(tx, writes)
		},
		Batched: true,
		ConstraintErrors: map[string]*apperror.Error{
			"users_unique_email":           ErrEmailTaken,
			"users_unique_employee_number": ErrEmployeeNumberTaken,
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
	next.Language = cmp.Or(payload.Language, next.Language, defaultLanguage)
	contractHours := cmp.Or(payload.ContractHoursPerDay, next.ContractHoursPerDay, defaultContractHours)
	today := calendar.GetDate(tx.Now)
	contractStartsOn := cmp.Or(payload.ContractStartsOn, today)
	next.setContractHours(contractHours, contractStartsOn)

	if earliestDate := today.AddDays(-maxContractBackdatingDays); contractStartsOn < earliestDate || contractStartsOn > today {
		return apperror.NewInvalid("invalid_contract_start", "contractStartsOn", "contractStartsOn is %s, expected %s to %s",
			contractStartsOn, earliestDate, today)
	}
	if !IsValidEmail(next.Email) {
		return apperror.NewInvalid("invalid_email", "email", "email %q is not an e-mail address", payload.Email)
	}
	if next.BirthDate > today {
		return apperror.NewInvalid("invalid_birth_date", "birthDate", "birthDate %s is in the future", next.BirthDate)
	}
	return nil
}

// GetEarliestContractStart returns the first date whose contract hours writes can have changed.
func GetEarliestContractStart(tx *recordsync.Tx, writes []*recordsync.Write[User]) calendar.Date {
	earliestDate := calendar.GetDate(tx.Now)
	for _, write := range writes {
		earliestDate = min(earliestDate, cmp.Or(write.Payload.ContractStartsOn, earliestDate))
	}
	return earliestDate
}

// requireActiveAdmin refuses writes that have left the company without an active administrator.
func requireActiveAdmin(tx *recordsync.Tx, writes []*recordsync.Write[User]) error {
	changesAdmin := func(write *recordsync.Write[User]) bool {
		return !write.IsCreate() && write.Current.Role == access.Admin
	}
	if !slices.ContainsFunc(writes, changesAdmin) {
		return nil
	}
	var adminCount int64
	if err := tx.QueryRecords().Model(&User{}).Where("active AND role = ?", access.Admin).Count(&adminCount).Error; err != nil {
		return fmt.Errorf("count administrators: %w", err)
	}
	if adminCount == 0 {
		return ErrLastAdmin
	}
	return nil
}
