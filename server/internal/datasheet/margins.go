package datasheet

import "regexp"

const maxMarginLineCount = 10

var (
	pageReference = regexp.MustCompile(`(?i)\b(?:side|page):? \d+|^\d+ ?(?:/|av|of) ?\d+$|(?:fortsett|fortsatt|contd|continue)\w*\.? .*\b(?:side|page)\b`)
	digits        = regexp.MustCompile(`\d+`)
)

// joinPageBodies returns the lines of pages without their running headers and footers:
// the outermost lines that hold a page number or recur in the margin of another page.
func joinPageBodies(pages []page) []line {
	pageCountsByText := countMarginTexts(pages)
	isRunning := func(current line) bool {
		text := current.String()
		isRepeated := pageCountsByText[maskDigits(current)] > 1
		return (isRepeated || pageReference.MatchString(text)) && !codeSequence.MatchString(text) && !isHeading(current)
	}
	var body []line
	for _, lines := range pages {
		for len(lines) > 0 && isRunning(lines[0]) {
			lines = lines[1:]
		}
		for len(lines) > 0 && isRunning(lines[len(lines)-1]) {
			lines = lines[:len(lines)-1]
		}
		body = append(body, lines...)
	}
	return body
}

func countMarginTexts(pages []page) map[string]int {
	pageCountsByText := map[string]int{}
	for _, lines := range pages {
		texts := map[string]bool{}
		for index, current := range lines {
			if index < maxMarginLineCount || index >= len(lines)-maxMarginLineCount {
				texts[maskDigits(current)] = true
			}
		}
		for text := range texts {
			pageCountsByText[text]++
		}
	}
	return pageCountsByText
}

func maskDigits(current line) string {
	return digits.ReplaceAllString(current.String(), "0")
}
