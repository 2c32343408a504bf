package importer

import (
	"math"
	"net/mail"
	"regexp"
	"strconv"
	"strings"
	"time"

	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/company"
	"feltvern.no/server/internal/spreadsheet"
)

// cellParser returns the value of a cell that is not empty, or else the code of an error.
type cellParser func(cell spreadsheet.Cell, today calendar.Date) (value any, errorCode string)

const (
	// minHoursPerDay refuses a time such as 7:30 that has lost its format and reads 0.3125.
	minHoursPerDay = 1
	maxHoursPerDay = 24
)

var (
	// ignoredInWordPattern matches a remark in parentheses, punctuation and space.
	ignoredInWordPattern = regexp.MustCompile(`\(.*\)|[^\p{L}\p{N}]`)
	// textMarkerPattern matches '007 and ="007", with which exports keep a spreadsheet from seeing a number.
	textMarkerPattern = regexp.MustCompile(`^'(.+)$|^="(.*)"$`)
	scientificPattern = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+\d+$`)
	// formattedIntegerPattern matches 1 012, 1,012 and 1012,00.
	formattedIntegerPattern = regexp.MustCompile(`^([1-9]\d{0,2}(?:[ ,.]\d{3})+|\d+)(?:[.,]00?)?$`)
	subprojectPattern       = regexp.MustCompile(`^\d+(\.\d+)+$`)
	hoursPattern            = regexp.MustCompile(`^(?:(\d+(?:[.,]\d+)?)|(\d+):([0-5]\d)(?::00)?) ?(?i:t|timer|h|hours)?$`)
)

// normalizeWord reduces a heading or a choice to its lower-case letters and digits.
func normalizeWord(text string) string {
	return strings.ToLower(ignoredInWordPattern.ReplaceAllString(text, ""))
}

// newChoiceParser takes the words that stand for each value, separated by spaces.
func newChoiceParser(errorCode string, wordsByValue map[any]string) cellParser {
	valuesByWord := map[string]any{}
	for value, words := range wordsByValue {
		for word := range strings.FieldsSeq(words) {
			valuesByWord[word] = value
		}
	}
	return func(cell spreadsheet.Cell, _ calendar.Date) (any, string) {
		if value, ok := valuesByWord[normalizeWord(cell.Text)]; ok {
			return value, ""
		}
		return nil, errorCode
	}
}

func parseText(cell spreadsheet.Cell, _ calendar.Date) (any, string) {
	return cell.Text, ""
}

// parseEmail also accepts "Kari <kari@example.com>" and a mailto link.
func parseEmail(cell spreadsheet.Cell, _ calendar.Date) (any, string) {
	address, err := mail.ParseAddress(strings.TrimPrefix(company.NormalizeEmail(cell.Text), "mailto:"))
	if err != nil || !company.IsValidEmail(address.Address) {
		return nil, "invalid_email"
	}
	return address.Address, ""
}

// parseIdentifier keeps the leading zeros of a number format, but not its grouping or decimals.
func parseIdentifier(cell spreadsheet.Cell, _ calendar.Date) (any, string) {
	if cell.Number != nil && cell.Number.Value == math.Trunc(cell.Number.Value) && strings.ContainsAny(cell.Text, ",.") {
		return strconv.FormatFloat(cell.Number.Value, 'f', -1, 64), ""
	}
	if scientificPattern.MatchString(cell.Text) {
		return nil, "rounded_number"
	}
	if match := formattedIntegerPattern.FindStringSubmatch(cell.Text); match != nil {
		return normalizeWord(match[1]), ""
	}
	return strings.TrimSpace(textMarkerPattern.ReplaceAllString(cell.Text, "$1$2")), ""
}

// parseProjectNumber keeps a point between digits, which numbers a subproject, as in 100.001.
func parseProjectNumber(cell spreadsheet.Cell, today calendar.Date) (any, string) {
	if cell.Number == nil && subprojectPattern.MatchString(cell.Text) {
		return cell.Text, ""
	}
	return parseIdentifier(cell, today)
}

// parseHours accepts 7,5, 7.5 and 7:30. The stored number takes precedence over a rounded display.
func parseHours(cell spreadsheet.Cell, _ calendar.Date) (any, string) {
	var hours float64
	match := hoursPattern.FindStringSubmatch(cell.Text)
	switch {
	case match != nil && match[2] != "":
		duration, _ := time.ParseDuration(match[2] + "h" + match[3] + "m")
		hours = duration.Hours()
	case cell.Number != nil:
		hours = cell.Number.Value
	case match != nil:
		hours, _ = strconv.ParseFloat(strings.Replace(match[1], ",", ".", 1), 64)
	}
	if isInRange := hours >= minHoursPerDay && hours <= maxHoursPerDay; !isInRange || strings.Contains(cell.Text, "%") {
		return nil, "invalid_hours_per_day"
	}
	return hours, ""
}
