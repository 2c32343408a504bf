package company

import (
	"math"
	"net/mail"
	"slices"
	"strings"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
)

// defaultContractHours is the working day of a user without another contract.
const defaultContractHours = 7.5

const defaultLanguage = "nb"

// User is an employee with an account. The password hash is stored apart from it, by package auth.
type User struct {
	recordsync.Metadata
	Name   string      `json:"name"`
	Phone  string      `json:"phone"`
	Role   access.Role `json:"role"`
	Active bool        `json:"active"`
	PersonalDetails
}

// PersonalDetails holds the fields that only the user and supervisors read.
type PersonalDetails struct {
	Email               string             `json:"email,omitempty"`
	EmployeeNumber      string             `json:"employeeNumber,omitempty"`
	ContractHoursPerDay float64            `json:"contractHoursPerDay,omitempty"`
	ContractStartsOn    calendar.Date      `json:"contractStartsOn,omitempty" gorm:"-"` // Only read from a payload.
	PreviousContracts   []PreviousContract `json:"previousContracts,omitempty" gorm:"serializer:json"`
	BirthDate           calendar.Date      `json:"birthDate,omitempty"`
	HMSCardNumber       string             `json:"hmsCardNumber,omitempty"`
	Language            string             `json:"language,omitempty"`
}

// PreviousContract holds the contract hours that applied before a date.
type PreviousContract struct {
	EndsBefore  calendar.Date `json:"endsBefore"`
	HoursPerDay float64       `json:"hoursPerDay"`
}

// GetEntityName implements recordsync.Record.
func (*User) GetEntityName() string { return "user" }

// GetContractMinutes returns the length of the working day under the contract in force on date.
func (u *User) GetContractMinutes(date calendar.Date) int {
	return int(math.Round(u.getContractHours(date) * 60))
}

func (u *User) getContractHours(date calendar.Date) float64 {
	for _, contract := range u.PreviousContracts {
		if date < contract.EndsBefore {
			return contract.HoursPerDay
		}
	}
	return u.ContractHoursPerDay
}

// setContractHours applies hoursPerDay to every date from firstDate on. Earlier dates keep their hours.
func (u *User) setContractHours(hoursPerDay float64, firstDate calendar.Date) {
	replaced := PreviousContract{EndsBefore: firstDate, HoursPerDay: u.getContractHours(firstDate.AddDays(-1))}
	u.PreviousContracts = slices.DeleteFunc(slices.Clone(u.PreviousContracts), func(contract PreviousContract) bool {
		return contract.EndsBefore >= firstDate
	})
	if replaced.HoursPerDay != 0 && replaced.HoursPerDay != hoursPerDay {
		u.PreviousContracts = append(u.PreviousContracts, replaced)
	}
	u.ContractHoursPerDay = hoursPerDay
}

// IsValidEmail reports whether email is a bare address, without a name or quoting.
func IsValidEmail(email string) bool {
	address, err := mail.ParseAddress(email)
	return err == nil && address.Address == email
}

// NormalizeEmail returns the form in which an e-mail address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
