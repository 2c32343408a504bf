package importer

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/spreadsheet"
)

const minBirthYear = 1900

var (
	midnightPattern = regexp.MustCompile(`[T ]00[:.]00([:.]00)?Z?$`)
	// Around a slash, the order of day and month depends on who saved the file.
	dateLayouts = []string{"2.1.2006", "2.1.06", "2006-1-2", "2006/1/2", "2/1/2006", "1/2/2006", "02012006", "020106", "20060102"}
)

// parseBirthDate refuses a text that can be read as two different dates.
func parseBirthDate(cell spreadsheet.Cell, today calendar.Date) (any, string) {
	text := strings.ReplaceAll(midnightPattern.ReplaceAllString(cell.Text, ""), " ", "")
	// A format that displays only digits, such as 010190, pads a number and is not a date format.
	if _, err := strconv.Atoi(text); err != nil && cell.Number != nil {
		if date, err := cell.Number.ToTime(); err == nil {
			text = date.Format(time.DateOnly)
		}
	}
	if dates := listPossibleBirthDates(text, today.ToTime()); len(dates) == 1 {
		return dates[0], ""
	}
	return nil, "invalid_birth_date"
}

// listPossibleBirthDates takes a two-digit year to be the latest one that is not in the future.
func listPossibleBirthDates(text string, today time.Time) (dates []string) {
	for _, layout := range dateLayouts {
		date, err := time.Parse(layout, text)
		if err != nil {
			continue
		}
		if hasShortYear := !strings.Contains(layout, "2006"); hasShortYear && date.After(today) {
			date = date.AddDate(-100, 0, 0)
		}
		if date.Year() >= minBirthYear && date.Before(today) {
			dates = append(dates, date.Format(time.DateOnly))
		}
	}
	return slices.Compact(dates)
}
