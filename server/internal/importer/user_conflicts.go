package importer

import (
	"fmt"

	"gorm.io/gorm"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/company"
)

// markUserConflicts replays writes in memory, so that a preview needs no transaction.
// The user entity enforces the same rules when the rows are stored.
func markUserConflicts(db *gorm.DB, storedUsers []fields, writes []rowWrite) error {
	isEmailTaken, err := findTakenEmails(db, writes)
	if err != nil {
		return fmt.Errorf("read taken e-mail addresses: %w", err)
	}
	userIDsByNumber, adminCount := map[any]any{}, countActiveAdmins(storedUsers...)
	for _, user := range storedUsers {
		userIDsByNumber[user["employeeNumber"]] = user["id"]
	}
	for _, write := range writes {
		user := write.buildPayload()
		number, hasNumber := user["employeeNumber"]
		holderID, isNumberHeld := userIDsByNumber[number]
		nextAdminCount := adminCount - countActiveAdmins(write.base) + countActiveAdmins(user)
		switch {
		case isEmailTaken[user["email"]]:
			write.row.addError(company.ErrEmailTaken)
		case hasNumber && isNumberHeld && holderID != user["id"]:
			write.row.addError(company.ErrEmployeeNumberTaken)
		case nextAdminCount == 0:
			write.row.addError(company.ErrLastAdmin)
		default:
			delete(userIDsByNumber, write.base["employeeNumber"])
			userIDsByNumber[number], adminCount = user["id"], nextAdminCount
		}
	}
	return nil
}

// findTakenEmails returns the addresses of new users that a user of any company has.
func findTakenEmails(db *gorm.DB, writes []rowWrite) (map[any]bool, error) {
	var newEmails, takenEmails []string
	for _, write := range writes {
		if write.row.Outcome == outcomeCreated {
			newEmails = append(newEmails, write.row.Values["email"].(string))
		}
	}
	err := db.Model(&company.User{}).Where("email IN ?", newEmails).Pluck("email", &takenEmails).Error
	isTaken := map[any]bool{}
	for _, email := range takenEmails {
		isTaken[email] = true
	}
	return isTaken, err
}

func countActiveAdmins(users ...fields) (adminCount int) {
	for _, user := range users {
		if user["role"] == string(access.Admin) && user["active"] == true {
			adminCount++
		}
	}
	return adminCount
}
