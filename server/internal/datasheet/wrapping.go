package datasheet

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// A table cell can end a little short of the widest text in the document.
const minWrapWidthRatio = 0.93

var (
	connectorSuffix   = regexp.MustCompile(`[,/+(-]$`)
	hyphenSuffix      = regexp.MustCompile(`[\pL\d]-$`)
	hyphenatedWord    = regexp.MustCompile(`(?:^|[ /])\pL+\p{Ll}-$`)
	conjunctionPrefix = regexp.MustCompile(`^(?:og|eller|and|or)[ /]`)
)

func getRightMargin(lines []line) (margin float64) {
	for _, current := range lines {
		margin = max(margin, current[len(current)-1].right)
	}
	return margin
}

func startsInLowerCase(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return unicode.IsLower(first)
}

// isWrapped reports whether previous ends in a connector, or has no room for the first word of next.
func isWrapped(previous, next cell, rightMargin float64) bool {
	firstWord, _, _ := strings.Cut(next.text, " ")
	characterWidth := (next.right - next.left) / float64(len(next.text))
	return connectorSuffix.MatchString(previous.text) ||
		previous.right+characterWidth*float64(len(firstWord)+1) > minWrapWidthRatio*rightMargin
}

// joinWrapped joins the texts of two lines, and undoes hyphenation.
func joinWrapped(previous, next string) string {
	switch {
	case conjunctionPrefix.MatchString(next):
		return previous + " " + next
	case hyphenatedWord.MatchString(previous) && startsInLowerCase(next):
		return strings.TrimSuffix(previous, "-") + next
	case hyphenSuffix.MatchString(previous), strings.HasSuffix(previous, "/") && !strings.HasSuffix(previous, " /"):
		return previous + next
	default:
		return previous + " " + next
	}
}
