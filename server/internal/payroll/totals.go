package payroll

import (
	"maps"
	"slices"

	"feltvern.no/server/internal/money"
)

// Totals sums a set of items.
type Totals struct {
	// WorkedHours includes OvertimeHours, which go to the time bank.
	WorkedHours   Quantity    `json:"workedHours"`
	OvertimeHours Quantity    `json:"overtimeHours"`
	Allowance     money.Ore   `json:"allowanceNok"`
	Lines         []TotalLine `json:"lines"`
}

// TotalLine is the total of one wage kind.
type TotalLine struct {
	Kind string `json:"kind"`
	Pay
}

// EmployeeTotals is one employee's part of a file.
type EmployeeTotals struct {
	UserID string `json:"userId"`
	Totals Totals `json:"totals"`
}

func newTotals(payByKind sums[string]) Totals {
	totals := Totals{
		WorkedHours:   payByKind[kindOrdinaryHours].Quantity + payByKind[kindBankedHours].Quantity,
		OvertimeHours: payByKind[kindBankedHours].Quantity,
		Lines:         []TotalLine{},
	}
	for _, kind := range wageKinds {
		if pay, ok := payByKind[kind]; ok {
			totals.Lines = append(totals.Lines, TotalLine{kind, pay})
			totals.Allowance += pay.Amount
		}
	}
	return totals
}

func sumItems(items sums[item]) Totals {
	payByKind := sums[string]{}
	for key, pay := range items {
		payByKind.addPay(key.kind, pay)
	}
	return newTotals(payByKind)
}

func sumItemsByEmployee(items sums[item]) []EmployeeTotals {
	groups := groupItems(items, func(key item) string { return key.UserID })
	employees := []EmployeeTotals{}
	for _, userID := range slices.Sorted(maps.Keys(groups)) {
		employees = append(employees, EmployeeTotals{userID, newTotals(groups[userID])})
	}
	return employees
}
