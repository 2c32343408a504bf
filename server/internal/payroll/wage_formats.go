package payroll

import (
	"cmp"
	"fmt"
	"maps"
	"slices"

	"feltvern.no/server/internal/money"
)

type wageFormat struct {
	dialect
	header    [][]string
	formatRow func(dialect, wageRow) []string
}

var wageFormats = map[string]wageFormat{
	"tripletex": {dialect: norwegianDialect, formatRow: formatTripletexRow},
	"poweroffice": {dialect: norwegianDialect, formatRow: formatPowerOfficeRow, header: [][]string{
		{"[SalaryBasis]"},
		{"EmployeeNo", "DepartmentCode", "ProjectCode", "PayItemCode", "Rate", "Amount", "Quantity"},
	}},
	"visma": {dialect: vismaDialect, formatRow: formatVismaRow},
}

type wageRowKey struct {
	employeeNumber, kind, projectNumber string
	rate                                money.Ore
}

type wageRow struct {
	wageRowKey
	Pay
	period         Period
	wageTypeNumber string
}

// buildWageFile returns one row for each employee, wage type, project and rate.
func buildWageFile(request Request, items sums[item], numbers externalNumbers) file {
	payByRow := sums[wageRowKey]{}
	for key, pay := range items {
		if key.kind != kindBankedHours {
			payByRow.addPay(wageRowKey{numbers.ByUserID[key.UserID], key.kind, numbers.ByProjectID[key.projectID], key.rate}, pay)
		}
	}
	format := wageFormats[request.Format]
	result := file{dialect: format.dialect, header: format.header}
	for _, key := range slices.SortedFunc(maps.Keys(payByRow), compareWageRows) {
		number, hasNumber := numbers.ByWageKind[key.kind]
		if !hasNumber && !slices.Contains(result.missingWageKinds, key.kind) {
			result.missingWageKinds = append(result.missingWageKinds, key.kind)
		}
		result.rows = append(result.rows, format.formatRow(format.dialect, wageRow{key, payByRow[key], request.Period, number}))
	}
	return result
}

func compareWageRows(first, second wageRowKey) int {
	return cmp.Or(
		compareNumbers(first.employeeNumber, second.employeeNumber),
		cmp.Compare(slices.Index(wageKinds, first.kind), slices.Index(wageKinds, second.kind)),
		compareNumbers(first.projectNumber, second.projectNumber),
		cmp.Compare(first.rate, second.rate),
	)
}

// formatTripletexRow uses the month in which the period ends, so that a file makes one salary voucher.
func formatTripletexRow(format dialect, row wageRow) []string {
	lastDay := row.period.To.ToTime()
	comment := fmt.Sprintf("%s - %s", row.period.From, row.period.To)
	return []string{
		lastDay.Format("2006"), lastDay.Format("1"), formatText(row.employeeNumber), row.wageTypeNumber, comment,
		format.formatQuantity(row.Quantity), formatOptionalAmount(format, row.rate), formatText(row.projectNumber), "",
	}
}

func formatPowerOfficeRow(format dialect, row wageRow) []string {
	return []string{
		formatText(row.employeeNumber), "", formatText(row.projectNumber), row.wageTypeNumber,
		formatOptionalAmount(format, row.rate), formatOptionalAmount(format, row.Amount), format.formatQuantity(row.Quantity),
	}
}

// formatVismaRow puts the project in the second of the six cost units.
func formatVismaRow(format dialect, row wageRow) []string {
	const noCostUnit = `""`
	return []string{
		"0", "0", formatText(row.employeeNumber), row.wageTypeNumber, "0.00",
		format.formatQuantity(row.Quantity), format.formatHundredths(int64(row.rate)), format.formatHundredths(int64(row.Amount)), "", "",
		noCostUnit, quoteText(row.projectNumber), noCostUnit, noCostUnit, noCostUnit, noCostUnit, "",
	}
}

// formatOptionalAmount leaves the rate and amount of hours empty, for the payroll system to supply.
func formatOptionalAmount(format dialect, amount money.Ore) string {
	if amount == 0 {
		return ""
	}
	return format.formatHundredths(int64(amount))
}
