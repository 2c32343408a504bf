package datasheet

import (
	"regexp"
	"strings"

	"feltvern.no/server/internal/calendar"
)

var (
	// The date of issue is the fallback for a sheet that was never revised.
	dateCaptions = []*regexp.Regexp{
		regexp.MustCompile(`(?i)(?:revisjons?|reviderings|redigerings|endrings|oppdaterings|versjons) ?dato|revision date|version date|` +
			`(?:revidert|endret|oppdatert|redigert|omarbeidet|bearbeidet)(?: den| dato)?|(?:revised|updated)(?: on)?|revisjon|revision`),
		regexp.MustCompile(`(?i)(?:utgivelses|utstedelses|utgave) ?dato|(?:utgitt|utstedt|utarbeidet)(?: den| dato)?|` +
			`(?:issue|issuing|compilation|creation|preparation) date|date of (?:issue|compilation|preparation)|issued(?: on)?`),
	}
	earlierVersion = regexp.MustCompile(`(?i)(?:forrige|tidligere|erstatter|previous|supersedes|replac\w+|date of last)[\pL ]*$`)
	// captionSuffix is what may stand between a caption and its date, as in "Revision date / version: ".
	captionSuffix = regexp.MustCompile(`^(?: ?/[\pL /]+)?[ :.]*`)
)

// findRevisionDate returns the empty date if the sheet states none, or an ambiguous one.
func findRevisionDate(lines []line) calendar.Date {
	order := detectDateOrder(joinLines(lines))
	for _, caption := range dateCaptions {
		for _, value := range listCaptionValues(lines, caption) {
			if date, isDate := parseDate(value, order); isDate {
				return date
			}
		}
	}
	return ""
}

// listCaptionValues returns the text after each match of caption, and the cell below one that ends its own.
func listCaptionValues(lines []line, caption *regexp.Regexp) (values []string) {
	for lineIndex, current := range lines {
		for cellIndex, captionCell := range current {
			for _, match := range caption.FindAllStringIndex(captionCell.text, -1) {
				if earlierVersion.MatchString(captionCell.text[:match[0]]) {
					continue
				}
				values = append(values, captionSuffix.ReplaceAllString(current[cellIndex:].String()[match[1]:], ""))
				if strings.Trim(captionCell.text[match[1]:], " :") == "" && lineIndex+1 < len(lines) {
					values = append(values, lines[lineIndex+1].dropCellsBefore(captionCell.left).String())
				}
			}
		}
	}
	return values
}
