package company

import (
	"fmt"
	"regexp"
	"strconv"

	"feltvern.no/server/internal/recordsync"
)

// numericPattern matches the employee numbers that fit in 64 bits.
var numericPattern = regexp.MustCompile(`^[0-9]{1,18}$`)

// assignEmployeeNumbers continues from the highest numeric employee number, stored or about to be.
func assignEmployeeNumbers(tx *recordsync.Tx, writes []*recordsync.Write[User]) error {
	var unnumberedUsers []*User
	var highestNumber int64
	for _, write := range writes {
		if write.Next.EmployeeNumber == "" {
			unnumberedUsers = append(unnumberedUsers, write.Next)
		} else if numericPattern.MatchString(write.Next.EmployeeNumber) {
			number, _ := strconv.ParseInt(write.Next.EmployeeNumber, 10, 64)
			highestNumber = max(highestNumber, number)
		}
	}
	if len(unnumberedUsers) == 0 {
		return nil
	}
	err := tx.QueryRecords().Model(&User{}).Where("employee_number ~ ?", numericPattern.String()).
		Select("greatest(max(employee_number::bigint), ?)", highestNumber).Scan(&highestNumber).Error
	if err != nil {
		return fmt.Errorf("read the highest employee number: %w", err)
	}
	for _, user := range unnumberedUsers {
		highestNumber++
		user.EmployeeNumber = strconv.FormatInt(highestNumber, 10)
	}
	return nil
}
