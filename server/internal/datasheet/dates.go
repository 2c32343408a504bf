package datasheet

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"feltvern.no/server/internal/calendar"
)

// dateOrder says how a sheet writes dates with slashes.
type dateOrder int

const (
	unknownOrder dateOrder = iota
	dayFirst
	monthFirst
)

const monthCount = 12

var (
	yearFirstDate  = regexp.MustCompile(`^(\d{4})[./-](\d\d?)[./-](\d\d?)\b`)
	slashDate      = regexp.MustCompile(`\b(\d\d?)/(\d\d?)/(\d{4}|\d\d)\b`)
	dottedDate     = regexp.MustCompile(`^(\d\d?)[.-] ?(\d\d?)[.-] ?(\d{4}|\d\d)\b`)
	dayFirstDate   = regexp.MustCompile(`^(\d\d?)(?:st|nd|rd|th)?[ ./-]+(\pL{3,})[ .,/-]+(\d{4}|\d\d)\b`)
	monthFirstDate = regexp.MustCompile(`^(\pL{3,})[ .-]+(\d\d?)(?:st|nd|rd|th)?[ ,-]+(\d{4})\b`)
	norwegianWord  = regexp.MustCompile(`(?i)sikkerhetsdatablad|fareidentifikasjon`)

	monthsByPrefix = map[string]string{
		"jan": "1", "feb": "2", "mar": "3", "apr": "4", "mai": "5", "may": "5", "jun": "6", "jul": "7",
		"aug": "8", "sep": "9", "okt": "10", "oct": "10", "nov": "11", "des": "12", "dec": "12",
	}
)

// detectDateOrder looks for a date that can be read only one way, and otherwise decides by the language.
func detectDateOrder(text string) dateOrder {
	for _, match := range slashDate.FindAllStringSubmatch(text, -1) {
		if order := getEvidentOrder(match); order != unknownOrder {
			return order
		}
	}
	if norwegianWord.MatchString(text) {
		return dayFirst
	}
	return unknownOrder
}

func getEvidentOrder(slashDateMatch []string) dateOrder {
	first, _ := strconv.Atoi(slashDateMatch[1])
	second, _ := strconv.Atoi(slashDateMatch[2])
	switch {
	case first > monthCount && second <= monthCount:
		return dayFirst
	case second > monthCount && first <= monthCount:
		return monthFirst
	default:
		return unknownOrder
	}
}

// parseDate reads the date that starts text. An ambiguous or impossible date is returned as empty.
func parseDate(text string, order dateOrder) (date calendar.Date, isDate bool) {
	if match := yearFirstDate.FindStringSubmatch(text); match != nil {
		return newDate(match[1], match[2], match[3]), true
	}
	if match := slashDate.FindStringSubmatch(text); match != nil && strings.HasPrefix(text, match[0]) {
		return parseSlashDate(match, order), true
	}
	for _, pattern := range []*regexp.Regexp{dottedDate, dayFirstDate} {
		if match := pattern.FindStringSubmatch(text); match != nil {
			return newDate(match[3], match[2], match[1]), true
		}
	}
	if match := monthFirstDate.FindStringSubmatch(text); match != nil {
		return newDate(match[3], match[1], match[2]), true
	}
	return "", false
}

func parseSlashDate(match []string, order dateOrder) calendar.Date {
	if evidentOrder := getEvidentOrder(match); evidentOrder != unknownOrder {
		order = evidentOrder
	}
	switch {
	case order == monthFirst:
		return newDate(match[3], match[1], match[2])
	case order == dayFirst || match[1] == match[2]:
		return newDate(match[3], match[2], match[1])
	default:
		return ""
	}
}

// newDate takes a year of two or four digits, and a month as a number or a name.
func newDate(year, month, day string) calendar.Date {
	if len(month) >= 3 {
		month = monthsByPrefix[strings.ToLower(month[:3])]
	}
	for _, layout := range []string{"2006-1-2", "06-1-2"} {
		if parsed, err := time.Parse(layout, fmt.Sprintf("%s-%s-%s", year, month, day)); err == nil {
			return calendar.Date(parsed.Format(time.DateOnly))
		}
	}
	return ""
}
