package payroll

import (
	"cmp"
	"maps"
	"slices"

	"feltvern.no/server/internal/calendar"
)

const defaultFormat = "standard"

var hourFormats = map[string]dialect{defaultFormat: standardDialect, "excel": excelDialect}

type hourRowKey struct {
	employeeNumber string
	date           calendar.Date
	projectNumber  string
}

// buildHourFile returns one row for each employee, date and project.
func buildHourFile(format dialect, items sums[item], numbers externalNumbers) file {
	groups := groupItems(items, func(key item) hourRowKey {
		return hourRowKey{numbers.ByUserID[key.UserID], key.Date, numbers.ByProjectID[key.projectID]}
	})
	result := file{dialect: format, header: [][]string{{"employeeId", "date", "projectNumber", "hours", "overtimeHours"}}}
	for _, key := range slices.SortedFunc(maps.Keys(groups), compareHourRows) {
		if len(groups[key]) == 0 {
			continue
		}
		totals := newTotals(groups[key])
		result.rows = append(result.rows, []string{
			formatText(key.employeeNumber), string(key.date), formatText(key.projectNumber),
			format.formatQuantity(totals.WorkedHours), format.formatQuantity(totals.OvertimeHours),
		})
	}
	return result
}

func compareHourRows(first, second hourRowKey) int {
	return cmp.Or(
		compareNumbers(first.employeeNumber, second.employeeNumber),
		cmp.Compare(first.date, second.date),
		compareNumbers(first.projectNumber, second.projectNumber),
	)
}
